import { test as base, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '../../server/testing';

export { expect };

export const test = base.extend<{ server: TestServer; watched: void }>({
  /** The real server with an empty database, serving the web build. */
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),

  /** Fails any journey in which the app throws, or calls a host that is not on this machine. */
  watched: [
    async ({ context }, use) => {
      const faults = [];
      context.on('weberror', (thrown) => faults.push(thrown.error().stack));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (/^http/.test(protocol) && hostname !== '127.0.0.1') faults.push(request.url());
      });
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
