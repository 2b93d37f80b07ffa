import { randomBytes } from 'node:crypto';
import type { Font, Glyph } from 'fontkit';
import { mainFont } from '../../../platform/pdf/fonts';
import { rounded } from '../geometry';
import { compressed } from '../syntax/filters';
import type { Revision } from '../syntax/revision';
import { dict, textString, utf16be, type Ref, type Stream } from '../syntax/values';

/** fontkit's published types leave out the list of a subset's glyphs. */
type Subset = ReturnType<Font['createSubset']> & { glyphs: number[] };

const hexCode = (code: number) => `<${code.toString(16).padStart(4, '0')}>`;

function unicodeMap(texts: Map<number, string>): string {
  const mappings = Array.from(
    texts,
    ([code, text]) => `1 beginbfchar ${hexCode(code)} <${utf16be(text).toString('hex')}> endbfchar`,
  );
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...mappings,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Nearly every mark and form needs only these, so one subset of them is made once for all. */
export const USUAL_CHARACTERS =
  " #$%&'()+,-./:;?@_·0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyzÁÉÍÑÓÚáéíñóúü";

const usualSubsets = new WeakMap<Font, FontSubset>();

/** A subset of the font that has these glyphs. */
export function subsetWith(font: Font, glyphs: Glyph[]): FontSubset {
  if (font !== mainFont('regular') && font !== mainFont('bold'))
    return new FontSubset(font, glyphs);
  const usual =
    usualSubsets.get(font) ?? new FontSubset(font, font.glyphsForString(USUAL_CHARACTERS));
  usualSubsets.set(font, usual);
  return glyphs.every(({ id }) => usual.codes.has(id)) ? usual : new FontSubset(font, glyphs);
}

/** Some glyphs of one font, to be embedded as PDF/A asks. */
class FontSubset {
  /** By glyph, the PDF string that shows it. */
  readonly codes = new Map<number, string>();
  private readonly advances: number[];
  private readonly isCff: boolean;
  private readonly streams: Record<'program' | 'present' | 'unicode', Stream>;

  constructor(
    private readonly font: Font,
    glyphs: Glyph[],
  ) {
    const subset = font.createSubset() as Subset;
    const texts = new Map<number, string>();
    for (const { id, codePoints } of glyphs) {
      const code = subset.includeGlyph(id);
      this.codes.set(id, hexCode(code));
      // A glyph that shaping added stands for no character, but PDF/A wants one for each.
      texts.set(code, String.fromCodePoint(...codePoints) || '\u200b');
    }
    // Encoding adds the parts of composite glyphs, so the glyphs are counted after it.
    const program = subset.encode();
    const count = subset.glyphs.length;
    const present = Buffer.alloc(Math.ceil(count / 8), 0xff);
    present.writeUInt8((0xff << (-count & 7)) & 0xff, present.length - 1);
    this.advances = subset.glyphs.map((id) => font.getGlyph(id)?.advanceWidth ?? 0);
    this.isCff = 'cff' in subset;
    const about = this.isCff ? { Subtype: 'CIDFontType0C' } : { Length1: program.length };
    this.streams = {
      program: compressed(program, about),
      present: compressed(present),
      unicode: compressed(unicodeMap(texts)),
    };
  }

  embed(revision: Revision): Ref {
    const { font, isCff, streams } = this;
    const tag = String.fromCharCode(...randomBytes(6).map((byte) => 65 + (byte % 26)));
    const name = `${tag}+${font.postscriptName?.replace(/[^\w-]/g, '')}`;
    const scaled = (length: number) => rounded((length * 1000) / font.unitsPerEm);
    const { minX, minY, maxX, maxY } = font.bbox;
    const descriptor = dict({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: 4,
      FontBBox: [minX, minY, maxX, maxY].map(scaled),
      ItalicAngle: 0,
      Ascent: scaled(font.ascent),
      Descent: scaled(font.descent),
      CapHeight: scaled(font.capHeight || font.ascent),
      StemV: 0,
      CIDSet: revision.add(streams.present),
      [isCff ? 'FontFile3' : 'FontFile2']: revision.add(streams.program),
    });
    const descendant = dict({
      Type: 'Font',
      Subtype: isCff ? 'CIDFontType0' : 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: dict({
        Registry: textString('Adobe'),
        Ordering: textString('Identity'),
        Supplement: 0,
      }),
      FontDescriptor: revision.add(descriptor),
      W: [0, this.advances.map(scaled)],
      CIDToGIDMap: isCff ? undefined : 'Identity',
    });
    return revision.add(
      dict({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [revision.add(descendant)],
        ToUnicode: revision.add(streams.unicode),
      }),
    );
  }
}
