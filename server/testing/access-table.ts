import { randomUUID } from 'node:crypto';
import type { Case } from '@govproc/core/cases';
import { domains } from '../domains';
import type { TestAgency, TestCitizen } from './actors';
import type { Client } from './client';
import type { TestServer } from './test-server';

/** Made afresh for each route: `owner` has submitted `filed`, a `PERMIT` with one PDF, to `agency`. */
export interface AccessScene {
  server: TestServer;
  agency: TestAgency;
  owner: TestCitizen;
  filed: Case;
  fileKey: string;
}

/** A request that succeeds for its rightful caller: `owner`, `agency` or the operator. */
export interface RightfulRequest {
  /** Needed when the route has parameters. */
  path?: string;
  body?: unknown;
  /** The rightful citizen, if not `owner`. */
  caller?: Client;
  /**
   * For a route that answers every caller with their own records, such as a list: what the
   * rightful caller's reply holds and nobody else's may. Without it, all others must be refused.
   */
  reveals?: string[];
  /** For records that are the person's at every agency, such as studies. */
  anyAgency?: boolean;
  /** Runs after the intruders' requests, to assert that they changed nothing. */
  unharmed?(): Promise<void>;
}

/**
 * A row for each route of a domain, by names such as `GET /cases/:id`: the rightful request, or
 * the reason why the route needs none (it is public, or a socket with a test of its own).
 */
export type AccessTable = Record<
  string,
  string | ((scene: AccessScene) => RightfulRequest | Promise<RightfulRequest>)
>;

export async function loadAccessTable(): Promise<AccessTable> {
  const table: AccessTable = {};
  for (const { name } of domains.filter(({ routes }) => routes)) {
    Object.assign(table, (await import(`../${name}/testing/access.ts`)).access);
  }
  return table;
}

export async function setScene(server: TestServer, agency: TestAgency): Promise<AccessScene> {
  // More people are made here than one address may make in a minute.
  await server.ctx.db.deleteFrom('rate_limits').execute();
  const owner = await server.citizen(agency);
  const { fileKey } = await owner.upload();
  const filed = await owner.fileCase({
    answers: { reason: randomUUID() },
    attachments: [{ docKey: 'proof', fileKey }],
  });
  return { server, agency, owner, filed, fileKey };
}
