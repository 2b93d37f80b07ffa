import type { Font } from 'fontkit';
import { encode } from 'uqr';
import { heightOf, invert, rounded, widthOf, type Box } from '../geometry';
import { markScale } from '../pages';
import { compressed } from '../syntax/filters';
import type { Revision } from '../syntax/revision';
import { dict, type Ref } from '../syntax/values';
import { FontSubset } from './embed-font';
import { layoutMark, type MarkLayout } from './layout-mark';
import type { MarkText } from './mark-text';
import type { Placement } from './place-mark';

/** Calibrated, because PDF/A allows device colours only when they match the file's profile. */
const GREY = ['CalGray', dict({ WhitePoint: [0.9505, 1, 1.089], Gamma: 2.2 })];
const QUIET_ZONE = 4;

const operation = (operator: string, ...operands: number[]) =>
  `${operands.map(rounded).join(' ')} ${operator}`;

function drawQr(url: string, box: Box): string {
  const { data, size } = encode(url, { ecc: 'L', boostEcc: true, border: QUIET_ZONE });
  const bars = data.flatMap((modules, row) =>
    Array.from(modules.map(Number).join('').matchAll(/1+/g), (bar) =>
      operation('re', bar.index, row, bar[0].length, 1),
    ),
  );
  const step = widthOf(box) / size;
  return `q ${operation('cm', step, 0, 0, -step, box[0], box[3])}\n${bars.join('\n')} f Q`;
}

function drawLines(lines: MarkLayout['lines'], fonts: Map<Font, FontSubset>): string {
  const operations = ['BT'];
  for (const { runs, size, x, baseline } of lines) {
    operations.push(operation('Tm', size, 0, 0, size, x, baseline));
    for (const { font, shaped } of runs) {
      const subset = fonts.get(font) ?? new FontSubset(font);
      fonts.set(font, subset);
      const back = (units: number) =>
        units ? ` ${rounded((units * 1000) / font.unitsPerEm)} ` : '';
      let shown = `/F${[...fonts.keys()].indexOf(font)} 1 Tf 0 Ts [`;
      let rise = 0;
      shaped.glyphs.forEach((glyph, index) => {
        const { xAdvance = 0, xOffset = 0, yOffset = 0 } = shaped.positions[index] ?? {};
        if (yOffset !== rise) shown += `] TJ ${operation('Ts', yOffset / font.unitsPerEm)} [`;
        rise = yOffset;
        shown += back(-xOffset) + subset.use(glyph) + back(glyph.advanceWidth + xOffset - xAdvance);
      });
      operations.push(`${shown}] TJ`);
    }
  }
  return [...operations, 'ET'].join('\n');
}

/** Adds the mark's drawing to the revision, turned so that it is upright on its page. */
export function drawMark(
  revision: Revision,
  { page, box, existing }: Placement,
  text: MarkText,
  url: string,
): Ref | undefined {
  if (!box) return undefined;
  const [width, height] = [widthOf(box), heightOf(box)];
  const scale = markScale(revision.file, page);
  const { qr, lines } = layoutMark(width, height, scale, text);
  const fonts = new Map<Font, FontSubset>();
  // A form may print a line or a caption inside its own field, and that has to stay visible.
  const ground = existing
    ? `${operation('re', qr[0], qr[1], widthOf(qr), heightOf(qr))} f`
    : `/Grey CS 0.5 SC ${operation('w', scale)} ${operation('re', 0, 0, width, height)} B`;
  const content = ['/Grey cs 1 sc', ground, '0 sc', drawQr(url, qr), drawLines(lines, fonts)];
  const Font = new Map(
    [...fonts.values()].map((font, index) => [`F${index}`, font.embed(revision)]),
  );
  return revision.add(
    compressed(content.join('\n'), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, width, height].map(rounded),
      Matrix: [...invert(page.toView).slice(0, 4), 0, 0],
      Resources: dict({ ColorSpace: dict({ Grey: GREY }), Font }),
    }),
  );
}
