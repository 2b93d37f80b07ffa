import { expect, test } from 'vitest';
import { errorsOf, read } from '../testing/files';

const readJson = (json, options) => read(JSON.stringify(json), options);

test('the API’s own shape is taken as it is', async () => {
  const item = {
    id: 'a',
    name: '1. Permit',
    mode: 'both',
    durationDays: 9,
    durationMinDays: 2,
    requirements: ['1. ID; photo'],
    requiredDocs: [{ key: 'd1', label: 'Deed' }],
  };
  const file = await readJson({
    items: [{ ...item, agencyId: 'x', version: 'y' }],
    synonyms: [['car', 'auto']],
  });
  expect(file).toMatchObject({ procedures: [item], synonyms: [['car', 'auto']], problems: [] });
});

test('another system’s keys and values are read like a spreadsheet’s', async () => {
  const item = {
    id: 7,
    titulo: 'Poda',
    description: '<p>Un &aacute;rbol</p>',
    categoria: { id: 3, nombre: 'Parques' },
    requisitos: [{ texto: 'Foto' }, { texto: 'Croquis' }],
    costo: 1.125,
    mode: 'En línea',
    durationDays: '5',
  };
  const file = await readJson({ data: { tramites: [item] } }, { locale: 'es' });
  expect(file.problems).toEqual([]);
  expect(file.procedures).toMatchObject([
    {
      id: '7',
      name: 'Poda',
      description: 'Un árbol',
      category: 'Parques',
      requirements: ['Foto', 'Croquis'],
      fee: { amount: 1.125 },
      mode: 'online',
      durationDays: 5,
    },
  ]);
});

test('mistakes are reported by record and key', async () => {
  const base = { name: 'Permit', mode: 'online' };
  const file = await readJson([
    { ...base, id: 'a', requiredDocs: [{ key: 'd', label: 'Deed', maxMB: 500 }] },
    { id: 'b', mode: 'online' },
    { ...base, id: 'c', durationDays: -1 },
  ]);
  expect(errorsOf(file)).toMatchObject([
    { row: 1, column: 'requiredDocs', message: expect.stringContaining('Document "d", maxMB') },
    { row: 2, column: 'name' },
    { row: 3, column: 'durationDays' },
  ]);
  expect(errorsOf(await read('[\n{"id": "a",}\n]'))[0].message).toContain('line 2');
});

test('null inside a field, a document, a fee or an office is a value left out', async () => {
  const item = (unset) => ({
    id: 'a',
    name: 'Permit',
    mode: 'online',
    fields: [{ key: 'goods', label: 'Goods', type: 'text', options: unset, pattern: unset }],
    requiredDocs: [{ key: 'd1', label: 'Deed', maxMB: unset }],
    fee: { amount: 5, currency: unset },
    offices: [{ name: 'Town hall', address: '1 Main Street', phone: unset }],
  });
  const file = await readJson([item(null)]);
  expect(file.problems).toEqual([]);
  expect(file.procedures).toEqual((await readJson([item(undefined)])).procedures);
});

test('a file pasted with its Markdown fence is refused for that', async () => {
  const { problems } = await read('```json\n[{"name": "Permit"}]\n```\n');
  expect(problems).toMatchObject([{ message: expect.stringContaining('Markdown code block') }]);
});

test.each([
  ['12.50', { amount: 12.5, currency: 'USD' }],
  [null, undefined],
])('a fee whose amount is %j', async (amount, fee) => {
  const file = await read(JSON.stringify([{ name: 'Permit', fee: { amount, currency: 'USD' } }]));
  expect(file.procedures[0].fee).toEqual(fee);
});

test('a misspelt demand stops the import, unless it is left out on purpose', async () => {
  const items = [{ id: 'a', name: 'Permit', mode: 'online', needsSignatur: true }];
  expect(errorsOf(await readJson(items))).toMatchObject([
    { column: 'needsSignatur', message: expect.stringContaining('"needsSignature" misspelt') },
  ]);
  expect(errorsOf(await readJson(items, { columns: { needsSignature: '' } }))).toEqual([]);
});
