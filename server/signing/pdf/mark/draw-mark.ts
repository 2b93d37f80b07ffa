import type { Font, Glyph } from 'fontkit';
import { encode } from 'uqr';
import { heightOf, invert, rounded, widthOf, type Box } from '../geometry';
import { markScale } from '../pages';
import { compressed } from '../syntax/filters';
import type { PdfFile } from '../syntax/pdf-file';
import type { Revision } from '../syntax/revision';
import { serialize } from '../syntax/serialize';
import { dict, Stream, textString, unlessMalformed, type Ref, type Value } from '../syntax/values';
import { subsetWith, type FontSubset } from './embed-font';
import { layoutMark, type MarkLayout } from './layout-mark';
import type { MarkText } from './mark-text';
import type { Placement } from './place-mark';

const QUIET_ZONE = 4;

const operation = (operator: string, ...operands: number[]) =>
  `${operands.map(rounded).join(' ')} ${operator}`;

/** PDF/A allows device grey only with an output profile, but readers tint the calibrated one. */
function greyFor(file: PdfFile): Value {
  const metadata = file.get(file.catalog, 'Metadata');
  const needsCalibration =
    metadata instanceof Stream &&
    !file.catalog.has('OutputIntents') &&
    unlessMalformed(() => file.decode(metadata).includes('/pdfa/ns/id/'));
  return needsCalibration ? ['CalGray', dict({ WhitePoint: [0.9642, 1, 0.8249] })] : 'DeviceGray';
}

function drawQr(url: string, box: Box): string {
  // Any mask is valid, and trying all eight for the best takes longer than the rest of the mark.
  const { data, size } = encode(url, { boostEcc: true, maskPattern: 2, border: QUIET_ZONE });
  const bars: string[] = [];
  data.forEach((modules, row) => {
    for (let start = modules.indexOf(true); start >= 0;) {
      const end = modules.indexOf(false, start);
      bars.push(`${start} ${row} ${end - start} 1 re`);
      start = modules.indexOf(true, end);
    }
  });
  const step = widthOf(box) / size;
  return `q ${operation('cm', step, 0, 0, -step, box[0], box[3])}\n${bars.join('\n')} f Q`;
}

function subsetsFor(lines: MarkLayout['lines']): Map<Font, FontSubset> {
  const used = new Map<Font, Glyph[]>();
  for (const { font, glyphs } of lines.flatMap(({ runs }) => runs)) {
    used.set(font, [...(used.get(font) ?? []), ...glyphs]);
  }
  return new Map(Array.from(used, ([font, glyphs]) => [font, subsetWith(font, glyphs)]));
}

function drawLines(lines: MarkLayout['lines'], fonts: Map<Font, FontSubset>): string {
  const operations = ['BT'];
  for (const { runs, size, x, baseline } of lines) {
    operations.push(operation('Tm', size, 0, 0, size, x, baseline));
    for (const { font, glyphs, positions, text } of runs) {
      const codes = fonts.get(font)?.codes;
      const back = (units: number) =>
        units ? ` ${rounded((units * 1000) / font.unitsPerEm)} ` : '';
      let shown = `/F${[...fonts.keys()].indexOf(font)} 1 Tf 0 Ts [`;
      let rise = 0;
      glyphs.forEach((glyph, index) => {
        const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
        if (yOffset !== rise) shown += `] TJ ${operation('Ts', yOffset / font.unitsPerEm)} [`;
        rise = yOffset;
        shown +=
          back(-xOffset) + codes?.get(glyph.id) + back(glyph.advanceWidth + xOffset - xAdvance);
      });
      shown += '] TJ';
      const meaning = text && serialize(dict({ ActualText: textString(text) }));
      operations.push(meaning ? `/Span ${meaning} BDC ${shown} EMC` : shown);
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
  const fonts = subsetsFor(lines);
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
      Resources: dict({ ColorSpace: dict({ Grey: greyFor(revision.file) }), Font }),
    }),
  );
}
