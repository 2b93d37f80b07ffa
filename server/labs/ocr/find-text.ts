import sharp from 'sharp';
import type { Box, Picture } from '../pages/picture';
import type { Network } from './models';

/** Finding text needs fewer pixels than reading it, and its memory grows with each. */
const LONG_EDGE = 1440;
const GRID = 32;
const INK = 0.2;
const LEAST_SCORE = 0.35;
/** The network marks the core of each line; PaddleOCR grows it back by this ratio. */
const GROWTH = 1.6;

/** The pixels of one piece of text, in the picture's coordinates. */
export interface Blob {
  xs: number[];
  ys: number[];
}

export async function findText(detector: Network, picture: Picture): Promise<Blob[]> {
  const scale = Math.min(2, LONG_EDGE / Math.sqrt(1.35 * picture.width * picture.height));
  const fit = (side: number) => Math.max(1, Math.round((side * scale) / GRID)) * GRID;
  const [width, height] = [fit(picture.width), fit(picture.height)];
  const raw = { width: picture.width, height: picture.height, channels: 1 } as const;
  const data = await sharp(picture.data, { raw })
    .resize(width, height, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const { data: map } = await detector({ data, width, height });

  const blobs: Blob[] = [];
  for (let start = 0; start < map.length; start++) {
    if ((map[start] ?? 0) < INK) continue;
    const { pixels, score } = takeConnected(map, width, start);
    if (pixels.length < 10 || score < LEAST_SCORE) continue;
    blobs.push({
      xs: pixels.map((at) => (((at % width) + 0.5) * picture.width) / width),
      ys: pixels.map((at) => ((Math.floor(at / width) + 0.5) * picture.height) / height),
    });
  }
  return blobs;
}

/** Clears from the map, and returns, the pixels that touch `start`. */
function takeConnected(map: Float32Array, width: number, start: number) {
  const pixels: number[] = [];
  let total = 0;
  const take = (at: number) => {
    const probability = map[at] ?? 0;
    if (probability < INK) return;
    total += probability;
    map[at] = 0;
    pixels.push(at);
  };
  take(start);
  for (const at of pixels) {
    if (at % width > 0) take(at - 1);
    if (at % width < width - 1) take(at + 1);
    take(at - width);
    take(at + width);
  }
  return { pixels, score: total / pixels.length };
}

/** The direction in which a blob is longest, between -90° and 90°. */
export function directionOf({ xs, ys }: Blob): number {
  const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  const [centreX, centreY] = [mean(xs), mean(ys)];
  let [spread, lean] = [0, 0];
  xs.forEach((x, index) => {
    const [dx, dy] = [x - centreX, (ys[index] ?? 0) - centreY];
    spread += dx * dx - dy * dy;
    lean += 2 * dx * dy;
  });
  return Math.atan2(lean, spread) / 2;
}

export function boxAround({ xs, ys }: Blob, angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [start, end, sum, squares] = [Infinity, -Infinity, 0, 0];
  xs.forEach((x, index) => {
    const y = ys[index] ?? 0;
    const across = y * cos - x * sin;
    start = Math.min(start, x * cos + y * sin);
    end = Math.max(end, x * cos + y * sin);
    sum += across;
    squares += across * across;
  });
  const [along, across] = [(start + end) / 2, sum / xs.length];
  const length = end - start + 1;
  // From the variance, as for an even band: a stray pixel would widen the extremes.
  const thickness = Math.sqrt(12 * Math.max(0, squares / xs.length - across * across)) + 1;
  const margin = (GROWTH * length * thickness) / (length + thickness);
  return {
    x: along * cos - across * sin,
    y: along * sin + across * cos,
    length: length + margin,
    thickness: thickness + margin,
    angle,
  };
}
