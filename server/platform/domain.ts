import type { Context } from './context';
import type { Migration } from './db/migrate';
import type { Handlers } from './hooks';
import type { Api } from './http/server';
import type { Job } from './jobs';

/** One part of the server. */
export interface Domain {
  name: string;
  /** Applied in order, once each. After a release, only add to the end. */
  migrations?: Migration[];
  routes?(api: Api, ctx: Context): void;
  jobs?: Job[];
  /** Runs after the migrations and before the first request. Throwing stops the start. */
  start?(ctx: Context): Promise<void> | void;
  /** Runs after the last request and job. */
  stop?(ctx: Context): Promise<void> | void;
  /** What it does when something happens in another domain. */
  hooks?: Handlers;
}
