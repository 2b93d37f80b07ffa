import { expect, test } from 'vitest';
import { inventReport, type LayoutName, LAYOUTS } from '../testing/layouts';

test("reading a PDF leaves the engine's own push and JSON.parse in place", async () => {
  const before = [Array.prototype.push, JSON.parse];
  const { readPdfText } = await import('./pdf-text');
  const { pdf } = await inventReport(Object.keys(LAYOUTS)[0] as LayoutName, 1, 'en');
  expect((await readPdfText(pdf))[0].words.length).toBeGreaterThan(20);
  expect([Array.prototype.push, JSON.parse]).toEqual(before);
});
