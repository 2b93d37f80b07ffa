export interface Point {
  x: number;
  y: number;
}

/** A word on a page whose rows are level. Units are points for a PDF and pixels for a photo. */
export interface Word {
  text: string;
  left: number;
  right: number;
  /** The height of its middle, from the top. */
  y: number;
  size: number;
  /** Equal for words in one typeface and weight. OCR cannot tell. */
  font?: string;
  /** OCR's probability for each character. */
  confidence?: number[];
  /** Its two ends on the page as it is shown, before any tilt was taken out. */
  seenAt: [Point, Point];
}

export function median(numbers: number[]): number {
  // The words of a line mostly share one height and one size.
  if (numbers.every((number) => number === numbers[0])) return numbers[0] ?? 0;
  return new Float64Array(numbers).sort()[numbers.length >> 1] ?? 0;
}

/** The item with the highest score; the first of equals. */
export function best<T>(items: Iterable<T>, score: (item: T) => number): T | undefined {
  let winner: T | undefined;
  let highest = -Infinity;
  for (const item of items) {
    const scored = score(item);
    if (scored > highest) [winner, highest] = [item, scored];
  }
  return winner;
}
