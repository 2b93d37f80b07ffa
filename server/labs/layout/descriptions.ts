import { fold } from '@govproc/core/language';
import { columnOf } from './columns';
import type { Finding } from './evidence';
import { canNameTest, nameOf } from './names';
import type { ParsedLine } from './panels';
import { byCell, isNumeric, textOf, type Token } from './tokens';
import { DESCRIBED, PAPERWORK } from './vocabulary';

const FEWEST_WORDS = 4;
const OUTCOME =
  /^(?:result(?:ado)?|(?:micro)?organismo?|isolate|germen|aislamiento)s?\b[^:]{0,12}:\s*\S/;

const isProse = (tokens: Token[] = []) =>
  tokens.filter(({ plain }) => /^[a-z]{2}/.test(plain)).length >= FEWEST_WORDS &&
  // Not "Validated by: Dr. Ruiz".
  !(
    tokens.some(({ after }, at) => at > 0 && after === 'colon') &&
    PAPERWORK.test(fold(textOf(tokens)))
  );

/** Whether a name and some words stand where a table has the name and result of another test. */
function fillsRow(name: Token, words: Token, { row }: Finding): boolean {
  const isUnderName = Math.abs(name.left - (row.name[0]?.[0]?.left ?? Infinity)) < name.line.size;
  const isInTable = row.line.page === name.line.page && words.after === 'cell';
  return isInTable && isUnderName && columnOf(row.columns, words)?.role === 'result';
}

/** The test on a line whose result is a sentence, beside or under it: a blood smear, a culture. */
export function describedTest(line: ParsedLine, under: ParsedLine[], near?: Finding) {
  const { tokens } = line;
  const end = tokens.findIndex(({ after }, at) => at > 0 && /cell|colon/.test(after));
  const name = nameOf(end < 0 ? tokens : tokens.slice(0, end));
  const [beside] = byCell(end < 0 ? [] : tokens.slice(end));
  const isInRow = tokens[0] && beside?.[0] && near && fillsRow(tokens[0], beside[0], near);
  const isDescribed = DESCRIBED.test(fold(name)) && /^\p{Lu}.*[^.]$/u.test(name);
  const hasSentence = beside
    ? isProse(beside)
    : under.some((next) => OUTCOME.test(next.plain) || isProse(byCell(next.tokens).at(-1)));
  const runsIntoResult =
    !beside && tokens.at(-1)?.kind === 'finding' && tokens.at(-2)?.plain !== 'gram';
  const hasResult = hasSentence || runsIntoResult;
  return (isInRow || isDescribed) && hasResult && canNameTest(name) ? name : undefined;
}

/** The rows under a described test that each describe a part of it: "Platelets", "Parasites". */
export function describedParts(under: ParsedLine[]): Token[] {
  const rows = under.map(({ tokens }) => byCell(tokens));
  const end = rows.findIndex((cells) => cells.length !== 2 || cells.flat().some(isNumeric));
  return rows.slice(0, end < 0 ? undefined : end).flatMap(([name = []]) => name);
}

/** The words after a culture's count, which say what grew and are no part of the number. */
export function wordsAfterCount({ name, result, row }: Finding): Token[] {
  if (!result.isNumber || !DESCRIBED.test(fold(name))) return [];
  const cell = byCell(row.tail).find((own) => own.some((token) => result.value.includes(token)));
  return cell?.filter(({ kind }) => kind === 'word') ?? [];
}
