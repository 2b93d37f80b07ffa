import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listRoutes } from '../access';
import { startServer } from '../app';
import { readConfig, type Environment, type Modes } from '../platform/config';
import { actorsAt, ADMIN_KEY } from './actors';
import { createSchema } from './database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Options extends Modes {
  env?: Environment;
}

/** The messages in a `MAIL_DIR`, oldest first. */
export async function readMail(folder: string, to?: string) {
  const names = await readdir(folder).catch(() => []);
  const files = await Promise.all(names.sort().map((name) => readFile(join(folder, name), 'utf8')));
  return files
    .map((file) => ({
      to: file.match(/^To: (.*)/m)?.[1] ?? '',
      subject: file.match(/^Subject: (.*)/m)?.[1] ?? '',
      text: file.slice(file.indexOf('\n\n') + 2),
    }))
    .filter((mail) => !to || mail.to === to);
}

/** The real server in this process, on a free port: on SQLite, or on `TEST_DATABASE_URL`. */
export async function startTestServer(options: Options = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'govproc-test-'));
  const { TEST_DATABASE_URL, LOG_LEVEL = 'error' } = process.env;
  const schema = TEST_DATABASE_URL ? await createSchema(TEST_DATABASE_URL) : undefined;
  const defaults = {
    PORT: '0',
    DATA_DIR: dataDir,
    MAIL_DIR: join(dataDir, 'outbox'),
    ADMIN_KEY,
    LOG_LEVEL,
    ...(schema && {
      DATABASE_URL: schema.url,
      KEYS_SECRET: 'a-keys-secret-that-is-only-for-tests',
    }),
    ...options.env,
  };
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);
  const start = ({ env, ...modes }: Options) =>
    startServer(readConfig({ ...defaults, ...env }, modes), now);

  let running = await start(options);
  defaults.PORT = new URL(running.url).port;

  return {
    ...actorsAt(running.url),
    dataDir,
    routes: listRoutes(running.ctx),
    get ctx() {
      return running.ctx;
    },
    /** The server's clock, which keeps ticking from wherever it is put. */
    clock: {
      now,
      advance: (ms: number) => void (offsetMs += ms),
      set: (time: string | Date) => void (offsetMs = new Date(time).getTime() - Date.now()),
    },
    /** Runs one background job, or all, to its end. */
    runJobs: (name?: string) => running.runJobs(name),
    /** Delivers what is queued, then reads all that was sent but the code that each sign-up brings. */
    async sentMail(to?: string) {
      await running.runJobs('mail');
      const mail = await readMail(defaults.MAIL_DIR, to);
      return mail.filter(({ subject }) => !subject.startsWith('Confirm'));
    },
    /** Starts again on the same port and data, with these options changed. */
    async restart(changes: Options = {}) {
      await running.stop();
      running = await start({ ...options, ...changes });
    },
    async stop() {
      await running.stop();
      await schema?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
