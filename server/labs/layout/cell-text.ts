import { MONTH_PATTERN } from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import type { Word } from '../pages/word';
import { type Cell, cellOf, type Stroke, textOf } from './drawn-rows';
import { type Extent, joinFragments, lineOf } from './lines';
import { canNameTest, isKnown, isMethod } from './names';
import { DATE } from './printed-dates';
import { isNumeric, isRange, tokensOf } from './tokens';
import { EARLIER_RESULT, UNFINISHED } from './vocabulary';

/** In type sizes: enough to keep two words apart. */
const SPACE = 0.15;

const IS_DATE = new RegExp(`^\\(?(?:${DATE})\\)?$`);
const OPENS_DATE = new RegExp(`^\\(?(?:${MONTH_PATTERN})(?![a-z])`);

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
      const isBroken = next && (/.[-‐–/]$|\/1\.$/.test(word.text) || /^[/^]./.test(next));
      x = placed.right + (isBroken ? 0 : space);
      return placed;
    }),
  );
}

const lineIn = (strokes: Stroke[]) => lineOf(joinFragments(squeezed(strokes)), 0);

function mayBeName(strokes: Stroke[]): boolean {
  const line = lineIn(strokes);
  const [first] = tokensOf(line);
  const isWord = first && !isNumeric(first) && !/date|unit|finding|label/.test(first.kind);
  return !!isWord && canNameTest(line.text, true) && !OPENS_DATE.test(line.plain);
}

/** Whether a test's range or method begins at a line of the cell that names it. */
export function endsName(strokes: Stroke[], at: number): boolean {
  const [upper, lower] = [lineIn(strokes.slice(0, at)), lineIn(strokes.slice(at))];
  const [first, second] = tokensOf(lower);
  const opening = first?.kind === 'range label' ? second : first;
  if (opening && isRange(opening)) return true;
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
export function wraps(strokes: Stroke[], at: number, room: () => number): boolean {
  const [upper, lower] = [strokes[at - 1], strokes[at]];
  const [end, opening] = [upper?.words.at(-1), lower?.words[0]];
  if (!upper || !lower || !end || !opening) return false;
  const plain = fold(textOf(lower));
  // Smaller type is a note, unless it is the date of the result over it.
  const isDateOf = /^[<>\d]/.test(textOf(upper)) && IS_DATE.test(plain);
  if (Math.abs(lower.size / upper.size - 1) > 0.04 && !isDateOf) return false;
  if (/[a-z)] ?:/.test(plain) || EARLIER_RESULT.exec(plain)?.index === 0) return false;
  if (!mayBeName(strokes.slice(0, at))) return true;
  const isAlike = upper.font === lower.font || end.font === opening.font;
  // The widths of words are estimates.
  const hadRoom = widthOf(upper) + 1.3 * widthOf(opening) + lower.size < room();
  return isAlike && !hadRoom && !endsName(strokes, at);
}

/** Results or dates one under another: a whole column drawn at once, or a result in two units. */
export function holdsSeveral({ strokes }: Cell): boolean {
  if (strokes.length < 2) return false;
  const line = lineIn(strokes);
  const openings = new Set(strokes.map(({ words }) => words[0]?.seenAt[0]));
  const starts = line.starts.filter((_, at) => openings.has(line.words[at]?.seenAt[0]));
  const kinds = tokensOf(line)
    .filter(({ kind, from, plain }) =>
      kind === 'date' ? !plain.includes(':') : starts.includes(from),
    )
    .map(({ kind }) => (kind === 'finding' ? 'number' : kind));
  return (['number', 'date'] as const).some(
    (kind) => kinds.indexOf(kind) !== kinds.lastIndexOf(kind),
  );
}
