import { IDENTITY, multiply, toMatrix, transform, type Box } from '../geometry';
import type { PdfFile } from '../syntax/pdf-file';
import { MalformedPdf, type Value } from '../syntax/values';

export type TextStyle = typeof TextBounds.initialStyle;

/** In ems. Glyphs are taken to be this large, which spares reading any font. */
const GLYPH = { width: 1.05, ascent: 1.1, descent: 0.4, overhang: 0.3 };

/** The text operators' part of `contentBounds`. */
export class TextBounds {
  static readonly initialStyle = {
    fontSize: 0,
    bytesPerGlyph: 1,
    charSpacing: 0,
    wordSpacing: 0,
    stretch: 1,
    leading: 0,
    rise: 0,
  };

  private line = IDENTITY;
  /** Since glyph widths are not known, the pen is somewhere between these two along the line. */
  private nearest = 0;
  private farthest = 0;

  constructor(private readonly file: PdfFile) {}

  /** Gives the box of any text that the operator shows. */
  apply(
    operator: string,
    operands: Value[],
    numbers: number[],
    style: TextStyle,
    resources: Value,
  ) {
    const [first = 0, second = 0] = numbers;
    switch (operator) {
      case 'Tj':
      case 'TJ':
        return this.show(Array.isArray(operands[0]) ? operands[0] : operands, style);
      case '"':
      case "'":
        if (operator === '"') Object.assign(style, { wordSpacing: first, charSpacing: second });
        this.moveBy(0, -style.leading);
        return this.show(operands.slice(-1), style);
      case 'BT':
      case 'Tm':
        this.line = operator === 'BT' ? IDENTITY : toMatrix(numbers);
        this.moveBy(0, 0);
        break;
      case 'TD':
      case 'Td':
        if (operator === 'TD') style.leading = -second;
        this.moveBy(first, second);
        break;
      case 'T*':
        this.moveBy(0, -style.leading);
        break;
      case 'Tf':
        style.fontSize = first;
        style.bytesPerGlyph = this.bytesPerGlyph(resources, String(operands[0]));
        break;
      case 'Tc':
        style.charSpacing = first;
        break;
      case 'Tw':
        style.wordSpacing = first;
        break;
      case 'Tz':
        style.stretch = first / 100;
        break;
      case 'TL':
        style.leading = first;
        break;
      case 'Ts':
        style.rise = first;
    }
    return undefined;
  }

  private moveBy(x: number, y: number) {
    this.line = multiply([1, 0, 0, 1, x, y], this.line);
    this.nearest = this.farthest = 0;
  }

  private bytesPerGlyph(resources: Value, name: string): number {
    const font = this.file.get(resources, 'Font', name);
    const kind = this.file.get(font, 'Subtype');
    if (kind === 'Type0' && this.file.get(font, 'Encoding') === 'Identity-H') return 2;
    if (kind !== 'Type0' && kind !== 'Type3') return 1;
    throw new MalformedPdf('A font that may run downwards or have glyphs of any size');
  }

  private show(pieces: Value[], style: TextStyle): Box | undefined {
    const { fontSize, stretch, charSpacing, wordSpacing, rise } = style;
    const em = fontSize * stretch;
    if (fontSize < 0 || stretch < 0) throw new MalformedPdf('Text that runs backwards');
    let left = Infinity;
    let right = -Infinity;
    for (const piece of pieces) {
      if (Buffer.isBuffer(piece)) {
        const glyphs = piece.length / style.bytesPerGlyph;
        const tightest = Math.min(0, charSpacing) + Math.min(0, wordSpacing);
        const loosest = Math.max(0, charSpacing) + Math.max(0, wordSpacing);
        this.nearest += glyphs * tightest * stretch;
        this.farthest += glyphs * (em * GLYPH.width + loosest * stretch);
        left = Math.min(left, this.nearest - em * GLYPH.overhang);
        right = Math.max(right, this.farthest + em * GLYPH.overhang);
      } else {
        const kerning = ((this.file.number(piece) ?? 0) / 1000) * em;
        this.nearest -= kerning;
        this.farthest -= kerning;
      }
    }
    if (left > right) return undefined;
    const box: Box = [left, rise - fontSize * GLYPH.descent, right, rise + fontSize * GLYPH.ascent];
    return transform(box, this.line);
  }
}
