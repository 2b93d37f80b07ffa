import { buffer } from 'node:stream/consumers';
import { deflateSync } from 'node:zlib';
import PDFDocument from 'pdfkit';

export interface PdfRecipe {
  /** Page n is object `100 + 2n`, counting from 0, and its content is the next object. */
  pages?: { content?: string; entries?: string }[];
  /** Entries that the pages inherit. */
  inherited?: string;
  catalog?: string;
  /** Further objects, numbered from 10 to 49. */
  objects?: Record<number, string>;
  xref?: 'table' | 'stream' | 'hybrid';
}

export const text = (words: string, x = 72, y = 700, size = 14) =>
  `BT /F1 ${size} Tf ${x} ${y} Td (${words}) Tj ET\n`;

export const stream = (data: string, entries = '') =>
  `<<${entries} /Length ${data.length}>>\nstream\n${data}\nendstream`;

const CONTAINER = 50;
const XREF = 51;

function objectStream(members: [number, string][]) {
  let header = '';
  let body = '';
  for (const [number, object] of members) {
    header += `${number} ${body.length} `;
    body += `${object}\n`;
  }
  return stream(
    deflateSync(Buffer.from(header + body, 'latin1')).toString('latin1'),
    `/Type /ObjStm /N ${members.length} /First ${header.length} /Filter /FlateDecode`,
  );
}

/** Writes a PDF as plain text, so that no fixture depends on the code under test. */
export function makePdf(recipe: PdfRecipe = {}): Buffer {
  const { pages = [{}], inherited = '/MediaBox [0 0 612 792]', xref = 'table' } = recipe;
  const kids = pages.map((_, index) => `${100 + 2 * index} 0 R`).join(' ');
  const objects: Record<number, string> = {
    1: `<</Type /Catalog /Pages 2 0 R ${recipe.catalog ?? ''}>>`,
    2: `<</Type /Pages /Kids [${kids}] /Count ${pages.length} /Resources 3 0 R ${inherited}>>`,
    3: '<</Font <</F1 4 0 R>>>>',
    4: '<</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>',
    ...recipe.objects,
  };
  pages.forEach(({ content = text('I owe 100 dollars.'), entries = '' }, index) => {
    const number = 100 + 2 * index;
    objects[number] = `<</Type /Page /Parent 2 0 R /Contents ${number + 1} 0 R ${entries}>>`;
    objects[number + 1] = stream(content);
  });

  const all = Object.entries(objects).map(([key, object]): [number, string] => [+key, object]);
  const packed = xref === 'table' ? [] : all.filter(([, object]) => !object.endsWith('endstream'));
  const loose = all.filter((entry) => !packed.includes(entry));
  let file = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';
  const offsets = new Map<number, number>();
  const put = (number: number, object: string) => {
    offsets.set(number, file.length);
    file += `${number} 0 obj\n${object}\nendobj\n`;
  };
  for (const [number, object] of loose) put(number, object);

  const numbers = Array.from({ length: 100 + 2 * pages.length }, (_, number) => number);
  let trailer = `/Size ${numbers.length} /Root 1 0 R`;
  let start = file.length;
  if (xref !== 'table') {
    put(CONTAINER, objectStream(packed));
    offsets.set(XREF, (start = file.length));
    const rows = numbers.map((number) => {
      const index = packed.findIndex(([member]) => member === number);
      const row = Buffer.alloc(7);
      row.writeUInt8(index >= 0 ? 2 : Number(offsets.has(number)));
      row.writeUInt32BE(index >= 0 ? CONTAINER : (offsets.get(number) ?? 0), 1);
      row.writeUInt16BE(Math.max(index, 0), 5);
      return row.toString('latin1');
    });
    put(XREF, stream(rows.join(''), `/Type /XRef /W [1 4 2] ${trailer}`));
    trailer += ` /XRefStm ${start}`;
  }
  if (xref !== 'stream') {
    const lines = numbers.map((number) =>
      offsets.has(number)
        ? `${String(offsets.get(number)).padStart(10, '0')} 00000 n \n`
        : `0000000000 ${number ? '00000' : '65535'} f \n`,
    );
    start = file.length;
    file += `xref\n0 ${numbers.length}\n${lines.join('')}trailer\n<<${trailer}>>\n`;
  }
  return Buffer.from(`${file}startxref\n${start}\n%%EOF\n`, 'latin1');
}

type FormRecipe = PdfRecipe & { form?: string; content?: string; annotations?: string };

/** A one-page form. Each item gives the entries of a field, which is object `10 + n`. */
export function makeForm(
  fields: string[],
  { form = '', content, annotations = '', ...recipe }: FormRecipe = {},
) {
  const list = fields.map((_, index) => `${10 + index} 0 R`).join(' ');
  const widgets = fields.map((entries, index) => [
    10 + index,
    `<</Type /Annot /Subtype /Widget /P 100 0 R ${entries.startsWith('/T (') ? '' : `/T (field${index})`} ${entries}>>`,
  ]);
  return makePdf({
    ...recipe,
    pages: [{ content, entries: `/Annots [${list} ${annotations}]` }],
    catalog: `/AcroForm <</Fields [${list}] ${form}>> ${recipe.catalog ?? ''}`,
    objects: { ...Object.fromEntries(widgets), ...recipe.objects },
  });
}

export const replaced = (pdf: Uint8Array, from: string | RegExp, to: string) =>
  Buffer.from(Buffer.from(pdf).toString('latin1').replace(from, to), 'latin1');

/** The cipher follows from the version: RC4-40, RC4-128, AES-128 and AES-256. */
export const CIPHER_VERSIONS = ['1.3', '1.4', '1.7', '1.7ext3'] as const;

export function makeEncrypted(options: PDFKit.PDFDocumentOptions): Promise<Buffer> {
  const permissions = { annotating: true, fillingForms: true };
  const document = new PDFDocument({ ownerPassword: 'owner', permissions, ...options });
  document.text('I owe 100 dollars.', { link: 'https://example.org/' }).end();
  return buffer(document);
}
