import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '../platform';
import { startTestServer } from '../testing';
import { freePorts } from '../testing/processes';
import { deliver } from './transport';

test('mail waits out a mail server’s outage and a restart, and arrives once', async () => {
  const [port] = await freePorts(1);
  const server = await startTestServer({
    env: {
      LOG_LEVEL: 'silent',
      MAIL_DIR: '',
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Council <desk@example.org>',
    },
  });
  onTestFinished(server.stop);
  const guest = await server.guest(await server.agency());
  const { id, trackingCode } = await guest.fileCase();
  const askForCode = (email = 'guest@example.org') =>
    guest.outcome('POST', `/cases/${id}/email-code`, { email });
  expect([await askForCode(), await askForCode('typo@example.org')]).toEqual(['204', '204']);
  await server.runJobs('mail');
  await server.restart();

  const recipients: string[] = [];
  const received: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      recipients.push(address);
      done(address === 'typo@example.org' ? new Error('5.1.1 No such user') : undefined);
    },
    async onData(stream, _session, done) {
      received.push(await text(stream));
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  for (let hour = 0; hour < 2; hour++) {
    server.clock.advance(HOUR);
    await server.runJobs('mail');
  }
  expect(received).toEqual([expect.stringContaining(trackingCode)]);
  expect(recipients.sort()).toEqual(['guest@example.org', 'typo@example.org']);

  await server.restart({ env: { SMTP_URL: '', MAIL_FROM: '' } });
  expect(await askForCode()).toBe('503 mail_unavailable');
});

test('one recipient gets ten codes an hour, whoever asks and however the address is written', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const agency = await server.agency();
  async function mailCode(email: string) {
    const guest = await server.guest(agency);
    return guest.outcome('POST', `/cases/${(await guest.fileCase()).id}/email-code`, { email });
  }
  const outcomes = [];
  for (let at = 0; at < 11; at++) outcomes.push(await mailCode(`Stranger+${at}@example.org`));
  expect(outcomes).toEqual([...Array(10).fill('204'), '429 rate_limited']);
  expect(await mailCode('other@example.org')).toBe('204');
  server.clock.advance(HOUR);
  expect(await mailCode('stranger@example.org')).toBe('204');
});

test.runIf(process.platform === 'linux')(
  'a password goes without TLS only to loopback',
  async () => {
    const [port] = await freePorts(1);
    const passwords = [];
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ password }, _session, done) => done(null, { user: passwords.push(password) }),
      onData: (stream, _session, done) => void stream.on('end', done).resume(),
    });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    onTestFinished(() => smtp.close());
    const send = (login: string) =>
      deliver({ SMTP_URL: `smtp://${login}:${port}`, MAIL_FROM: 'desk@example.org' }, 'id', {
        to: 'ana@example.org',
        subject: 'Code',
        text: 'ABC',
      });

    await send('desk:near@127.0.0.1');
    // Linux leads this address to the same listener, but by its name it is not loopback.
    await expect(send('desk:far@0.0.0.0')).rejects.toMatchObject({ code: 'ETLS' });
    expect(passwords).toEqual(['near']);
  },
);
