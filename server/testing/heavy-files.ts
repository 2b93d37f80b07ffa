import { deflateSync } from 'node:zlib';
import { seeded } from '../labs/testing/paper';

const stream = (entries: string, content: Buffer) =>
  Buffer.concat([
    Buffer.from(`<<${entries}/Length ${content.length}>>\nstream\n`),
    content,
    Buffer.from('\nendstream'),
  ]);

const deflated = (entries: string, content: string) =>
  stream(`${entries}/Filter/FlateDecode`, deflateSync(content));

/** One page whose content is object 4, with a cross-reference stream. Object 6 may lie in object 5. */
function onePage(content: string, catalogEntries = '', packed = 'null') {
  const bodies = [
    `<</Type/Catalog/Pages 2 0 R${catalogEntries}>>`,
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources<<>>/Contents 4 0 R>>',
    deflated('', content),
    deflated('/Type/ObjStm/N 1/First 4', `6 0 ${packed}`),
  ];
  let file = Buffer.from('%PDF-1.5\n');
  const table = Buffer.alloc(8 * 6);
  const list = (number: number, type: number, where: number) => {
    table.writeUInt8(type, number * 6);
    table.writeUInt32BE(where, number * 6 + 1);
  };
  const append = (number: number, body: string | Buffer) =>
    (file = Buffer.concat([
      file,
      Buffer.from(`${number} 0 obj\n`),
      Buffer.from(body),
      Buffer.from('\nendobj\n'),
    ]));

  bodies.forEach((body, at) => {
    list(at + 1, 1, file.length);
    append(at + 1, body);
  });
  const start = file.length;
  list(6, 2, 5);
  list(7, 1, start);
  append(7, stream('/Type/XRef/Size 8/W[1 4 1]/Root 1 0 R', table));
  return Buffer.concat([file, Buffer.from(`startxref\n${start}\n%%EOF\n`)]);
}

/** A few kilobytes that unpack to a form of `count` dictionaries. */
export const manyDictionaries = (count: number) =>
  onePage('', '/AcroForm 6 0 R', `<</SigFlags 3/Fields[${'<<>>'.repeat(count)}]>>`);

/** A page that is slow to draw. */
export function manyTriangles(count: number) {
  const random = seeded(1);
  const corner = () => `${Math.round(random() * 612)} ${Math.round(random() * 792)}`;
  const triangle = () => `${random().toFixed(1)} g ${corner()} m ${corner()} l ${corner()} l f\n`;
  return onePage(Array.from({ length: count }, triangle).join(''));
}
