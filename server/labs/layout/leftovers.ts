import { identify, recogniseUnit, specimenOf } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Finding } from './evidence';
import { apart, textIn, wordsIn } from './lines';
import { canNameTest, isKnown, isMethod, isTitle, nameOf } from './names';
import type { ParsedLine } from './panels';
import { byCell, isRange, textOf, type Token } from './tokens';
import { BLOOD_SECTION, LEGEND, METHOD, PART_OF_SECTION } from './vocabulary';
import { nameOn } from './wrapped-names';

/** Further than this many type sizes from a row, a line is not a part of it. */
const NEAR = 1.9;

function looksAlike(one: Token, other: Token): boolean {
  const [a, b] = [wordsIn(one)[0], wordsIn(other)[0]];
  if (!a || !b || Math.abs(a.left - b.left) > 2.5 * a.size) return false;
  const tolerance = a.confidence ? 0.25 : 0.04;
  return (
    a.font === b.font &&
    Math.abs(b.size / a.size - 1) < tolerance &&
    Math.abs(a.y - b.y) < NEAR * a.size
  );
}

function isHeading(text: string, name: string): boolean {
  const plain = fold(text);
  return (
    isTitle(text, name) ||
    !!specimenOf(text) ||
    BLOOD_SECTION.test(plain) ||
    PART_OF_SECTION.test(plain)
  );
}

/** Words over or under a row's name that may be a part of it, and were not taken as one. */
export function leftOfName({ row, name }: Finding, names: Set<Token[]>): Token[] {
  const own = [identify({ name }), identify({ name, specimen: row.specimen })];
  const isAnother = (joined: string) =>
    isKnown(joined) && !own.includes(identify({ name: joined }));
  const beside = (line: ParsedLine | undefined, start?: Token) => {
    const [part, first] = [nameOn(line), nameOn(line)[0]];
    const isNote =
      line?.tokens.some(({ kind }) => kind === 'date') || LEGEND.test(line?.plain ?? '');
    return start && first && !isNote && !names.has(part) && looksAlike(start, first) ? part : [];
  };
  const over = beside(row.before, row.name[0]?.[0]);
  const under = beside(
    row.below.find((line) => !names.has(nameOn(line)) && nameOn(line).length > 0),
    row.name.at(-1)?.[0],
  );
  const opening = nameOf(over);
  if (opening && !isHeading(opening, name) && isAnother(`${opening} ${name}`)) return over;
  if (under.length === 0) return [];
  const text = nameOf(under);
  if (isAnother(`${name} ${text}`)) return under;
  const isExplained =
    isKnown(text) || isMethod(text) || METHOD.test(fold(text)) || isHeading(text, name);
  return isExplained || !canNameTest(text) || !row.line.text.includes('\t') ? [] : under;
}

/** A row's unit with the part that wrapped under it, or else the words left over there. */
export function wholeUnit({ row, unit }: Finding): {
  text: string;
  rest: Token[];
  isLeft: boolean;
} {
  const text = unit ? textIn(unit) : '';
  const rest = row.below
    .filter(({ y, size }) => unit && y > unit.line.y && y - unit.line.y < 1.5 * size)
    .flatMap(({ tokens }) => byCell(tokens))
    .find(
      ([first]) =>
        first &&
        unit?.after === 'cell' &&
        Math.abs(first.left - unit.left) < 2 * first.line.size &&
        apart(first, unit) < 0,
    );
  if (!rest || rest.length > 3 || rest.some(isRange)) return { text, rest: [], isLeft: false };
  const ending = textOf(rest);
  const joined = text + (ending.startsWith('/') ? '' : ' ') + ending;
  if (recogniseUnit(joined)) return { text: joined, rest, isLeft: false };
  // The same unit again, or a note in brackets, takes nothing from it.
  return { text, rest, isLeft: !recogniseUnit(ending) && !isMethod(ending) };
}
