import type { Font, Glyph } from 'fontkit';
import { rounded } from '../geometry';
import type { PdfFile } from '../syntax/pdf-file';
import type { Revision } from '../syntax/revision';
import { serialize } from '../syntax/serialize';
import { dict, Stream, textString, unlessMalformed, type Dict, type Value } from '../syntax/values';
import { subsetWith } from './embed-font';
import type { PlacedLine, ShapedRun } from './shape-line';

export const operation = (operator: string, ...operands: number[]) =>
  `${operands.map(rounded).join(' ')} ${operator}`;

/** PDF/A allows device grey only with an output profile, but readers tint the calibrated one. */
export function greyFor(file: PdfFile): Value {
  const metadata = file.get(file.catalog, 'Metadata');
  const needsCalibration =
    metadata instanceof Stream &&
    !file.catalog.has('OutputIntents') &&
    unlessMalformed(() => file.decode(metadata).includes('/pdfa/ns/id/'));
  return needsCalibration ? ['CalGray', dict({ WhitePoint: [0.9642, 1, 0.8249] })] : 'DeviceGray';
}

/** Embeds the glyphs of some lines once, and then draws any of those lines. */
export class Lettering {
  /** The `Font` resources of whatever holds the drawing. */
  readonly fonts: Dict = new Map();
  private readonly subsets = new Map<Font, { name: string; codes: Map<number, string> }>();

  constructor(revision: Revision, lines: PlacedLine[]) {
    const used = new Map<Font, Set<Glyph>>();
    for (const { font, glyphs } of lines.flatMap(({ runs }) => runs)) {
      const known = used.get(font) ?? new Set();
      for (const glyph of glyphs) known.add(glyph);
      used.set(font, known);
    }
    for (const [font, glyphs] of used) {
      const name = `F${this.subsets.size}`;
      const subset = subsetWith(font, [...glyphs]);
      this.subsets.set(font, { name, codes: subset.codes });
      this.fonts.set(name, subset.embed(revision));
    }
  }

  draw(lines: PlacedLine[]): string {
    const operations = lines.flatMap(({ runs, size, x, baseline }) => [
      operation('Tm', size, 0, 0, size, x, baseline),
      ...runs.map((run) => this.show(run)),
    ]);
    return ['BT', ...operations, 'ET'].join('\n');
  }

  private show({ font, glyphs, positions, text }: ShapedRun): string {
    const { name, codes } = this.subsets.get(font) ?? {};
    const back = (units: number) => (units ? ` ${rounded((units * 1000) / font.unitsPerEm)} ` : '');
    let shown = `/${name} 1 Tf 0 Ts [`;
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
    return meaning ? `/Span ${meaning} BDC ${shown} EMC` : shown;
  }
}
