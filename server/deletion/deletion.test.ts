import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { holdAccount, lockUser } from '../accounts';
import { codeSentTo } from '../accounts/testing/codes';
import { publishSlot } from '../appointments/testing/slots';
import { lockCase } from '../cases';
import { confirmAtDesk } from '../identity/testing/desk';
import { DAY } from '../platform';
import {
  asCitizen,
  fileForm,
  SMALL_PDF,
  startTestServer,
  type TestAgency,
  type TestCitizen,
  type TestServer,
} from '../testing';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const ask = (citizen: TestCitizen) =>
  citizen.post('/users/deletion', { password: citizen.password });
const lookUp = (receipt: string) => server.anonymous.post('/deletions/lookup', { receipt });
const at = (agency: TestAgency, { token }: TestCitizen) => asCitizen(server.url, agency.id, token);

/** Sends a request's headers at once, and its body when the result is called. */
async function sendLater({ headers }: TestCitizen, path: string, content: Response) {
  const body = Buffer.from(await content.arrayBuffer());
  const sending = request(`${server.url}/api${path}`, {
    method: 'POST',
    headers: { ...headers, ...Object.fromEntries(content.headers), expect: '100-continue' },
  });
  const replied = once(sending, 'response');
  await once(sending, 'continue');
  return async () => (sending.end(body), (await replied)[0].resume().statusCode);
}

async function answer(agency: TestAgency, body: object = { outcome: 'erased' }) {
  const { id } = (await agency.get('/office/deletions')).items.at(-1);
  return agency.outcome('POST', `/office/deletions/${id}/answer`, body);
}

/** Which of these words are in any row of any table, or in a stored file's name. */
async function stillStored(words: string[]) {
  const { db, dialect } = server.ctx;
  const tables =
    dialect === 'sqlite'
      ? sql`select name from sqlite_master where type = 'table'`
      : sql`select tablename as name from pg_tables where schemaname = current_schema()`;
  const stored = [await readdir(server.dataDir, { recursive: true })];
  for (const { name } of (await tables.execute(db)).rows)
    stored.push(await db.selectFrom(name).selectAll().execute());
  return words.filter((word) => JSON.stringify(stored).includes(word));
}

test('a request needs the password, marks the user and reaches only agencies with their data', async () => {
  const [town, stranger] = [await server.agency(), await server.agency()];
  const citizen = await server.citizen(town);
  const { number } = await citizen.fileCase();
  await at(stranger, citizen).fileCase({ draft: true });
  expect(await citizen.outcome('POST', '/users/deletion', { password: 'wrong' })).toBe(
    '403 wrong_password',
  );

  const deletion = await ask(citizen);
  expect(await ask(citizen)).toEqual(deletion);
  expect((await citizen.get('/users/me')).deletionRequestedAt).toBe(deletion.deletionRequestedAt);
  expect(deletion.agencies).toMatchObject([{ agencyId: town.id, outcome: 'pending' }]);
  expect((await town.get('/office/events')).items.map(({ type }) => type)).toEqual([
    'case.submitted',
    'deletion.requested',
  ]);
  expect((await town.get('/office/deletions')).items).toMatchObject([
    { applicant: { email: citizen.email }, cases: [{ number }] },
  ]);
  expect((await stranger.get('/office/events')).items).toEqual([]);
});

test('health data goes at once, and every other row and file with the last answer', async () => {
  const town = await server.agency();
  const citizen = await server.citizen(town, { fullName: 'Zenobia Quill', nationalId: 'ZQ-4471' });
  const [filedFile, scan, sent, issued] = [
    await citizen.upload(),
    await citizen.upload(),
    await town.upload(),
    await town.upload(),
  ].map(({ fileKey }) => fileKey);
  const { id } = await citizen.fileCase({
    answers: { reason: 'her reason' },
    attachments: [{ docKey: 'proof', fileKey: filedFile }],
  });
  await confirmAtDesk(town, citizen);
  const draft = await citizen.fileCase({ draft: true });
  await citizen.put('/notifications/settings', { email: true });
  await citizen.post('/appointments', { caseId: id, slotId: (await publishSlot(town)).id });
  await town.post(`/office/cases/${id}/messages`, { text: 'a word to her', attachmentKey: sent });
  await town.move(id, 'in_review');
  const { attachments } = await town.move(id, 'approved', {
    note: 'a note on her',
    resultFileKeys: [issued],
  });
  await citizen.post('/studies', {
    id: randomUUID(),
    date: '2020-05-04',
    lab: 'Her laboratory',
    fileKeys: [scan],
    values: [{ name: 'Ferritin', value: 41, unit: 'ng/mL' }],
  });

  const health = ['Her laboratory', 'Ferritin', scan];
  const rest = [
    citizen.user.id,
    citizen.email,
    'Zenobia',
    'ZQ-4471',
    id,
    draft.id,
    'her reason',
    'a word to her',
    'a note on her',
    sent,
    ...attachments.map(({ fileKey }) => fileKey),
  ];
  expect(await stillStored(health)).toEqual(health);
  await ask(citizen);
  expect(await stillStored([...health, ...rest])).toEqual(rest);

  expect(await answer(town)).toBe('200');
  await server.runJobs('mail');
  expect(await stillStored([...rest, issued])).toEqual([]);
  expect((await town.get('/office/slots')).items).toMatchObject([{ booked: 0 }]);
  expect(await citizen.outcome('GET', '/users/me')).toBe('401 unauthorized');
});

test('an agency may keep its cases if it says why, and the person can read that afterwards', async () => {
  const [town, tax] = [await server.agency(), await server.agency({ name: 'Tax Office' })];
  const citizen = await server.citizen(town);
  await citizen.post('/users/me/email-confirmation', {
    code: await codeSentTo(server, citizen.email),
  });
  await citizen.fileCase();
  const { fileKey } = await at(tax, citizen).upload();
  const kept = await at(tax, citizen).fileCase({ attachments: [{ docKey: 'proof', fileKey }] });
  await at(tax, citizen).post('/appointments', {
    caseId: kept.id,
    slotId: (await publishSlot(tax)).id,
  });
  const { receipt } = await ask(citizen);
  const askIfGone = () =>
    server.anonymous.send('POST', '/deletions/account', { userId: citizen.user.id });

  await answer(town);
  expect((await askIfGone()).status).toBe(404);
  expect((await citizen.get('/notifications')).items).toMatchObject([
    { kind: 'deletion_answered' },
  ]);
  expect(await citizen.get('/users/deletion')).toMatchObject({
    accountErasedAt: null,
    agencies: [{ outcome: 'erased' }, { outcome: 'pending' }],
  });

  const keeping = { outcome: 'kept', reason: 'Tax records are kept for five years.' };
  expect(await answer(tax, { outcome: 'kept', reason: ' ' })).toBe('422 invalid');
  expect([await answer(tax, keeping), await answer(tax, keeping), await answer(tax)]).toEqual([
    '200',
    '200',
    '409 already_answered',
  ]);
  expect(await lookUp(receipt)).toMatchObject({
    accountErasedAt: expect.any(String),
    agencies: [{ outcome: 'erased' }, keeping],
  });
  expect((await server.sentMail(citizen.email)).at(-1).text).toContain(
    `Tax Office kept your data. ${keeping.reason}`,
  );
  expect(await tax.move(kept.id, 'in_review')).toMatchObject({
    applicant: { email: citizen.email },
  });
  expect((await askIfGone()).body).toEqual({ accountErasedAt: expect.any(String) });
  expect((await tax.get('/office/slots')).items).toMatchObject([{ booked: 0 }]);
  expect(await tax.download(fileKey)).toEqual(SMALL_PDF);
});

test('an agency’s reason is not mailed to an address that may be a stranger’s', async () => {
  const town = await server.agency();
  const citizen = await server.citizen(town);
  await citizen.fileCase();
  await ask(citizen);
  await answer(town, { outcome: 'kept', reason: 'Ms Núñez owes a fine.' });
  expect((await server.sentMail(citizen.email)).at(-1).text).toMatch(/kept your data\.\s*$/);
});

test('the account goes when agencies answer at the same moment', async () => {
  const agencies = await Promise.all([1, 2, 3, 4].map(() => server.agency()));
  const citizen = await server.citizen(agencies[0]);
  for (const agency of agencies) await at(agency, citizen).fileCase();
  await ask(citizen);
  expect(await Promise.all(agencies.map((agency) => answer(agency)))).toEqual(Array(4).fill('200'));
  expect(await stillStored([citizen.user.id])).toEqual([]);
});

test('nothing is filed while a request waits, and withdrawing it saves what is not yet erased', async () => {
  const [town, tax] = [await server.agency(), await server.agency()];
  const citizen = await server.citizen(town);
  await citizen.fileCase();
  const spared = await at(tax, citizen).fileCase();
  await ask(citizen);
  await answer(town);
  await expect(at(tax, citizen).fileCase()).rejects.toThrow(/409.*deletion_pending/);

  expect((await citizen.delete('/users/deletion')).deletionRequestedAt).toBeNull();
  expect(await answer(tax)).toBe('409 already_answered');
  expect((await tax.get('/office/events')).items.at(-1).type).toBe('deletion.withdrawn');
  const later = await at(tax, citizen).fileCase();
  expect((await at(tax, citizen).get('/cases')).items).toHaveLength(2);

  await ask(citizen);
  await answer(tax);
  expect(await stillStored([spared.id, later.id, citizen.user.id])).toEqual([]);
});

test('a submission or an upload in flight does not outlive the account', async () => {
  const town = await server.agency();
  const citizen = await server.citizen(town);
  const id = randomUUID();
  const upload = new Response(fileForm(SMALL_PDF, 'her-results.pdf'));
  const inFlight = await Promise.all([
    sendLater(citizen, '/cases', Response.json({ id, procedureId: 'permit' })),
    sendLater(citizen, '/files', upload),
  ]);
  await citizen.get('/users/me');
  await ask(citizen);
  expect(await Promise.all(inFlight.map((finish) => finish()))).toEqual([401, 401]);
  expect(await stillStored([id, 'her-results', citizen.user.id])).toEqual([]);
});

/** Starts a request in the middle of a transaction, and gives it time to get as far as it can. */
async function overlap(begin, request, end) {
  let reply;
  await server.ctx.transaction(async (tx) => {
    await begin(tx);
    reply = request();
    await setTimeout(300);
    await end(tx);
  });
  return reply;
}

test('the last answer waits for a draft that is being saved, and erases it too', async () => {
  const town = await server.agency();
  const citizen = await server.citizen(town);
  await citizen.fileCase();
  const { id } = await citizen.fileCase({ draft: true });
  await ask(citizen);
  const draft = { ...(await lockCase(server.ctx, id)), id: 'a late draft', number: 'late' };
  const outcome = await overlap(
    (tx) => holdAccount(tx, citizen.user.id),
    () => answer(town),
    (tx) => tx.db.insertInto('cases').values(draft).execute(),
  );
  expect([outcome, await stillStored([draft.id, citizen.user.id])]).toEqual(['200', []]);
});

test('submitting a draft does not deadlock with a change to its account', async () => {
  const citizen = await server.citizen(await server.agency());
  const { id } = await citizen.fileCase({ draft: true });
  const filed = await overlap(
    (tx) => lockUser(tx, citizen.user.id),
    () => citizen.fileCase({ id }),
    (tx) => lockCase(tx, id),
  );
  expect(filed.status).toBe('submitted');
});

test('a guest asks for one case, and reads the answer by its receipt or by e-mail', async () => {
  const town = await server.agency();
  const guest = await server.guest(town);
  const [erased, kept] = [await guest.fileCase(), await guest.fileCase()];
  await guest.post(`/cases/${erased.id}/email-code`, { email: 'a-guest@example.org' });
  const askFor = ({ id }) => guest.post(`/cases/${id}/deletion`);
  const [{ receipt }, again] = await Promise.all([askFor(erased), askFor(erased)]);
  expect(again.receipt).toBe(receipt);
  expect((await town.get('/office/deletions')).items).toMatchObject([
    { applicant: null, cases: [{ number: erased.number }] },
  ]);

  server.clock.advance(400 * DAY);
  await server.runJobs();
  await answer(town);
  expect((await lookUp(receipt)).agencies).toMatchObject([{ outcome: 'erased' }]);
  expect((await server.sentMail('a-guest@example.org')).at(-1).text).toContain('erased your data');
  expect(await stillStored([erased.id, 'a-guest@', kept.id])).toEqual([kept.id]);

  await askFor(kept);
  await answer(town, { outcome: 'kept', reason: 'It is under appeal.' });
  expect((await askFor(kept)).agencies).toMatchObject([{ reason: 'It is under appeal.' }]);
});

test('an account that no agency knows goes at once, and its receipt after a year', async () => {
  const citizen = await server.citizen(await server.agency());
  const { receipt, ...deletion } = await ask(citizen);
  expect(deletion).toMatchObject({ accountErasedAt: expect.any(String), agencies: [] });
  expect(await stillStored([citizen.user.id, receipt])).toEqual([receipt]);
  server.clock.advance(366 * DAY);
  await server.runJobs('deletion-receipts');
  await expect(lookUp(receipt)).rejects.toThrow('404');
});
