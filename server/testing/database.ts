import { randomUUID } from 'node:crypto';

async function run(url: string, statement: string) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty schema on a PostgreSQL server, and the address that leads to it. */
export async function createSchema(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(serverUrl, `create schema ${name}`);
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-csearch_path=${name}`);
  return { url: url.href, drop: () => run(serverUrl, `drop schema ${name} cascade`) };
}
