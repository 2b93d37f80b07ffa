import { readMail, type TestServer } from '../../testing';

async function latestCode(server: TestServer, email: string, subject: RegExp) {
  await server.runJobs('mail');
  const mail = await readMail(server.ctx.config.MAIL_DIR, email);
  return mail.findLast((sent) => subject.test(sent.subject)).text.match(/^[A-Z2-9]{10}$/m)[0];
}

/** The code that was sent to confirm an address. */
export const codeSentTo = (server: TestServer, email: string) =>
  latestCode(server, email, /^Confirm/);

export async function resetCodeFor(server: TestServer, email: string) {
  await server.anonymous.post('/auth/reset-request', { email });
  return latestCode(server, email, /reset code/);
}
