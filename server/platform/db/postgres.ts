import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from '.';
import type { Config } from '../config';
import { OperatorError } from '../errors';
import { MINUTE } from '../time';

// Counts, sums and serial keys are numbers in SQLite too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const connectionOptions = (config: Config): pg.ClientConfig => ({
  connectionString: config.DATABASE_URL,
  application_name: 'govproc',
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

export async function openPostgres(config: Config): Promise<Db> {
  const pool = new pg.Pool({
    ...connectionOptions(config),
    max: config.DATABASE_POOL,
    // A new connection starts with cold caches.
    idleTimeoutMillis: 5 * MINUTE,
  });
  // A lost connection fails its query and is replaced; unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  await pool.query('select 1').catch(async (error: Error) => {
    await pool.end();
    throw new OperatorError(`DATABASE_URL: Cannot connect (${error.message})`);
  });
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
