import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Bus, Envelope, Relay } from '../bus';
import type { Config } from '../config';
import { connectionOptions } from './postgres';

/** Channels span a database, and each of its schemas may hold an installation. */
const CHANNEL = "'govproc_' || md5(current_schema())";
/** NOTIFY carries under 8,000 bytes. */
const BATCH_BYTES = 7500;
/** Under load, one NOTIFY carries all that this long has gathered. */
const GATHER_MS = 25;
const RECONNECT_MS = 500;

/** Links the processes that share a database through LISTEN and NOTIFY. */
export async function openRelay(config: Config, bus: Bus): Promise<Relay> {
  const self = randomUUID();
  let client: pg.Client | undefined;
  let closed = false;
  let batch: Envelope[] = [];
  let batchBytes = 0;

  function flush() {
    if (batch.length === 0) return;
    const payload = JSON.stringify({ from: self, batch });
    batch = [];
    batchBytes = 0;
    // What is lost while the link is down is made up for by `bus.resumed`.
    return client?.query(`select pg_notify(${CHANNEL}, $1)`, [payload]).catch(() => {});
  }

  function send(envelope: Envelope) {
    const bytes = Buffer.byteLength(JSON.stringify(envelope)) + 1;
    if (batchBytes + bytes > BATCH_BYTES) void flush();
    if (batch.push(envelope) === 1) setTimeout(flush, GATHER_MS);
    batchBytes += bytes;
  }

  async function connect() {
    const next = new pg.Client(connectionOptions(config));
    next.on('error', () => void next.end());
    next.on('notification', ({ payload = '' }) => {
      const received = JSON.parse(payload) as { from: string; batch: Envelope[] };
      if (received.from !== self) received.batch.forEach((envelope) => bus.deliver(envelope));
    });
    await next.connect();
    await next.query(`do $$ begin execute 'listen ' || ${CHANNEL}; end $$`);
    if (closed) return next.end();
    client = next.once('end', reconnect);
  }

  function resume() {
    bus.deliver(['bus.resumed', {}]);
    send(['bus.resumed', {}]);
  }

  function reconnect() {
    client = undefined;
    if (!closed) setTimeout(() => connect().then(resume, reconnect), RECONNECT_MS).unref();
  }

  await connect();
  return {
    send,
    async close() {
      closed = true;
      await flush();
      await client?.end();
    },
  };
}
