import { columnOf } from './columns';
import { plainIn } from './lines';
import { isKnown, isMethod, isRangeLabel, nameOf } from './names';
import type { ParsedLine } from './panels';
import type { Result } from './results';
import type { Row } from './rows';
import { byCell, isRange, type Token } from './tokens';
import * as words from './vocabulary';

/** A printed range, with the words that say for whom or for what it holds. */
export interface LabelledRange {
  range: Token;
  label: Token[];
  unit?: Token;
}

const canLabel = ({ kind }: Token) => /word|mark|finding|age/.test(kind);

/** Labels stand before their ranges ("Men: 13-17"), or else all after them ("<200 Desirable"). */
export function rangesAmong(tokens: Token[], isResultLine: boolean): LabelledRange[] {
  const positions = tokens.flatMap((token, index) => (isRange(token) ? index : []));
  // A mark that ends the result's own cell is no part of the first tier's name.
  const [first, second] = tokens;
  const isOwnMark =
    isResultLine && first?.kind === 'mark' && first.after === 'space' && second?.after === 'cell';
  const between = (from: number, to?: number) =>
    tokens.slice(from, to).filter((token) => canLabel(token) && !(isOwnMark && token === first));
  const before = (nth: number) => {
    const at = positions[nth] ?? 0;
    const label = between((positions[nth - 1] ?? -1) + 1, at);
    // On the result's own line, a bare "High" marks the result and is no tier.
    const word = tokens[at - 1];
    const opensCell = word?.after === 'cell' && word.plain.length > 2;
    if (nth === 0 && opensCell && word.kind === 'mark' && tokens[at]?.after === 'space')
      return [word];
    const isMark = isResultLine && nth === 0 && !/:\s*$/.test(textBefore(tokens[at]));
    return isMark && label.every(({ kind }) => kind === 'mark') ? [] : label;
  };
  const after = (nth: number) => {
    const label = between((positions[nth] ?? 0) + 1, positions[nth + 1]);
    const isMark = isResultLine && positions.length === 1;
    return isMark && label.every(({ kind }) => kind === 'mark') ? [] : label;
  };
  const labelsLead = before(0).length > 0;
  return positions.flatMap((at, nth) => {
    const [range, next] = [tokens[at], tokens[at + 1]];
    const unit = next?.kind === 'unit' ? next : undefined;
    if (!range) return [];
    // "None or 1-2" begins at none.
    if (tokens[at - 2]?.kind === 'finding' && /^or?$/.test(tokens[at - 1]?.plain ?? ''))
      return { range: { ...range, low: range.low && '0' }, unit, label: [] };
    return { range, unit, label: labelsLead ? before(nth) : after(nth) };
  });
}

const textBefore = (token?: Token) =>
  token?.line.plain.slice(Math.max(0, token.from - 4), token.from) ?? '';

/** The tokens of a neighbouring line that can belong to a row's range. */
function rangePart(line: ParsedLine, row: Row, value: Token): Token[] {
  const { name = [], tail = [] } = line.entries[0] ?? {};
  const labelAt = line.tokens.findIndex(({ kind }) => kind === 'range label');
  if (words.EARLIER_RESULT.test(line.plain)) return [];
  if (row.name.includes(name)) return tail;
  if (labelAt >= 0 && line.tokens[labelAt]?.after !== 'space') return line.tokens.slice(labelAt);
  if (name.length === 0 || name[0]?.kind === 'age' || isRangeLabel(nameOf(name)))
    return line.tokens;
  if (isKnown(nameOf(name)) && tail.some(({ kind }) => kind === 'unit')) return [];
  // Beside the method, a range may stand right under the result.
  const methodEnd = isMethod(nameOf(name)) ? name.at(-1)?.right : undefined;
  const edge = Math.min(value.right, methodEnd ?? Infinity);
  const start = line.tokens.findIndex(({ left, after }) => after === 'cell' && left > edge);
  return start < 0 ? [] : line.tokens.slice(start);
}

/** A row's lines end where notes begin or after a wide gap. */
export function ownLinesBelow({ line, below }: Row): ParsedLine[] {
  const end = below.findIndex(
    (next, index) =>
      words.NOTES.test(next.plain) || next.y - (below[index - 1] ?? line).y > 3.5 * line.size,
  );
  return below.slice(0, end < 0 ? 12 : end);
}

const SEX_OF_PATIENT = /(?:sexo?|gender|genero) ?:/;
const namesSex = ({ plain }: Pick<Token, 'plain'>) =>
  words.MALE.test(plain) || words.FEMALE.test(plain);

/** Ranges for men and for women may each have a column. */
function underTitle(found: LabelledRange, { columns }: Row): LabelledRange {
  const column = columnOf(columns, found.range);
  if (!column) return found;
  const plain = plainIn(column);
  if (!namesSex({ plain })) return found;
  return { ...found, label: [{ ...column, kind: 'word', after: 'cell', plain }, ...found.label] };
}

/** The words that a result in words is expected to be: "Negative", "<1:40". */
export function referenceWords(row: Row, { value: [value], beside }: Result): Token[] {
  if (!value) return [];
  const isReference = ({ kind, plain }: Token) => kind === 'finding' || plain === 'normal';
  const labelled = [beside, ...ownLinesBelow(row).map(({ tokens }) => tokens)].flatMap((tokens) => {
    const at = tokens.findIndex(({ kind }) => kind === 'range label');
    return at < 0 ? [] : byCell(tokens.slice(at + 1)).slice(0, 1);
  });
  const inColumn = (cell: Token[]) => cell[0] && columnOf(row.columns, cell[0])?.role === 'range';
  const cells = byCell(beside);
  const cell = row.columns.some(({ role }) => role === 'range')
    ? (cells.find(inColumn) ?? labelled[0])
    : (labelled[0] ?? cells.find((own) => own.some(isReference)));
  // Beside a number, other words are a note on its unit or its method.
  const isExpected =
    value.kind !== 'number' ||
    cell?.some((token) => token.kind === 'finding' || (inColumn(cell) && isReference(token)));
  return (isExpected && cell?.filter(({ kind }) => kind !== 'unit')) || [];
}

/** Every range printed for a result, from the top. */
export function rangesFor(row: Row, result: Result): LabelledRange[] {
  const [value] = result.value;
  const own = rangesAmong(result.beside, true).map((found) => underTitle(found, row));
  if (!value || row.results.filter(({ isEarlier }) => !isEarlier).length > 1) return own;
  let heading: Token[] = [];
  const around = (lines: ParsedLine[]) =>
    lines.flatMap((line) => {
      const headsRanges = namesSex(line) && !SEX_OF_PATIENT.test(line.plain);
      if (!line.tokens.some(isRange) && !headsRanges) return [];
      const tokens = rangePart(line, row, row.results[0]?.value[0] ?? value);
      // "Women:" may head several lines of ranges by age.
      const sex = tokens.filter(namesSex);
      const inherited = sex.length > 0 ? [] : heading;
      if (sex.length > 0) heading = sex.slice(-1);
      return rangesAmong(tokens, false).map((found) => ({
        ...found,
        label: [...inherited, ...found.label],
      }));
    });
  return [...around(row.above), ...own, ...around(ownLinesBelow(row))];
}
