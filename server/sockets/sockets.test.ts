import { randomUUID } from 'node:crypto';
import { MB } from '@govproc/core/limits';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { broadcast } from '.';
import { startServer } from '../app';
import { DAY, MINUTE } from '../platform';
import { startTestServer, type TestAgency, type TestServer } from '../testing';
import { joinSocket, openSocket } from './testing/open-socket';

let server: TestServer;
let agency: TestAgency;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
});
afterAll(() => server.stop());

async function connected(url = server.url) {
  const citizen = await server.citizen(agency);
  const { id } = await citizen.fileCase();
  const push = await joinSocket(url, '/push', citizen);
  const chat = await joinSocket(url, `/chat?caseId=${id}`, citizen);
  return { citizen, id, push, chat };
}

test('a token counts in the first frame or a header, and never in the address', async () => {
  const citizen = await server.citizen(agency);
  const { id } = await citizen.fileCase();
  await joinSocket(server.url, `/chat?caseId=${id}`, null, { headers: citizen.headers });

  const inAddress = await openSocket(server.url, `/chat?caseId=${id}&token=${citizen.token}`, null);
  inAddress.send({ type: 'message.send', id: randomUUID(), text: 'Hello' });
  expect(await inAddress.closed).toBe('4401 unauthorized');
  expect(await (await openSocket(server.url, '/push', { token: 'made up' })).closed).toBe(
    '4401 unauthorized',
  );
  expect(await (await openSocket(server.url, '/push', await server.guest(agency))).closed).toBe(
    '4403 account_required',
  );
});

test('a client that stops reading is dropped before it fills the memory', async () => {
  const { citizen, push } = await connected();
  push.socket.pause();
  const frame = { type: 'changed', filler: ' '.repeat(MB) };
  for (let sent = 0; sent < 50; sent++) broadcast(server.ctx, `account:${citizen.user.id}`, frame);
  push.socket.resume();
  expect(await push.closed).toBe('1006');
});

test('a frame that is not understood, or is too large, closes the socket', async () => {
  const { push, chat } = await connected();
  push.socket.send('{');
  chat.socket.send('x'.repeat(100_000));
  expect([await push.closed, await chat.closed]).toEqual(['4422 invalid', '1009']);
});

test('signing out closes that session’s sockets and no others', async () => {
  const { citizen, id, push, chat } = await connected();
  const otherPhone = await joinSocket(
    server.url,
    '/push',
    await server.anonymous.post('/auth/sign-in', {
      email: citizen.email,
      password: citizen.password,
    }),
  );
  await citizen.post('/auth/sign-out');
  expect([await push.closed, await chat.closed]).toEqual([
    '4401 unauthorized',
    '4401 unauthorized',
  ]);
  await agency.move(id, 'in_review');
  expect(await otherPhone.next('changed')).toEqual({ type: 'changed' });
});

test('an expired token gets nothing more, and an idle socket is closed too', async () => {
  const { id, push, chat } = await connected();
  server.clock.advance((server.ctx.config.SESSION_DAYS + 1) * DAY);
  await agency.post(`/office/cases/${id}/messages`, { text: 'Private' });
  await expect(chat.next('message.new')).rejects.toThrow('4401 unauthorized');
  await server.runJobs('sockets');
  expect(await push.closed).toBe('4401 unauthorized');
});

test('sockets that never sign in, or stop answering, are dropped', async () => {
  const anonymous = await openSocket(server.url, '/push', null);
  const vanished = await joinSocket(server.url, '/push', await server.citizen(agency), {
    autoPong: false,
  });
  server.clock.advance(MINUTE);
  await server.runJobs('sockets');
  expect(await anonymous.closed).toBe('4401 unauthorized');
  await vanished.next('ping');
  await server.runJobs('sockets');
  expect(await vanished.closed).toBe('1006');
});

test('phones are made to reconnect when the bus may have lost news', async () => {
  const { push } = await connected();
  server.ctx.bus.deliver(['bus.resumed', {}]);
  expect(await push.closed).toBe('1012');
});

test.skipIf(!process.env.TEST_DATABASE_URL)(
  'news and sign-outs reach sockets on another server that shares the database',
  async () => {
    const second = await startServer({ ...server.ctx.config, PORT: 0 }, server.clock.now);
    onTestFinished(second.stop);
    const { citizen, id, push, chat } = await connected(second.url);
    await agency.post(`/office/cases/${id}/messages`, { text: 'From the first server' });
    expect((await chat.next('message.new')).message.text).toBe('From the first server');
    await push.next('changed');
    await citizen.post('/auth/sign-out');
    expect(await chat.closed).toBe('4401 unauthorized');
  },
);
