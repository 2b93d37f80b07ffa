import type { Command } from 'commander';
import { listAgencies } from '../agencies';
import { startServer } from '../app';
import { SECOND, type Context } from '../platform';
import { readConfig, type Modes } from '../platform/config';
import { printRows } from './output';

const STOP_WITHIN_MS = 30 * SECOND;

async function printDemo(ctx: Context) {
  const { DEMO_SIGN_IN, demoKey } = await import('../demo');
  const agencies = (await listAgencies(ctx)).filter(({ demo }) => demo);
  console.log(`\nSign in as ${DEMO_SIGN_IN.email} with the password ${DEMO_SIGN_IN.password}\n`);
  printRows([
    ['Agency', 'Back-office key'],
    ...agencies.map(({ id, name }) => [name, demoKey(id)]),
  ]);
  if (ctx.config.MAIL_DIR) console.log(`\nE-mail is written to ${ctx.config.MAIL_DIR}`);
}

async function serve(modes: Modes) {
  const server = await startServer(readConfig(process.env, modes));
  const { config, log, publicUrl } = server.ctx;
  const asked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  if (config.TLS_CERT_FILE) {
    process.on('SIGHUP', () => {
      try {
        server.renewCertificate();
        log.info('certificate renewed');
      } catch (err) {
        log.error({ err }, 'certificate not renewed');
      }
    });
  } else if (config.TRUSTED_PROXIES) {
    // Unheard, a service manager's reload would end the process.
    process.on('SIGHUP', () => {});
  }
  // Node would print the error's message, which may quote a citizen's data.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });

  console.log(`Government Procedures is at ${publicUrl()}`);
  if (config.demo) await printDemo(server.ctx);
  if (!config.SMTP_URL && !config.MAIL_DIR)
    log.warn('SMTP_URL is not set, so passwords cannot be reset');

  await asked;
  setTimeout(() => {
    log.error('stopped with work unfinished');
    process.exit(1);
  }, STOP_WITHIN_MS);
  await server.stop();
  process.exit(0);
}

export function define(command: Command): void {
  command
    .option('--demo', 'add made-up agencies and a demo account')
    .option('--memory', 'keep records and files in memory only')
    .action(serve);
}
