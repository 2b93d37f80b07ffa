import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { readSheets } from '../platform/spreadsheets';
import { PERMIT } from '../testing';
import * as officeCommands from './office';
import { commandsOf, folder, server, setUpDesk } from './testing/desk';

setUpDesk();

test('a clerk reads, corrects and exports answers, which stay the citizen’s text', async () => {
  const fields = [
    { key: 'why', label: 'Why', type: 'text', multiline: true, section: 'Reasons' },
    { key: 'size', label: 'Size', type: 'number', section: 'Stall' },
    { key: 'name', label: 'Name', type: 'text', group: 'helpers', section: 'Stall' },
  ];
  const procedure = { ...PERMIT, fields, groups: [{ key: 'helpers', label: 'Helper' }] };
  const agency = await server.agency({ procedures: [procedure] });
  const office = commandsOf(officeCommands, agency.key);
  const citizen = await server.citizen(agency);
  const answers = { why: '=1+1\nsecond line', size: 2.5, helpers: [{ name: '007' }] };
  const { id, number } = await citizen.fileCase({ answers });
  const pdf = join(folder, 'permit.pdf');
  await expect(office('request', number, '--sign', pdf, '--sign', pdf)).rejects.toThrow(
    'only once',
  );
  await office('request', number, '--correct', 'size', '--correct', 'helpers.0.name');
  expect(await office('cases', '--applicant', 'nunez')).toMatch(
    /citizen \(response\).*Ana María Núñez/,
  );
  await citizen.post(`/cases/${id}/responses`, { id: randomUUID(), answers: { size: 3.5 } });
  expect(await office('cases', '--answered')).toContain('agency (answered)');
  expect(await office('case', number)).toMatch(
    /\nReasons\n.*Why +=1\+1\n +second line\n\nStall\n.*Stall: Helper 1\n.*To correct: Size.*To correct: Helper.*Size: 2.5 → 3.5/s,
  );

  await agency.publish([
    { ...procedure, fields: fields.with(1, { ...fields[1], label: 'Width' }) },
  ]);
  await citizen.fileCase({ answers: { size: 4 } });
  const exported = async (name) => {
    await office('export', 'permit', '--to', join(folder, name));
    return readFile(join(folder, name));
  };
  const [{ grid }] = await readSheets(await exported('cases.XLSX'), () => 1);
  expect(grid.map((row) => [row[0], ...row.slice(12)].filter((cell) => cell !== ''))).toEqual([
    ['Number', 'Why', 'Size', 'Width', 'Helper 1: Name'],
    [number, answers.why, 3.5, '007'],
    ['2031-000002', 4],
  ]);
  expect(String(await exported('cases.csv'))).toContain(`"'=1+1\nsecond line",3.5`);
});

test('a date rule counts from the agency’s day, not from UTC’s', async () => {
  const fields = [
    { key: 'start', label: 'Start', type: 'date' },
    { key: 'late', label: 'Why so late', type: 'text', when: { field: 'start', below: 'today' } },
  ];
  const agency = await server.agency({ procedures: [{ ...PERMIT, fields }] });
  const office = commandsOf(officeCommands, agency.key);
  const { id } = await (
    await server.citizen(agency)
  ).fileCase({ answers: { start: '2031-01-14' } });
  const eveningInNewYork = { createdAt: '2031-01-15T02:00:00.000Z' };
  await server.ctx.db.updateTable('cases').set(eveningInNewYork).where('id', '=', id).execute();

  expect(await office('case', id, '--json')).toMatchObject({ filedOn: '2031-01-14' });
  expect(await office('case', id)).not.toContain('Why so late');
  const file = join(folder, 'evening.csv');
  await writeFile(file, 'Why so late');
  await expect(office('export', 'permit', '--to', file)).rejects.toThrow('add --overwrite');
  await office('export', 'permit', '--to', file, '--overwrite');
  expect(await readFile(file, 'utf8')).not.toContain('Why so late');
});

test('an export has a case that moves meanwhile, and no two columns alike', async () => {
  const fields = ['mine', 'theirs'].map((key) => ({ key, label: 'Name', type: 'text' }));
  const agency = await server.agency({ procedures: [{ ...PERMIT, fields }] });
  const { id } = await (await server.citizen(agency)).fileCase();
  const { db } = server.ctx;
  const row = await db.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst();
  const older = Array.from({ length: 200 }, (_, at) => ({
    ...row,
    id: randomUUID(),
    number: `2030-${at}`,
    trackingCode: null,
    updatedAt: new Date(Date.UTC(2030, 0, 1, at)).toISOString(),
  }));
  await db.insertInto('cases').values(older).execute();
  const send = fetch;
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
    const firstPage = await send(...request);
    await agency.move(older[0].id, 'in_review');
    return firstPage;
  });
  const file = join(folder, 'busy.csv');
  await commandsOf(officeCommands, agency.key)('export', 'permit', '--to', file);
  spy.mockRestore();

  const csv = await readFile(file, 'utf8');
  expect(csv.trim().split('\n')).toHaveLength(202);
  expect(csv).toContain('Name [mine],Name [theirs]');
  expect(csv).toMatch(/^2030-0,.*,in_review,/m);
});
