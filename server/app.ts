import type { AddressInfo } from 'node:net';
import { domains } from './domains';
import type { Config } from './platform';
import { migrate } from './platform/db/migrate';
import { buildHttpServer } from './platform/http/server';
import { startJobs } from './platform/jobs';
import { closeContext, openContext } from './platform/open';

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Opens the data, migrates it and listens. A failed start leaves nothing open. */
export async function startServer(config: Config, now = () => new Date()) {
  const host = config.HOST ?? '127.0.0.1';
  let url = `http://${host}:${config.PORT}`;
  const ctx = await openContext({
    config,
    domains,
    now,
    publicUrl: () => config.PUBLIC_URL ?? url,
  });
  const closers: (() => unknown)[] = [() => closeContext(ctx)];

  async function stop() {
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    await migrate(ctx);
    for (const domain of domains) {
      await domain.start?.(ctx);
      closers.push(() => domain.stop?.(ctx));
    }
    const { app, routes } = await buildHttpServer(ctx);
    const jobs = startJobs(ctx);
    closers.push(jobs.stop, () => app.close());
    await app.listen({ host, port: config.PORT });
    url = `http://${host}:${(app.server.address() as AddressInfo).port}`;
    return { url, ctx, routes, runJobs: jobs.run, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
