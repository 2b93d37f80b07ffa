import { procedureSchema } from '@govproc/core/catalog';
import { expect, test } from 'vitest';
import { writeCatalog } from './files';
import { planImport, withdrawsMost } from './plan-import';
import { read } from './testing/files';

const published = [
  {
    id: 'p1',
    name: 'Permit',
    department: 'Roads',
    fee: { amount: 5 },
    needsSignature: true,
    fields: [{ key: 'plate', label: 'Plate', type: 'text' }],
  },
  { id: 'p2', name: 'Permit', department: 'Parks', fee: { amount: 7 } },
  { id: 'visa', name: 'Pass' },
].map((item) => procedureSchema.parse({ mode: 'online', ...item }));

const plan = async (content, options) => planImport(await read(content, options), published);

test('tells what is added, changed and withdrawn', async () => {
  expect(await plan('ID,Name,Fee\np2,Permit,\np1,Permit,5\np4,Card,1')).toMatchObject({
    added: [{ id: 'p4' }],
    changed: [{ id: 'p2', properties: ['fee'] }],
    withdrawn: [{ id: 'visa', name: 'Pass' }],
    unchanged: 1,
  });
});

test('leaves alone what the file has no column for', async () => {
  for (const content of [
    'ID,Name\np1,Renamed',
    'ID,Name,Form fields\np1,Renamed,',
    '[{"id":"p1","name":"Renamed"}]',
  ]) {
    expect((await plan(content)).items).toEqual([{ ...published[0], name: 'Renamed' }]);
  }
  const { changed } = await plan('ID,Name,Form fields\np1,Permit,None', { mode: 'both' });
  expect(changed[0].properties).toEqual(['mode', 'fields']);
});

test('a JSON export restores exactly what it holds', async () => {
  const items = [procedureSchema.parse({ id: 'p1', name: 'Permit', mode: 'online' })];
  expect((await plan(await writeCatalog({ items, synonyms: [] }, 'json', 'en'))).items).toEqual(
    items,
  );
});

test('rows without ids keep the ids of the procedures that they match', async () => {
  const { items, withdrawn } = await plan(
    'Name,Department\nVisa,\nPermit,Docks\nPERMIT,Parks\nPermit,Roads\nPass,',
  );
  expect(items.map(({ id }) => id)).toEqual([
    expect.stringMatching(/^visa-/),
    'permit-docks',
    'p2',
    'p1',
    'visa',
  ]);
  expect(withdrawn).toEqual([]);
});

test('withdrawing more than half is withdrawing most', async () => {
  expect(withdrawsMost(await plan('ID,Name\np1,Permit\np2,Permit'))).toBe(false);
  expect(withdrawsMost(await plan('ID,Name\np1,Permit\nx,X\ny,Y\nz,Z'))).toBe(true);
});

test('a published procedure keeps how it starts, and one that lacked a form opens with it', async () => {
  const first = await plan('ID,Name\nvisa,Pass\ncard,Card');
  expect(first.items.map(({ start }) => start)).toEqual([undefined, 'none']);
  const second = planImport(await read('ID,Name,Form fields\ncard,Card,Plate'), first.items);
  expect(second.changed[0].properties).toEqual(['fields', 'start']);
  expect(second.items[0].start).toBeUndefined();
});

test('a renamed row with no id is flagged, and a new one is not', async () => {
  const { procedures } = await read(
    'Name,Description\nDog licence,Tag a dog.\nTree removal permit,',
  );
  const file = await read(
    'Name,Description\nPet tag,Tag a dog.\nPermit to remove a tree,\nBus permit,',
  );
  expect(planImport(file, procedures).problems).toMatchObject([
    { message: expect.stringContaining('sign or book: 3') },
    {
      severity: 'warning',
      row: 2,
      message: expect.stringMatching(/rename of "Dog.*"dog-licence"/),
    },
    { row: 3, message: expect.stringContaining('"tree-removal-permit"') },
  ]);
});

test('a row that breaks a published rule is named', async () => {
  const before = await read('Name,Form fields,Notices\nA,Own [yes/no],Hello [if Own is No]');
  expect(
    planImport(await read('Name,Form fields\nA,Plate'), before.procedures).problems,
  ).toMatchObject([
    {
      severity: 'error',
      row: 2,
      message: expect.stringContaining('Notice 1, when: The rule names "own"'),
    },
  ]);
});
