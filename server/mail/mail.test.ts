import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing';
import { freePorts } from '../testing/processes';
import { HOUR } from '../platform';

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
