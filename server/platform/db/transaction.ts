import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteQueryCompiler,
  type CompiledQuery,
  type ControlledTransaction,
} from 'kysely';
import type { Database, Db, Tables } from '.';
import { commitInserts, insertEach, type Insert } from './group-commit';

/** A handle that builds queries as `db` does, and runs them on the handle that `ready` gives. */
function redirected({ db, dialect }: Database, ready: () => Promise<Db>): Db {
  const postgres = dialect === 'postgres';
  const connection = {
    executeQuery: async <Row>(query: CompiledQuery) =>
      (await ready()).executeQuery<Row>(query as CompiledQuery<Row>),
    streamQuery(): never {
      throw new Error('A transaction cannot stream');
    },
  };
  return new Kysely({
    dialect: {
      createAdapter: () => (postgres ? new PostgresAdapter() : new SqliteAdapter()),
      createQueryCompiler: () =>
        postgres ? new PostgresQueryCompiler() : new SqliteQueryCompiler(),
      createIntrospector: () => db.introspection,
      createDriver: () =>
        Object.assign(new DummyDriver(), { acquireConnection: async () => connection }),
    },
  });
}

/**
 * A transaction that begins only at its first query. Until then its inserts wait in memory, so
 * one that does nothing else, as a submission mostly does, can share its commit with others.
 */
export class LazyTransaction {
  private readonly inserts: Insert[] = [];
  private begun?: Promise<ControlledTransaction<Tables>>;
  private caughtUp?: Promise<ControlledTransaction<Tables>>;
  private handle?: Db;

  constructor(private readonly root: Database) {}

  get db(): Db {
    return (this.handle ??= redirected(this.root, () => this.catchUp()));
  }

  insert(insert: Insert): void {
    this.inserts.push(insert);
  }

  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      const result = await work();
      if (this.begun) await (await this.catchUp()).commit().execute();
      else if (this.inserts.length > 0) await commitInserts(this.root, this.inserts);
      return result;
    } catch (error) {
      // A rollback fails only when the database has ended the transaction itself.
      await this.begun?.then((tx) => tx.rollback().execute()).catch(() => {});
      throw error;
    }
  }

  private catchUp() {
    const waiting = this.inserts.splice(0);
    this.begun ??= this.root.db.startTransaction().execute();
    this.caughtUp = (this.caughtUp ?? this.begun).then(async (tx) => {
      await insertEach(tx, waiting);
      return tx;
    });
    return this.caughtUp;
  }
}
