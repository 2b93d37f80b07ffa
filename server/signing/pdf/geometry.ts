/** Left, bottom, right and top. */
export type Box = [number, number, number, number];
export type Matrix = [number, number, number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export const widthOf = (box: Box) => box[2] - box[0];
export const heightOf = (box: Box) => box[3] - box[1];
export const isEmpty = (box: Box) => !(widthOf(box) > 0 && heightOf(box) > 0);

export function toBox([x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[]): Box {
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

export const toMatrix = ([a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[]): Matrix => [
  a,
  b,
  c,
  d,
  e,
  f,
];

export function intersect(a: Box, b: Box): Box {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

export function unite(a: Box, b: Box): Box {
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

export function grow([left, bottom, right, top]: Box, by: number): Box {
  return [left - by, bottom - by, right + by, top + by];
}

/** The transformation `first`, followed by `then`. */
export function multiply(first: Matrix, then: Matrix): Matrix {
  return [
    first[0] * then[0] + first[1] * then[2],
    first[0] * then[1] + first[1] * then[3],
    first[2] * then[0] + first[3] * then[2],
    first[2] * then[1] + first[3] * then[3],
    first[4] * then[0] + first[5] * then[2] + then[4],
    first[4] * then[1] + first[5] * then[3] + then[5],
  ];
}

export function invert([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return toMatrix([d, -b, -c, a, c * f - d * e, b * e - a * f].map((term) => term / determinant));
}

/** The smallest upright box around a transformed one. */
export function transform(box: Box, matrix: Matrix): Box {
  const halfWidth = widthOf(box) / 2;
  const halfHeight = heightOf(box) / 2;
  const x = box[0] + halfWidth;
  const y = box[1] + halfHeight;
  const centreX = x * matrix[0] + y * matrix[2] + matrix[4];
  const centreY = x * matrix[1] + y * matrix[3] + matrix[5];
  const reachX = Math.abs(halfWidth * matrix[0]) + Math.abs(halfHeight * matrix[2]);
  const reachY = Math.abs(halfWidth * matrix[1]) + Math.abs(halfHeight * matrix[3]);
  return [centreX - reachX, centreY - reachY, centreX + reachX, centreY + reachY];
}

/** To a thousandth, which keeps written numbers short. */
export const rounded = (value: number) => Math.round(value * 1000) / 1000;
