import { flagOf, isOutOfRange } from '@govproc/core/studies';
import type { ReadValue } from './layout/values';
import { best } from './pages/word';

/** Shades of grey further apart than this are different inks: red is 76, and black 0. */
const OTHER_INK = 35;
const MOST = 0.6;

function standingOutAmong(values: ReadValue[], inks: Map<ReadValue, number>): ReadValue[] {
  const looksLike = (a: ReadValue) => (b: ReadValue) =>
    a.source[0]?.font === b.source[0]?.font &&
    !(Math.abs((inks.get(a) ?? NaN) - (inks.get(b) ?? NaN)) > OTHER_INK);
  const unflagged = values.filter((value) => !isOutOfRange(flagOf(value)));
  const usual = best(unflagged.slice(0, 20), (value) => unflagged.filter(looksLike(value)).length);
  if (!usual) return [];
  const isPlain = looksLike(usual);
  // A lab that marks by type leaves nothing that is out of range in its usual type.
  const isMark =
    unflagged.filter(isPlain).length > MOST * unflagged.length &&
    !values.some((value) => isPlain(value) && !unflagged.includes(value));
  // Word embeds one typeface twice, so a row that is all in other type needs a flagged one like it.
  const isSetApart = (value: ReadValue) =>
    value.source[0]?.font === usual.source[0]?.font ||
    value.source.slice(1, 2).some(({ font }) => font !== value.source[0]?.font) ||
    values.some((other) => looksLike(value)(other) && !unflagged.includes(other));
  const odd = unflagged.filter((value) => !isPlain(value) && value.mark === null);
  return isMark ? odd.filter(isSetApart) : [];
}

/**
 * The values of a study that are not out of range by what was read, yet are printed in other type
 * than those around them. Bold or colour is the only mark that some labs give.
 */
export function standingOut(values: ReadValue[], inks: Map<ReadValue, number>): ReadValue[] {
  const groups = new Map<string, ReadValue[]>();
  for (const value of values) {
    const key = `${value.page} ${value.value === null}`;
    groups.set(key, [...(groups.get(key) ?? []), value]);
  }
  return [...groups.values()].flatMap((group) => standingOutAmong(group, inks));
}
