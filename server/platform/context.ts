import type { Logger } from 'pino';
import type { Bus } from './bus';
import type { Config } from './config';
import type { Db, Dialect } from './db';
import type { Domain } from './domain';
import type { FileStore } from './store';

export interface Services {
  config: Config;
  db: Db;
  dialect: Dialect;
  store: FileStore;
  bus: Bus;
  log: Logger;
  domains: Domain[];
  /** Opens the stored secrets: `KEYS_SECRET`, or the one generated under `DATA_DIR`. */
  keysSecret: string;
  now(): Date;
  /** Where citizens reach this server, with no trailing slash. */
  publicUrl(): string;
}

/** What every action takes first. A transaction is a context too, so actions work in both. */
export interface Context extends Services {
  /**
   * Commits all of `work` or none; inside a transaction, joins it. SQLite has one connection, so
   * do nothing slow in `work` and use only `tx` there: the outer `db` would wait forever.
   */
  transaction<Result>(work: (tx: Context) => Promise<Result>): Promise<Result>;
  /** Runs `effect` once the transaction has committed, or at once outside one. */
  afterCommit(effect: (ctx: Context) => unknown): void;
}

type Effect = Parameters<Context['afterCommit']>[0];

export function createContext(services: Services): Context {
  // What is committed stays committed, so a failing effect must not fail the request.
  async function runEffect(effect: Effect) {
    try {
      await effect(ctx);
    } catch (err) {
      ctx.log.error({ err }, 'effect failed');
    }
  }

  const ctx: Context = {
    ...services,
    afterCommit: (effect) => void runEffect(effect),
    async transaction(work) {
      const effects: Effect[] = [];
      const result = await services.db.transaction().execute((db) => {
        const tx: Context = {
          ...services,
          db,
          afterCommit: (effect) => void effects.push(effect),
          transaction: (inner) => inner(tx),
        };
        return work(tx);
      });
      for (const effect of effects) await runEffect(effect);
      return result;
    },
  };
  return ctx;
}

/** State such as a cache, made on first use and kept apart for each server in the process. */
export function perServer<State>(create: (config: Config) => State): (ctx: Context) => State {
  const states = new WeakMap<Config, State>();
  return ({ config }) => {
    const state = states.get(config) ?? create(config);
    states.set(config, state);
    return state;
  };
}
