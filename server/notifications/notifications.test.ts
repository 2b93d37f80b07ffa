import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { HOUR } from '../platform';
import { startTestServer, type TestAgency, type TestServer } from '../testing';

let server: TestServer;
let agency: TestAgency;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
});
afterAll(() => server.stop());

test('every change is in the inbox once, and neither it nor the e-mail tells what the case holds', async () => {
  const citizen = await server.citizen(agency);
  const { id, number, trackingCode } = await citizen.fileCase({
    answers: { reason: 'a private reason' },
  });
  await agency.move(id, 'action_required', { note: 'a private note' });
  expect(await agency.outcome('POST', `/office/cases/${id}/status`, { to: 'closed' })).toMatch(
    '409',
  );

  const inbox = await citizen.get('/notifications');
  expect(inbox.items).toMatchObject([
    { kind: 'status', status: 'action_required', caseId: id, caseNumber: number, readAt: null },
    { kind: 'status', status: 'submitted' },
  ]);
  const mail = await server.sentMail(citizen.email);
  expect(mail).toMatchObject([{ subject: `Your case ${number} needs action from you` }]);
  expect(JSON.stringify([inbox, mail])).not.toMatch(
    new RegExp(`private|Street permit|${trackingCode}`),
  );
});

test('the inbox is paged and marked read at one agency or at all', async () => {
  const other = await server.agency({ name: 'Harbour Office' });
  const citizen = await server.citizen(agency);
  const everywhere = server.anonymous.with({ authorization: `Bearer ${citizen.token}` });
  const away = await citizen
    .with({ 'x-agency-id': other.id })
    .post('/cases', { id: crypto.randomUUID(), procedureId: 'permit' });
  const filed = [await citizen.fileCase(), await citizen.fileCase(), await citizen.fileCase()];
  await other.move(away.id, 'in_review');
  for (const { id } of filed) await agency.move(id, 'in_review');

  const first = await citizen.get('/notifications?limit=2');
  const rest = await citizen.get(`/notifications?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ caseId }) => caseId)).toEqual(
    [...filed, ...filed].map(({ id }) => id).reverse(),
  );

  await citizen.post('/notifications/read', { ids: [first.items[0].id] });
  expect((await citizen.get('/notifications')).unread).toMatchObject([{ count: 2 }]);
  await citizen.post('/notifications/read');
  const all = await everywhere.get('/notifications');
  expect(all.items).toHaveLength(8);
  expect(all.unread).toEqual([{ agencyId: other.id, agencyName: 'Harbour Office', count: 1 }]);
});

test('e-mail is in the account’s language, and can be turned off', async () => {
  const citizen = await server.citizen(agency);
  await citizen.patch('/users/me', { language: 'es' });
  const { id, number } = await citizen.fileCase();
  await agency.move(id, 'in_review');
  await citizen.put('/notifications/settings', { email: false });
  await agency.move(id, 'approved');
  expect(await server.sentMail(citizen.email)).toMatchObject([
    { subject: `Su caso ${number} está en revisión` },
  ]);
  expect((await citizen.get('/notifications')).items[0].status).toBe('approved');
});

test('a guest who gave an address is e-mailed too', async () => {
  const guest = await server.guest(agency);
  const { id, number } = await guest.fileCase();
  await guest.post(`/cases/${id}/email-code`, { email: 'guest@example.org' });
  await agency.move(id, 'in_review');
  const subjects = (await server.sentMail('guest@example.org')).map(({ subject }) => subject);
  expect(subjects).toContain(`Your case ${number} is in review`);
});

test('status e-mail outlasts a mail server that is down, and a restart', async () => {
  const delivered = [];
  let refusals = 0;
  let down = true;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) =>
      done(down && ++refusals ? Object.assign(new Error('Down'), { responseCode: 421 }) : null),
    onData: (stream, _session, done) =>
      void text(stream).then((mail) => done(null, String(delivered.push(mail)))),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailing = await startTestServer({
    env: {
      MAIL_DIR: undefined,
      MAIL_FROM: 'cases@example.org',
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    },
  });
  onTestFinished(() => mailing.stop().then(() => smtp.close()));

  const office = await mailing.agency();
  const { id, number } = await (await mailing.citizen(office)).fileCase();
  await office.move(id, 'in_review');
  await mailing.runJobs('mail');
  expect(refusals).toBeGreaterThan(0);

  await mailing.restart();
  down = false;
  mailing.clock.advance(HOUR);
  await mailing.runJobs('mail');
  expect(delivered.filter((mail) => !mail.includes('Subject: Confirm'))).toEqual([
    expect.stringContaining(`Subject: Your case ${number} is in review`),
  ]);
});
