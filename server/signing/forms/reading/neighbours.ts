import { heightOf, widthOf, type Box } from '../../pdf/geometry';
import { centreOf, middleOf, onOneRow, overlap, type Caption } from './print';

/** A caption, and how far it is from a box, in points. */
export interface Found {
  caption: Caption;
  distance: number;
}

export function nearest(
  captions: Caption[],
  reach: number,
  distanceOf: (caption: Caption) => number | false,
) {
  let best: Found | undefined;
  for (const caption of captions) {
    const distance = distanceOf(caption);
    if (distance !== false && distance <= reach && (!best || distance < best.distance))
      best = { caption, distance };
  }
  return best;
}

const liesBetween = (from: number, to: number, row: Box) => (place: Box) =>
  place !== row && onOneRow(place, row) && centreOf(place) > from && centreOf(place) < to;

/** The words before a box on its row, unless one of `walls` stands between. */
export function leftOf(box: Box, captions: Caption[], reach: number, walls: Box[]) {
  const found = nearest(captions, reach, (caption) => {
    const line = onOneRow(caption.lastLine, box) ? caption.lastLine : caption.box;
    // A box is often drawn a little over the end of its caption.
    const isBefore = line[0] < box[0] - 2 && line[2] < box[0] + Math.min(12, widthOf(box) / 2);
    const isOffRow = Math.abs(middleOf(line) - middleOf(box)) > heightOf(caption.lastLine) * 0.7;
    const shared = Math.min(line[3], box[3]) - Math.max(line[1], box[1]);
    const isLevel = onOneRow(line, box) || shared > heightOf(line) * 0.45;
    return isBefore && isLevel && Math.max(0, box[0] - line[2]) + (isOffRow ? 6 : 0);
  });
  return found && !walls.some(liesBetween(box[0] - found.distance, box[0], box))
    ? found
    : undefined;
}

export function rightOf(box: Box, captions: Caption[], reach: number, walls: Box[]) {
  const found = nearest(captions, reach, ({ firstLine, box: whole }) => {
    // A tick box stands at the first line of its paragraph, or at its middle.
    const line = onOneRow(firstLine, box) ? firstLine : whole;
    const offRow = Math.abs(middleOf(line) - middleOf(box)) / 2;
    return onOneRow(line, box) && line[0] > centreOf(box) && Math.max(0, line[0] - box[2]) + offRow;
  });
  return found && !walls.some(liesBetween(box[2], box[2] + found.distance, box))
    ? found
    : undefined;
}

/** How far a caption is from starting with a box, or from being centred on it. */
export const offsetOf = (box: Box, words: Box) =>
  Math.min(Math.abs(words[0] - box[0]), Math.abs(centreOf(words) - centreOf(box)) + 4);

const isOver = (words: Box, box: Box) =>
  overlap(words, box) > Math.min(widthOf(words), widthOf(box)) / 3;

/** A caption may also be printed inside the top of its box. */
export function aboveOf(box: Box, captions: Caption[], reach: number, walls: Box[]) {
  const found = nearest(captions, reach, ({ box: words }) => {
    const isHigher = middleOf(words) > box[3] - Math.max(2, heightOf(box) - 12) / 2;
    return (
      (isOver(words, box) || (words[0] > box[0] - 15 && words[0] < box[0])) &&
      isHigher &&
      Math.max(0, words[1] - box[3]) + Math.min(3, offsetOf(box, words) / 30)
    );
  });
  const isBetween = (wall: Box) =>
    isOver(wall, box) &&
    wall[1] > middleOf(box) &&
    middleOf(wall) < box[3] + (found?.distance ?? 0);
  return walls.some(isBetween) ? undefined : found;
}

export const belowOf = (box: Box, captions: Caption[], reach: number) =>
  nearest(captions, reach, ({ firstLine: words, text }) => {
    const isUnder =
      overlap(words, box) > Math.min(widthOf(words), widthOf(box) * 1.5) * 0.6 &&
      middleOf(words) < box[1] + 1;
    return (
      isUnder &&
      text.length < 90 &&
      !text.endsWith(':') &&
      Math.max(0, box[1] - words[3]) + Math.min(3, offsetOf(box, words) / 30)
    );
  });
