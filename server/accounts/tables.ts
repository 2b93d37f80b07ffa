import type { User } from '@govproc/core/accounts';
import type { Language } from '@govproc/core/language';
import { primaryKey, required, type Migration } from '../platform';

export interface UserRow extends User {
  /** Unique: the address, or the account's id once someone else has proved that address. */
  heldEmail: string;
  passwordHash: string;
  /** For e-mail: the language of the app at the last sign-in or profile change. */
  language: Language;
  demo: number;
}

declare module '../platform/db' {
  interface Tables {
    users: UserRow;
    /** `id` is the hash of the token. A guest is nothing but a session. */
    sessions: {
      id: string;
      personId: string;
      userId: string | null;
      demo: number;
      expiresAt: string;
    };
    email_codes: { hash: string; userId: string; expiresAt: string };
  }
}

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('users')
      .addColumn('id', 'text', primaryKey)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('passwordHash', 'text', required)
      .addColumn('fullName', 'text', required)
      .addColumn('nationalId', 'text', required)
      .addColumn('phone', 'text')
      .addColumn('language', 'text', required)
      .addColumn('demo', 'integer', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('deletionRequestedAt', 'text')
      .execute();
    await schema
      .createTable('sessions')
      .addColumn('id', 'text', primaryKey)
      .addColumn('personId', 'text', required)
      .addColumn('userId', 'text', (column) => column.references('users.id'))
      .addColumn('demo', 'integer', required)
      .addColumn('expiresAt', 'text', required)
      .execute();
    await schema.createIndex('sessions_user').on('sessions').column('userId').execute();
    await schema.createIndex('sessions_expiry').on('sessions').column('expiresAt').execute();
    await schema
      .createTable('reset_codes')
      .addColumn('hash', 'text', primaryKey)
      .addColumn('userId', 'text', (column) =>
        column.notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn('expiresAt', 'text', required)
      .execute();
  },
  async (db) => {
    // SQLite cannot drop a unique constraint, so it moves along with its column.
    const users = db.schema.alterTable('users');
    await users.renameColumn('email', 'heldEmail').execute();
    await users.addColumn('email', 'text', (column) => required(column).defaultTo('')).execute();
    await users
      .addColumn('emailStatus', 'text', (column) => required(column).defaultTo('unconfirmed'))
      .execute();
    await db
      .updateTable('users')
      .set(({ ref }) => ({ email: ref('heldEmail') }))
      .execute();
    await db.schema.createIndex('users_by_email').on('users').column('email').execute();
    await db.schema.alterTable('reset_codes').renameTo('email_codes').execute();
    await db.schema.createIndex('email_codes_user').on('email_codes').column('userId').execute();
  },
];
