import type { Point } from './word';

/** A grey image, one byte a pixel. */
export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A rectangle around its centre, turned clockwise by `angle` radians. */
export interface Box extends Point {
  length: number;
  thickness: number;
  angle: number;
}

export const pointAlong = (box: Box, distance: number): Point => ({
  x: box.x + distance * Math.cos(box.angle),
  y: box.y + distance * Math.sin(box.angle),
});

/** What is inside a box, laid level at the given size. */
export function cutOut(source: Picture, box: Box, width: number, height: number): Picture {
  const data = new Uint8Array(width * height);
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const pixel = (index: number) => source.data[index] ?? 255;
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * box.thickness;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.length;
      const x = Math.max(0, Math.min(source.width - 2, box.x + along * cos - across * sin - 0.5));
      const y = Math.max(0, Math.min(source.height - 2, box.y + along * sin + across * cos - 0.5));
      const at = (y | 0) * source.width + (x | 0);
      const right = x - (x | 0);
      const above = pixel(at) * (1 - right) + pixel(at + 1) * right;
      const below = pixel(at + source.width) * (1 - right) + pixel(at + source.width + 1) * right;
      data[row * width + column] = above + (below - above) * (y - (y | 0));
    }
  }
  return { data, width, height };
}

/** Makes the paper white and the ink black, whatever shadow the piece lay in. */
export function evenLight(picture: Picture): Picture {
  const counts = new Uint32Array(256);
  for (const shade of picture.data) counts[shade] = (counts[shade] ?? 0) + 1;
  const shadeAt = (share: number) => {
    let remaining = share * picture.data.length;
    return counts.findIndex((count) => (remaining -= count) <= 0);
  };
  const [dark, middle, light] = [shadeAt(0.01), shadeAt(0.5), shadeAt(0.99)];
  const isLightOnDark = light - middle > 2 * (middle - dark) && light - middle > 40;
  const paper = shadeAt(isLightOnDark ? 0.2 : 0.8);
  const ink = isLightOnDark ? light : Math.min(dark, paper - 40);
  const shades = Uint8ClampedArray.from(
    counts,
    (_, shade) => (255 * (shade - ink)) / (paper - ink),
  );
  return { ...picture, data: picture.data.map((shade) => shades[shade] ?? 255) };
}
