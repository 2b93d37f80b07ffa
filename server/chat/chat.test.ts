import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { joinSocket, openSocket } from '../sockets/testing/open-socket';
import {
  SMALL_PDF,
  startTestServer,
  type TestAgency,
  type TestCitizen,
  type TestServer,
} from '../testing';

let server: TestServer;
let agency: TestAgency;
let citizen: TestCitizen;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
  citizen = await server.citizen(agency);
});
afterAll(() => server.stop());

async function openChat(caseId?: string) {
  const id = caseId ?? (await citizen.fileCase()).id;
  const line = await joinSocket(server.url, `/chat?caseId=${id}`, citizen);
  const path = `/office/cases/${id}/messages`;
  return {
    ...line,
    id,
    path,
    say(message: object) {
      line.send({ type: 'message.send', id: randomUUID(), ...message });
      return line.next('message.ack');
    },
    received: async () =>
      (await agency.get(`${path}?limit=200`)).items.map(({ text }) => text).reverse(),
  };
}

test('text and files go both ways, and each side is told', async () => {
  const chat = await openChat();
  const mine = await citizen.upload(SMALL_PDF, 'recibo de luz.pdf');
  const { message } = await chat.say({
    text: ' ¿Sirve <b>esto</b>? 🙂 ',
    attachmentKey: mine.fileKey,
  });
  expect(message).toMatchObject({
    sender: 'citizen',
    state: 'sent',
    text: '¿Sirve <b>esto</b>? 🙂',
    attachment: mine,
  });
  expect((await chat.next('message.new')).message).toEqual(message);
  expect(await agency.download(mine.fileKey)).toEqual(SMALL_PDF);
  expect((await agency.get('/office/events')).items.at(-1)).toMatchObject({
    type: 'message.received',
    caseId: chat.id,
    data: { messageId: message.id },
  });

  const theirs = await agency.upload();
  expect(await citizen.outcome('GET', `/files/${theirs.fileKey}`)).toBe('404 not_found');
  const reply = await agency.post(chat.path, { attachmentKey: theirs.fileKey });
  expect((await chat.next('message.new')).message).toEqual(reply);
  expect(await citizen.download(theirs.fileKey)).toEqual(SMALL_PDF);
  expect((await citizen.get('/notifications')).items[0]).toMatchObject({
    kind: 'message',
    caseId: chat.id,
  });
});

test('a queue sent again, even on two sockets at once, is stored once and in order', async () => {
  const first = await openChat();
  const second = await openChat(first.id);
  const queue = Array.from({ length: 25 }, (_, index) => ({
    type: 'message.send',
    id: randomUUID(),
    text: `Line ${index}`,
  }));
  for (const chat of [first, second]) queue.forEach(chat.send);
  for (const { id } of queue) {
    const ack = await first.next('message.ack');
    expect(ack.message.id).toBe(id);
    expect(await second.next('message.ack')).toEqual(ack);
    expect((await second.next('message.new')).message.id).toBe(id);
  }
  expect(await first.received()).toEqual(queue.map(({ text }) => text));

  const newest = await citizen.get(`/cases/${first.id}/messages`);
  await first.say({ text: 'Written between two pages' });
  const oldest = await citizen.get(`/cases/${first.id}/messages?cursor=${newest.nextCursor}`);
  expect([...newest.items, ...oldest.items].map(({ id }) => id).reverse()).toEqual(
    queue.map(({ id }) => id),
  );
  expect(oldest.nextCursor).toBeUndefined();
});

test('a refusal names its cause and leaves the socket usable', async () => {
  const chat = await openChat();
  const refusal = async (message: object) => (await chat.say(message)).error;
  const notMine = await (await server.guest(agency)).upload();
  expect((await refusal({ text: 'a'.repeat(4001) })).message).toMatch(/4000 characters/);
  expect((await refusal({ text: ' \n ' })).message).toMatch(/needs text/);
  expect((await refusal({ text: 'a\0b' })).code).toBe('invalid');
  expect((await refusal({ attachmentKey: notMine.fileKey })).code).toBe('file_missing');

  const longest = { id: randomUUID(), text: `${'ñ'.repeat(3999)}\ud83d` };
  const ack = await chat.say(longest);
  expect((await refusal({ ...longest, text: 'Other words' })).code).toBe('message_conflict');

  await citizen.post(`/cases/${chat.id}/cancel`);
  expect((await refusal({ text: 'Too late' })).code).toBe('chat_closed');
  expect(await chat.say(longest)).toEqual(ack);
  expect(await chat.received()).toEqual([ack.message.text]);
});

test('only the account that filed the case can join, under its agency', async () => {
  const { id } = await citizen.fileCase();
  const guest = await server.guest(agency);
  const guestCase = await guest.fileCase();
  const joining = async (caseId, who) =>
    (await openSocket(server.url, `/chat?caseId=${caseId}`, who)).closed;

  expect(await joining(id, await server.citizen(agency))).toBe('4404 not_found');
  expect(await joining(id, { ...citizen, agencyId: (await server.agency()).id })).toBe(
    '4404 not_found',
  );
  expect(await joining(id, { ...citizen, token: agency.key })).toBe('4401 unauthorized');
  expect(await joining(guestCase.id, guest)).toBe('4403 account_required');
  expect(
    await agency.outcome('POST', `/office/cases/${guestCase.id}/messages`, { text: 'Hello' }),
  ).toBe('409 no_account');
});

test('a burst of frames lets other requests in, and is refused past 1,000 a minute', async () => {
  server.clock.advance(60_000);
  const chat = await openChat();
  await chat.say({ text: 'First' });
  await server.ctx.db.updateTable('rate_limits').set({ count: 800 }).execute();
  for (let at = 0; at <= 200; at++)
    chat.send({ type: 'message.send', id: randomUUID(), text: 'a' });
  await chat.next('message.ack');
  expect((await chat.received()).length).toBeLessThan(200);
  for (let at = 1; at < 200; at++) await chat.next('message.ack');
  expect((await chat.next('message.ack')).error.code).toBe('rate_limited');
  server.clock.advance(60_000);
});
