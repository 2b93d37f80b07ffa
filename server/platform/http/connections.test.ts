import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing';

test('a stop does not wait for a connection that has sent nothing', async () => {
  const server = await startTestServer();
  const silent = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await once(silent, 'connect');
  await server.anonymous.get('/agencies');
  await Promise.all([server.stop(), once(silent, 'close')]);
  expect(silent.destroyed).toBe(true);
});
