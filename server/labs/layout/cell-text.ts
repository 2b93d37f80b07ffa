import type { Word } from '../pages/word';
import { type Cell, cellOf, type Stroke } from './drawn-rows';
import { type Extent, joinFragments, lineOf } from './lines';
import { isKnown, isMethod } from './names';
import { isRange, tokensOf } from './tokens';
import { EARLIER_RESULT, UNFINISHED } from './vocabulary';

/** In type sizes: enough to keep two words apart. */
const SPACE = 0.15;

export const widthOf = ({ left, right }: Extent) => right - left;

/** The words of some lines, squeezed onto one within the width that they had. */
export function squeezed(strokes: Stroke[], y = 0): Word[] {
  const [first] = strokes;
  if (first && strokes.length === 1)
    return first.words.map((word) => ({ ...word, y: word.y - first.y + y }));
  const { left, right } = cellOf(strokes);
  const lines = strokes.map(({ words }) => joinFragments([...words]));
  const words = lines.flat();
  const space = SPACE * (first?.size ?? 0);
  const scale =
    Math.max(space, right - left - space * words.length) /
    words.reduce((sum, word) => sum + widthOf(word), 0);
  let x = left;
  return lines.flatMap((line, nth) =>
    line.map((word, at) => {
      const placed = { ...word, y, left: x, right: x + scale * widthOf(word) };
      // A word that was broken at a hyphen or a slash is one word again.
      const next = at === line.length - 1 ? lines[nth + 1]?.[0]?.text : undefined;
      const isBroken = next && (/.[-‐–/]$|\/1\.$/.test(word.text) || /^\/./.test(next));
      x = placed.right + (isBroken ? 0 : space);
      return placed;
    }),
  );
}

const lineIn = (strokes: Stroke[]) => lineOf(joinFragments(squeezed(strokes)), 0);

/** Whether a test's range or method begins at a line of the cell that names it. */
export function endsName(strokes: Stroke[], at: number): boolean {
  const [upper, lower] = [lineIn(strokes.slice(0, at)), lineIn(strokes.slice(at))];
  const [first] = tokensOf(lower);
  if (first && (isRange(first) || first.kind === 'range label')) return true;
  const { text } = lineIn(strokes.slice(at, at + 1));
  const [, bracketed] = /^\(([^)]*)\)$/.exec(lower.text) ?? [];
  if (bracketed === undefined)
    return (
      isMethod(text.replace(/^\(/, '')) && !UNFINISHED.test(upper.plain) && !/^\p{Ll}/u.test(text)
    );
  // Brackets hold the test's short name or its unit, or else a method that we may not know.
  if (isKnown(bracketed) || first?.kind === 'unit') return false;
  const isOther = isKnown(upper.text) && !isKnown(`${upper.text} ${lower.text}`);
  return isOther || isMethod(bracketed) || bracketed.includes(' ');
}

/** Whether a line of a cell is there only because it had no room on the line before. */
export function wraps(strokes: Stroke[], at: number, room: number, isName: boolean): boolean {
  const [upper, lower] = [strokes[at - 1], strokes[at]];
  const [end, opening] = [upper?.words.at(-1), lower?.words[0]];
  if (!upper || !lower || !end || !opening) return false;
  if (Math.abs(lower.size / upper.size - 1) > 0.04) return false;
  if (isName && upper.font !== lower.font && end.font !== opening.font) return false;
  // The widths of words are estimates.
  if (widthOf(upper) + 1.3 * widthOf(opening) + lower.size < room) return false;
  const { plain } = lineIn([lower]);
  if (/[a-z)] ?:/.test(plain) || EARLIER_RESULT.exec(plain)?.index === 0) return false;
  return !isName || !endsName(strokes, at);
}

/** Results or dates one under another: a whole column drawn at once, or a result in two units. */
export function holdsSeveral({ strokes }: Cell): boolean {
  if (strokes.length < 2) return false;
  const line = lineIn(strokes);
  const openings = new Set(strokes.map(({ words }) => words[0]?.seenAt[0]));
  const starts = line.starts.filter((_, at) => openings.has(line.words[at]?.seenAt[0]));
  const kinds = tokensOf(line)
    .filter(({ from, plain }) => starts.includes(from) && !/^\d\d?:\d\d/.test(plain))
    .map(({ kind }) => (kind === 'finding' ? 'number' : kind));
  return (['number', 'date'] as const).some(
    (kind) => kinds.indexOf(kind) !== kinds.lastIndexOf(kind),
  );
}
