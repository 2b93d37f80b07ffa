import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { CASE_STATUSES } from '@govproc/core/cases';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { erasePerson } from '../accounts';
import { SECOND } from '../platform';
import { startTestServer, type TestAgency, type TestGuest, type TestServer } from '../testing';
import { eraseCase } from '.';

let server: TestServer;
let agency: TestAgency;
let guest: TestGuest;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
  guest = await server.guest(agency);
});
afterAll(() => server.stop());

const tryMove = (id: string, to: string, more = {}) =>
  agency.outcome('POST', `/office/cases/${id}/status`, { to, ...more });

test('at each step of the flow, every move that it does not allow is a conflict', async () => {
  const { id } = await guest.fileCase();
  const steps = [
    ['action_required', 'in_review'],
    ['in_review', 'action_required'],
    ['approved', 'rejected', 'action_required'],
    ['closed'],
    [],
  ];
  for (const allowed of steps) {
    for (const to of CASE_STATUSES.filter((status) => !allowed.includes(status))) {
      expect(await tryMove(id, to), to).toBe('409 status_conflict');
    }
    if (allowed[0]) await agency.move(id, allowed[0], { note: `Now ${allowed[0]}` });
  }
  const { events } = await guest.get(`/cases/${id}`);
  expect(events.map(({ to }) => to).join()).toBe(
    'submitted,action_required,in_review,approved,closed',
  );
  expect(events[3]).toMatchObject({ from: 'in_review', note: 'Now approved' });
});

test('a request that is sent again does not replace itself', async () => {
  const { id } = await guest.fileCase();
  const ask = (note: string) =>
    agency.outcome('POST', `/office/cases/${id}/status`, { to: 'action_required', note });
  expect((await Promise.all([ask('Call us'), ask('Call us')])).sort()).toEqual([
    '200',
    '409 status_conflict',
  ]);
  expect(await ask('Write to us')).toBe('200');
  expect((await guest.get(`/cases/${id}`)).events).toHaveLength(3);
});

test('of two decisions sent at once, one wins', async () => {
  const { id } = await guest.fileCase();
  await agency.move(id, 'in_review');
  const outcomes = await Promise.all(
    ['approved', 'rejected', 'approved', 'rejected'].map((to) => tryMove(id, to)),
  );
  expect(outcomes.filter((outcome) => outcome === '200')).toHaveLength(1);
  expect((await guest.get(`/cases/${id}`)).events).toHaveLength(3);
});

test('a citizen cancels only a submitted case, and may say so twice', async () => {
  const [early, late] = [await guest.fileCase(), await guest.fileCase()];
  await agency.move(late.id, 'in_review');
  expect(await guest.outcome('POST', `/cases/${late.id}/cancel`)).toBe('409 status_conflict');
  const cancelled = await guest.post(`/cases/${early.id}/cancel`);
  expect(cancelled.status).toBe('cancelled');
  expect(await guest.post(`/cases/${early.id}/cancel`)).toEqual(cancelled);
});

test('an answer brings the requested documents, once, and leaves the move to the agency', async () => {
  const { id } = await guest.fileCase();
  const { fileKey } = await guest.upload();
  const answer = { id: randomUUID(), text: 'Attached', attachments: [{ docKey: 'plan', fileKey }] };
  const respond = (body: object) => guest.outcome('POST', `/cases/${id}/responses`, body);
  expect(await respond(answer)).toBe('409 status_conflict');

  const requestedDocs = [{ key: 'plan', label: 'Site plan' }];
  expect(await tryMove(id, 'in_review', { requestedDocs })).toBe('422 invalid');
  await agency.move(id, 'action_required', { requestedDocs });
  expect(await Promise.all([respond(answer), respond(answer)])).toEqual(['200', '200']);
  expect(await respond({ id: randomUUID() })).toBe('422 invalid');
  expect(await agency.get(`/office/cases/${id}`)).toMatchObject({
    status: 'action_required',
    request: { requestedDocs, answeredAt: expect.any(String) },
    events: [{}, {}, { kind: 'response', note: 'Attached' }],
    attachments: [{ fileKey, role: 'response', label: 'Site plan' }],
  });
  expect(await agency.outcome('GET', `/office/files/${fileKey}`)).toBe('200');
  expect((await agency.move(id, 'in_review')).request).toBeNull();
  expect(await respond(answer)).toBe('200');
});

test('an agency issues only its own uploads, and only that case’s citizen gets them', async () => {
  const { id } = await guest.fileCase();
  await agency.move(id, 'in_review');
  const neighbour = await server.guest(agency);
  const foreign = [await neighbour.upload(), await (await server.agency()).upload()];
  for (const { fileKey } of foreign)
    expect(await tryMove(id, 'approved', { resultFileKeys: [fileKey] })).toBe('422 file_missing');

  const { fileKey } = await agency.upload('Permit granted', 'permit.txt');
  expect(await guest.outcome('GET', `/files/${fileKey}`)).toBe('404 not_found');
  await agency.move(id, 'approved', { resultFileKeys: [fileKey] });
  expect(String(await guest.download(fileKey))).toBe('Permit granted');
  expect(await neighbour.outcome('GET', `/files/${fileKey}`)).toBe('404 not_found');
});

test('lists page through every case once, the latest update first', async () => {
  const own = await server.agency();
  const filer = await server.guest(own);
  const filed = await Promise.all(Array.from({ length: 45 }, () => filer.fileCase()));
  server.clock.advance(SECOND);
  await own.move(filed[7].id, 'in_review');
  for (const [client, path] of [
    [filer, '/cases'],
    [own, '/office/cases'],
  ] as const) {
    const pages = [await client.get(path)];
    while (pages.at(-1).nextCursor)
      pages.push(await client.get(`${path}?cursor=${pages.at(-1).nextCursor}`));
    const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
    expect([pages.length, ids[0]]).toEqual([3, filed[7].id]);
    expect(ids.sort()).toEqual(filed.map(({ id }) => id).sort());
    expect(await client.outcome('GET', `${path}?cursor=nonsense`)).toBe('422 invalid');
  }
  for (const filter of ['status=in_review', `number=${filed[7].number}`]) {
    expect((await own.get(`/office/cases?${filter}`)).items).toMatchObject([{ id: filed[7].id }]);
  }
});

test('a guest e-mails themselves the code, three times an hour at most', async () => {
  const { id, trackingCode } = await guest.fileCase();
  const email = 'guest@example.org';
  const ask = () => guest.outcome('POST', `/cases/${id}/email-code`, { email });
  expect([await ask(), await ask(), await ask(), await ask()]).toEqual([
    '204',
    '204',
    '204',
    '429 rate_limited',
  ]);
  expect((await server.sentMail(email)).map(({ text }) => text.includes(trackingCode))).toEqual([
    true,
    true,
    true,
  ]);
  expect((await agency.get(`/office/cases/${id}`)).guestEmail).toBe(email);
});

test('erasing takes rows and bytes; a case that the agency keeps still names its applicant', async () => {
  const citizen = await server.citizen(agency);
  async function withFile(draft: boolean) {
    const { fileKey } = await citizen.upload();
    return {
      fileKey,
      ...(await citizen.fileCase({ draft, attachments: [{ docKey: 'proof', fileKey }] })),
    };
  }
  const [erased, kept, draft, loose] = [
    await withFile(false),
    await withFile(false),
    await withFile(true),
    await citizen.upload(),
  ];
  await eraseCase(server.ctx, erased.id);
  await erasePerson(server.ctx, citizen.user.id);

  for (const { fileKey } of [erased, draft, loose])
    await expect(server.ctx.store.open(fileKey)).rejects.toThrow('not found');
  const left = server.ctx.db
    .selectFrom('cases')
    .select('id')
    .where('personId', '=', citizen.user.id);
  expect(await left.execute()).toEqual([{ id: kept.id }]);
  expect(await agency.get(`/office/cases/${kept.id}`)).toMatchObject({
    userId: null,
    applicant: { fullName: citizen.user.fullName },
  });
  expect(await agency.outcome('GET', `/office/files/${kept.fileKey}`)).toBe('200');
  expect(await citizen.outcome('GET', '/cases')).toBe('401 unauthorized');
});

test('no trace of an erased answer stays in the data folder', async () => {
  const reason = randomUUID();
  await eraseCase(server.ctx, (await guest.fileCase({ answers: { reason } })).id);
  await server.runJobs();
  // In another process, since closing a database file here would drop SQLite's locks on it.
  expect(spawnSync('grep', ['-r', reason, server.dataDir]).status).toBe(1);
});
