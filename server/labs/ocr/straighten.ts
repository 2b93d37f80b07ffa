import type { Box } from '../pages/picture';
import { best, median, type Point } from '../pages/word';

/** Seen in perspective, rows fan out: their slope changes steadily down the page. */
interface Fan {
  slope: number;
  change: number;
}

export interface Frame {
  /** The direction of the row that passes through a point of the photo. */
  angleAt(point: Point): number;
  level(point: Point): Point;
}

const levelled = ({ x, y }: Point, { slope, change }: Fan) => (y - slope * x) / (1 + change * x);
const transposed = ({ x, y }: Point) => ({ x: y, y: x });

/** How well positions gather into lines: pairs that nearly coincide, the nearer the more. */
function sharpness(points: Point[], fan: Fan, tolerance: number): number {
  const positions = Float64Array.from(points, (point) => levelled(point, fan)).sort();
  let score = 0;
  positions.forEach((position, index) => {
    for (let next = index + 1; next < positions.length; next++) {
      const distance = ((positions[next] ?? 0) - position) / tolerance;
      if (distance >= 1) break;
      score += 1 - distance * distance;
    }
  });
  return score;
}

/** The fan near `start` along which points line up best. No point moves much over `reach`. */
function sharpen(points: Point[], start: Fan, reach: number, tolerance: number): Fan {
  const wide = Math.max(1, ...points.map(({ x }) => Math.abs(x)));
  const tall = Math.max(wide / 2, ...points.map(({ y }) => Math.abs(y)));
  const notches = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6];
  return [reach / 6, reach / 30].reduce((around, step) => {
    const fans = notches.flatMap((a) =>
      notches.map((b) => ({
        slope: around.slope + (a * step) / wide,
        change: around.change + (b * step) / wide / tall,
      })),
    );
    return best(fans, (fan) => sharpness(points, fan, tolerance)) ?? around;
  }, start);
}

/** Weighted least squares of slope against height. */
function fitFan(samples: { y: number; slope: number; weight: number }[], size: number): Fan {
  type Sample = (typeof samples)[number];
  const total = samples.reduce((sum, { weight }) => sum + weight, 0) || 1;
  const mean = (of: (sample: Sample) => number) =>
    samples.reduce((sum, sample) => sum + of(sample) * sample.weight, 0) / total;
  const [y, slope] = [mean((sample) => sample.y), mean((sample) => sample.slope)];
  // The added term keeps a few lines at one height from inventing a fan.
  const spread = mean((sample) => (sample.y - y) ** 2) + (2 * size) ** 2;
  const change = mean((sample) => (sample.y - y) * (sample.slope - slope)) / spread;
  return { slope: slope - change * y, change };
}

export const isLong = (box: Box) => box.length > 3 * box.thickness;

/** The direction that most text runs in, up to a half turn. */
export function mainDirection(boxes: Box[]): number {
  const lines = boxes.filter(isLong);
  const agreement = ({ angle }: Box) =>
    lines.reduce((sum, line) => sum + line.length * Math.cos(line.angle - angle) ** 200, 0);
  return best(lines, agreement)?.angle ?? 0;
}

/**
 * Takes out a photo's turn and perspective. The lines' own slopes give a first answer, and it is
 * refined until the cells of each row, however far apart, are level.
 */
export function frameOf(boxes: Box[], turn: number): Frame {
  const centre = { x: median(boxes.map(({ x }) => x)), y: median(boxes.map(({ y }) => y)) };
  const size = median(boxes.map(({ thickness }) => thickness));
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const upright = ({ x, y }: Point) => ({
    x: (x - centre.x) * cos + (y - centre.y) * sin,
    y: (y - centre.y) * cos - (x - centre.x) * sin,
  });

  const samples = boxes
    .filter(isLong)
    .map((box) => ({
      y: upright(box).y,
      slope: Math.tan(box.angle - turn),
      weight: Math.min(20, box.length / box.thickness) ** 3,
    }))
    .filter(({ slope }) => Math.abs(slope) < 0.15);
  const rows = sharpen(boxes.map(upright), fitFan(samples, size), 0.3 * size, 0.25 * size);

  const starts = boxes.map((box) => ({
    x: levelled(upright(box), rows),
    y: upright(box).x - box.length / 2,
  }));
  const columns = sharpen(starts, { slope: 0, change: 0 }, 2.5 * size, 0.3 * size);

  return {
    angleAt: (point) => turn + Math.atan(rows.slope + rows.change * levelled(upright(point), rows)),
    level(point) {
      const flat = { x: upright(point).x, y: levelled(upright(point), rows) };
      return { x: levelled(transposed(flat), columns), y: flat.y };
    },
  };
}
