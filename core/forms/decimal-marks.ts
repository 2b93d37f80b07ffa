export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const TWO_WAYS = /^[-+]?[1-9]\d{0,2}([.,])\d{3}$/;
/** Groups of three, or of two before the last as in India (1,50,000). */
const GROUPED = /^[-+]?[1-9]\d{0,2}([.,])(?:\d{2,3}\1)+\d{3}$/;

/** The mark in a number such as 1.250, which may be decimal or may group thousands. */
export const ambiguousMark = (text: string) => TWO_WAYS.exec(text)?.[1] as DecimalMark | undefined;

export const otherMark = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.');

/** The decimal mark that a number proves its writer to use. */
export function provenMark(text: string): DecimalMark | undefined {
  if (TWO_WAYS.test(text)) return undefined;
  const grouping = GROUPED.exec(text)?.[1];
  if (grouping) return otherMark(grouping as DecimalMark);
  return /([.,])\d+$/.exec(text)?.[1] as DecimalMark | undefined;
}

/** The decimal mark of a set of numbers, unless they disagree or none shows it. */
export function commonMark(numbers: string[]): DecimalMark | undefined {
  const marks = numbers.map(provenMark);
  const count = (mark: DecimalMark) => marks.filter((proven) => proven === mark).length;
  return DECIMAL_MARKS.find((mark) => count(mark) > 3 * count(otherMark(mark)));
}

/** The decimal mark that a locale writes. */
export const localeMark = (locale: string): DecimalMark =>
  (0.5).toLocaleString(locale).includes(',') ? ',' : '.';

/** `assumed` is used only where the number itself leaves the decimal mark open. */
export function numberOf(text: string, assumed: DecimalMark): number {
  const mark = provenMark(text) ?? assumed;
  const point = text.lastIndexOf(mark);
  const digits = (part: string) => part.replace(/[^\d-]/g, '');
  return Number(
    point < 0 ? digits(text) : `${digits(text.slice(0, point))}.${digits(text.slice(point))}`,
  );
}
