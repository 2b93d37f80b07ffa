import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND, type Config } from '../platform';
import { LOOPBACK } from '../platform/http/exposure';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Left optional, STARTTLS can be stripped by anyone on the way, who then reads the password. */
function guardPassword(address = '') {
  const url = new URL(address);
  if (url.password && !LOOPBACK.test(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return url.href;
}

/** `id` stays the same across retries, so that a mailbox can drop a second copy. */
export async function deliver(config: Config, id: string, mail: Mail): Promise<void> {
  const folder = config.MAIL_DIR;
  if (folder) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const subject = mail.subject.replace(/\s+/g, ' ');
    const head = `To: ${mail.to}\nSubject: ${subject}\nContent-Type: text/plain; charset=utf-8`;
    return writeFile(join(folder, `${Date.now()}-${id}.eml`), `${head}\n\n${mail.text}`);
  }
  const { createTransport } = await import('nodemailer');
  const domain = config.MAIL_FROM?.match(/@([\w.-]+)/)?.[1];
  await createTransport({
    url: guardPassword(config.SMTP_URL),
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  }).sendMail({ ...mail, from: config.MAIL_FROM, messageId: `<${id}@${domain}>` });
}

/** Status 5.1.1 (RFC 3463). Other refusals, such as "relaying denied", are the operator's to fix. */
export const isUnknownRecipient = (error: unknown) =>
  error instanceof Error && /\b5\d\d[ -]5\.1\.1\b/.test(error.message);
