import { randomBytes } from 'node:crypto';
import { LIMITS, MB } from '@govproc/core/limits';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { errorsOf, read, workbook } from '../testing/files';
import { readCatalogFile } from '.';

const SHEET = 'xl/worksheets/sheet1.xml';
const small = () =>
  workbook({
    List: [
      ['Name', 'Fee'],
      ['Permit', 5],
    ],
  });

/** Its directory entry claims 250 MB, which is all that is read before the refusal. */
function unpackingHuge() {
  const bytes = Buffer.from(zipSync({ [SHEET]: randomBytes(MB / 4) }));
  bytes.writeUInt32LE(250 * MB, bytes.lastIndexOf(SHEET) - 22);
  return bytes;
}

async function withFarCell() {
  const parts = unzipSync(await small());
  const far = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  return zipSync({
    ...parts,
    [SHEET]: strToU8(strFromU8(parts[SHEET]).replace('</sheetData>', far)),
  });
}

test.each([
  ['an empty file', () => '', 'no procedures'],
  ['only a header', () => 'Name,Fee\n', 'no procedures'],
  ['too many bytes', () => Buffer.alloc(LIMITS.catalogMB * MB + 1), '50 MB'],
  ['too many rows', () => `Name\n${'a\n'.repeat(20_001)}`, '20000 procedures'],
  ['too many records', () => JSON.stringify(Array(20_001).fill({})), '20000 procedures'],
  ['too many columns', () => `Name${','.repeat(20_000)}\na`, 'columns'],
  ['deep JSON', () => '['.repeat(100_000), 'nested'],
  ['deep HTML', () => `Name,Description\na,${'<div>'.repeat(5000)}`, 'nested'],
  ['an enormous cell', () => `Name,Fee\na,${'9'.repeat(3 * MB)}`, 'characters'],
  ['a workbook that unpacks huge', unpackingHuge, 'unpacks to more than'],
  ['a workbook with one far cell', withFarCell, 'spans more than'],
  ['a cut workbook', async () => (await small()).subarray(0, 900), 'cannot be read as XLSX'],
  ['an XLS workbook', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'save it as plain XLSX'],
  ['a web page', () => '<!doctype html><title>Sign in</title>', 'not JSON, CSV or XLSX'],
])('refuses %s', async (_, content, message) => {
  expect(errorsOf(await read(await content()))[0].message).toContain(message);
});

test('a missing file is a problem like any other', async () => {
  expect(errorsOf(await readCatalogFile('missing.csv', { locale: 'en' }))[0].message).toContain(
    'missing.csv',
  );
});

test('any damage to a file gives procedures or an error, never a crash', async () => {
  const files = [
    await small(),
    Buffer.from('ID,Name,Fee,Steps,Updated\n1,Permit,"$1,200","[""Pay""]",1/2/25\n'),
    Buffer.from('[{"id":1,"name":"Permit","fee":{"amount":2},"fields":[{"key":"a"}]}]'),
  ];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), damage, async (original, changes) => {
      const bytes = Buffer.from(original);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      const file = await read(bytes);
      return file.procedures.length + errorsOf(file).length > 0;
    }),
    { seed: 1, numRuns: 200 },
  );
});
