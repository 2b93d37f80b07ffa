import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { PERMIT, runCli, SMALL_PDF, startTestServer } from '../testing';

const server = await startTestServer();
afterAll(() => server.stop());

const save = (name, content) => writeFile(join(server.dataDir, name), content);
const catalog = (words, agency?) =>
  runCli(
    ['catalog', ...words.split(' ')],
    { GOVPROC_URL: server.url, AGENCY_KEY: agency?.key },
    server.dataDir,
  );

test('check prints procedures and problems, and fails on an error', async () => {
  await save('check.csv', 'Cosa;Costo\nPoda;7,75\n;3');
  const { status, stdout } = await catalog(
    'check check.csv --locale es --mode online --column name=Cosa --json',
  );
  expect(status).toBe(1);
  expect(JSON.parse(stdout)).toMatchObject({
    procedures: [{ id: 'poda', mode: 'online', fee: { amount: 7.75 } }],
    problems: [{ severity: 'error', row: 3, column: 'Cosa' }],
  });
});

test('a template can be searched, one line a query', async () => {
  await catalog('template plantilla.csv --locale es');
  const { stdout } = await catalog('search plantilla.csv --locale es --json -- mascota zzzz');
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { query: 'mascota', ids: ['P-001'], partial: false },
    { query: 'zzzz', ids: [], partial: true },
  ]);
});

test('errors, a dry run and a mass withdrawal all publish nothing', async () => {
  const agency = await server.agency();
  await save('broken.csv', 'ID,Name\npermit,Renamed\nb,');
  await save('other.csv', 'ID,Name\npass,Park pass');
  expect(await catalog('import broken.csv', agency)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('row 3, column "Name"'),
  });
  expect(await catalog('import other.csv', agency)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--withdraw-most'),
  });
  expect(await catalog('import other.csv --withdraw-most --dry-run', agency)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('1 withdrawn\n  permit: Street permit'),
  });
  expect((await agency.get('/office/procedures')).items).toMatchObject([PERMIT]);
});

test('an import keeps the forms, and its export imports back unchanged', async () => {
  const agency = await server.agency({ locale: 'es-AR' });
  const csv = 'ID,Nombre,Costo\npermit,Permiso,1.250\npase,Pase,Gratis';
  await save('tramites.csv', csv);
  expect((await catalog('import tramites.csv', agency)).stdout).toContain(
    'permit: Permiso (name, fee)',
  );
  expect((await agency.get('/office/procedures')).items).toMatchObject([
    { ...PERMIT, name: 'Permiso', fee: { amount: 1250 } },
    { id: 'pase', mode: 'in_person', fee: { amount: 0 } },
  ]);

  expect((await catalog('export tramites.csv', agency)).stderr).toContain('--overwrite');
  expect(await readFile(join(server.dataDir, 'tramites.csv'), 'utf8')).toBe(csv);
  await catalog('export out.xlsx', agency);
  const { stdout } = await catalog('import out.xlsx --json', agency);
  expect(JSON.parse(stdout)).toEqual({
    applied: true,
    added: [],
    changed: [],
    withdrawn: [],
    unchanged: 2,
    problems: [],
  });
});

test('blank forms travel with an export, to the same agency or another', async () => {
  const [agency, other] = [await server.agency(), await server.agency()];
  await save('Form A.pdf', SMALL_PDF);
  await save('forms.csv', 'ID,Name,Blank forms\npermit,Permit,Form A: Form A.pdf\nb,B,../../x.pdf');
  expect((await catalog('import forms.csv', agency)).stderr).toContain(
    'row 3, column "blankForms"',
  );
  await save('forms.csv', 'ID,Name,Blank forms\npermit,Permit,Form A: Form A.pdf');
  await catalog('import forms.csv', agency);

  await catalog('export moved.csv', agency);
  expect((await catalog('import moved.csv', agency)).stdout).toContain('1 unchanged');
  await catalog('import moved.csv', other);
  const [{ blankForms }] = (await other.get('/office/procedures')).items;
  expect((await other.get('/office/catalog')).files).toMatchObject([
    { fileKey: blankForms[0].fileKey, name: 'Form A.pdf' },
  ]);
});
