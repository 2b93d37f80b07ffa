import type { Bitmap } from '../../../platform/pdf/pdfium';
import type { FormBox } from '../boxes';
import { withSignable } from '../open-signable';

export async function boxesOf(pdf: Uint8Array): Promise<FormBox[]> {
  const boxes = await withSignable(pdf, async (document) => document.boxes);
  if (!Array.isArray(boxes)) throw new Error(boxes.message);
  return boxes;
}

/** What each filled field holds. */
export async function valuesIn(pdf: Uint8Array) {
  const filled = (await boxesOf(pdf)).filter(
    ({ kind, values }) => kind !== 'signature' && values[0],
  );
  return Object.fromEntries(filled.map(({ name, values }) => [name, values.join()]));
}

/** The dark pixels inside a box's border, in a picture of its page. */
export function inkIn({ data, width }: Bitmap, { widgets: [{ page, box }] }: FormBox): number {
  const [left = 0, bottom = 0, right = 0, top = 0] = box.map((side) =>
    Math.round((side * width) / page.width),
  );
  const height = data.length / width;
  let ink = 0;
  for (let row = height - top + 3; row < height - bottom - 3; row++)
    ink += data
      .subarray(row * width + left + 3, row * width + right - 3)
      .filter((tone) => tone < 160).length;
  return ink;
}
