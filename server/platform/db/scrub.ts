import { sql } from 'kysely';
import type { Context } from '../context';
import { wakeJob, type Job } from '../jobs';
import { MINUTE } from '../time';

/** Empties SQLite's write-ahead log, where an erased row's old pages would otherwise stay. */
export const scrubJob: Job = {
  name: 'scrub-log',
  everyMs: MINUTE,
  async run({ db, dialect }) {
    if (dialect === 'sqlite') await sql`pragma wal_checkpoint(truncate)`.execute(db);
  },
};

/** Call it with an erasure, so that the database's own files soon keep no trace of the rows. */
export const scrubSoon = (tx: Context) => wakeJob(tx, scrubJob.name);
