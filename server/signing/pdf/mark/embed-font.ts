import { randomBytes } from 'node:crypto';
import type { Font, Glyph } from 'fontkit';
import { rounded } from '../geometry';
import { compressed } from '../syntax/filters';
import type { Revision } from '../syntax/revision';
import { dict, textString, utf16be, type Ref } from '../syntax/values';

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

/** The glyphs of one font that a mark uses, embedded as PDF/A asks. */
export class FontSubset {
  private readonly subset: Subset;
  private readonly texts = new Map<number, string>();

  constructor(private readonly font: Font) {
    this.subset = font.createSubset() as Subset;
  }

  /** The string that shows this glyph. */
  use(glyph: Glyph): string {
    const code = this.subset.includeGlyph(glyph.id);
    // A glyph that shaping added stands for no character, but PDF/A wants one for each.
    this.texts.set(code, String.fromCodePoint(...glyph.codePoints) || '\u200b');
    return hexCode(code);
  }

  embed(revision: Revision): Ref {
    const { font, subset } = this;
    // Encoding adds the parts of composite glyphs, so the glyphs are counted after it.
    const program = subset.encode();
    const { glyphs } = subset;
    const present = Buffer.alloc(Math.ceil(glyphs.length / 8), 0xff);
    present.writeUInt8((0xff << (-glyphs.length & 7)) & 0xff, present.length - 1);

    const isCff = 'cff' in subset;
    const file = revision.add(
      compressed(program, isCff ? { Subtype: 'CIDFontType0C' } : { Length1: program.length }),
    );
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
      CIDSet: revision.add(compressed(present)),
      [isCff ? 'FontFile3' : 'FontFile2']: file,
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
      W: [0, glyphs.map((id) => scaled(font.getGlyph(id)?.advanceWidth ?? 0))],
      CIDToGIDMap: isCff ? undefined : 'Identity',
    });
    return revision.add(
      dict({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [revision.add(descendant)],
        ToUnicode: revision.add(compressed(unicodeMap(this.texts))),
      }),
    );
  }
}
