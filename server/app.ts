import type { AddressInfo } from 'node:net';
import { Server as TlsServer } from 'node:tls';
import { domains } from './domains';
import { OperatorError, type Config } from './platform';
import { migrate } from './platform/db/migrate';
import { errorCode } from './platform/errors';
import { checkExposure, listeningHost, ownUrl, readCertificate } from './platform/http/exposure';
import { buildHttpServer } from './platform/http/server';
import { startJobs } from './platform/jobs';
import { closeContext, openContext } from './platform/open';

/** Opens the data, migrates it and listens. A failed start leaves nothing open. */
export async function startServer(config: Config, now = () => new Date()) {
  checkExposure(config);
  let url = ownUrl(config, config.PORT);
  const publicUrl = () => config.PUBLIC_URL ?? url;
  const ctx = await openContext({ config, domains, now, publicUrl });
  const closers: (() => unknown)[] = [() => closeContext(ctx)];

  async function stop() {
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    if (ctx.dialect === 'sqlite' && !config.memory) {
      closers.unshift((await import('./platform/db/sqlite')).claimDataFolder(config));
    }
    await migrate(ctx);
    for (const domain of domains) {
      await domain.start?.(ctx);
      closers.push(() => domain.stop?.(ctx));
    }
    const demo = config.demo ? await import('./demo') : undefined;
    await demo?.seedDemo(ctx);
    const app = await buildHttpServer(ctx);
    demo?.serveStandIn(app, ctx);
    const jobs = startJobs(ctx);
    closers.push(jobs.stop, () => app.close());
    await app.ready();

    const [host, port] = [listeningHost(config), config.PORT];
    await app.listen({ host, port, backlog: 4096 }).catch((error: unknown) => {
      throw new OperatorError(`HOST, PORT: Cannot listen on ${host}:${port} (${errorCode(error)})`);
    });
    url = ownUrl(config, (app.server.address() as AddressInfo).port);
    await demo?.offerStandIn(ctx);

    function renewCertificate() {
      if (app.server instanceof TlsServer)
        app.server.setSecureContext({ ...readCertificate(config) });
    }
    return { url, ctx, runJobs: jobs.run, renewCertificate, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
