import { fold } from '../language';

export type MarkMeaning = 'high' | 'low' | 'abnormal' | 'normal';

const HIGH =
  /[↑▲⬆>]|\b(?:hh?|hi|hu|ch|high|above|elevated|increased|(?:alt|elevad|aumentad)[oa]|encima)\b/;
const LOW =
  /[↓▼⬇<]|\b(?:ll?|lo(?! normal)|lu|cl|low|below|decreased|(?:baj|disminuid)[oa]|debajo)\b/;
const NORMAL =
  /^(?:n|nl|ok|wnl|(?:(?:high|low) )?normal|optimal|optim[oa]|desirable|deseable|neg|negativ[eoa]|(?:in|within)(?: normal)? (?:range|limits)|(?:en|dentro del?) rango)$/;

/**
 * What a lab's mark says. One that we do not know still marks the result, as do "A" and "B", which
 * are "abnormal" and "borderline" to one lab and "alto" and "bajo" to another.
 */
export function meaningOfMark(mark: string | null | undefined): MarkMeaning | null {
  const plain = fold(mark ?? '')
    .replace(/[\s()[\]._–—-]+/g, ' ')
    .trim();
  if (plain === '') return null;
  if (NORMAL.test(plain)) return 'normal';
  // "H/L" is out of range, either way.
  if (/^h ?\/ ?l$/.test(plain)) return 'abnormal';
  if (HIGH.test(plain)) return 'high';
  return LOW.test(plain) ? 'low' : 'abnormal';
}
