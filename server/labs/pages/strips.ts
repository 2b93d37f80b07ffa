import type { Strip } from '@govproc/core/extraction';
import sharp from 'sharp';
import { cutOut, evenLight, type Picture } from './picture';
import { best, median, type Word } from './word';

// In type sizes.
const SIDE_MARGIN = 0.9;
const TOP_MARGIN = 0.85;
/** The height of the type in a strip, in pixels. */
const TYPE_PIXELS = 26;
const WIDEST = 1400;

/** The darkest grey of a word on a level page. Coloured type is lighter than black. */
export function inkOf({ data, width }: Picture, { seenAt, size }: Word, scale: number): number {
  const [left = 0, right = 0] = seenAt.map(({ x }) => Math.round(scale * x));
  const top = Math.round(scale * (seenAt[0].y - size / 4));
  const rows = Array.from(
    { length: Math.ceil((scale * size) / 2) },
    (_, row) => (top + row) * width,
  );
  return Math.min(
    ...rows.map((start) => Math.min(255, ...data.subarray(start + left, start + right))),
  );
}

/**
 * The band of the page that holds some words, laid level. The blank paper between its cells is
 * left out, since a whole row would be too small to read on a phone. `scale` is pixels per unit.
 */
export async function drawStrip(picture: Picture, words: Word[], scale: number): Promise<Strip> {
  const [from, to] = best(words, ({ left, right }) => right - left)?.seenAt ?? [];
  const angle = from && to ? Math.atan2(to.y - from.y, to.x - from.x) : 0;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const size = scale * median(words.map((word) => word.size));

  const heights = words.flatMap(({ seenAt }) =>
    seenAt.map(({ x, y }) => scale * (y * cos - x * sin)),
  );
  const across = (Math.min(...heights) + Math.max(...heights)) / 2;
  const thickness = Math.max(...heights) - Math.min(...heights) + 2 * TOP_MARGIN * size;

  const pieces: { start: number; end: number }[] = [];
  const extents = words.map(({ seenAt }) => seenAt.map(({ x, y }) => scale * (x * cos + y * sin)));
  for (const [left = 0, right = 0] of extents.sort(([a = 0], [b = 0]) => a - b)) {
    const [start, end] = [left - SIDE_MARGIN * size, right + SIDE_MARGIN * size];
    const last = pieces.at(-1);
    if (last && start < last.end) last.end = Math.max(last.end, end);
    else pieces.push({ start, end });
  }

  const total = pieces.reduce((sum, { start, end }) => sum + end - start, 0);
  const zoom = Math.min(TYPE_PIXELS / size, WIDEST / Math.max(total, thickness));
  const height = Math.ceil(thickness * zoom);
  const cuts = pieces.map(({ start, end }) => {
    const along = (start + end) / 2;
    const centre = { x: along * cos - across * sin, y: along * sin + across * cos };
    const box = { ...centre, length: end - start, thickness, angle };
    return evenLight(cutOut(picture, box, Math.ceil(box.length * zoom), height));
  });

  const width = cuts.reduce((sum, cut) => sum + cut.width, 0);
  const rows = Array.from({ length: height }, (_, row) =>
    cuts.map((cut) => cut.data.subarray(row * cut.width, (row + 1) * cut.width)),
  );
  const image = await sharp(Buffer.concat(rows.flat()), { raw: { width, height, channels: 1 } })
    .toColourspace('b-w')
    .jpeg({ quality: 65 })
    .toBuffer();
  return { uri: `data:image/jpeg;base64,${image.toString('base64')}`, width, height };
}
