import type { Confirmation } from '@govproc/core/identity';
import { sql, type ColumnDefinitionBuilder, type Generated } from 'kysely';
import { primaryKey, required, serialKey, type Migration } from '../platform';
import type { Holder } from './holder';

declare module '../platform/db' {
  interface Tables {
    identities: Confirmation & Holder & { seq: Generated<number>; plainId: string };
    identity_codes: Holder & { hash: string; expiresAt: string };
    /** `settings` is encrypted JSON, since it holds the client's secret. */
    identity_providers: { agencyId: string; settings: string; demo: number };
    /** A government sign-in under way. */
    identity_attempts: Holder & {
      /** The hash of `state`. */
      id: string;
      nonce: string;
      codeVerifier: string;
      returnTo: string;
      returnedAt: string | null;
      secretHash: string | null;
      /** JSON: who signed in, and at which issuer. */
      result: string | null;
      expiresAt: string;
    };
  }
}

const ofUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    await schema
      .createTable('identities')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', (column) => column.notNull().unique())
      .addColumn('agencyId', 'text', required)
      .addColumn('userId', 'text', ofUser)
      .addColumn('fullName', 'text', required)
      .addColumn('nationalId', 'text', required)
      .addColumn('plainId', 'text', required)
      .addColumn('method', 'text', required)
      .addColumn('confirmedBy', 'text', required)
      .addColumn('confirmedAt', 'text', required)
      .addColumn('endedAt', 'text')
      .addColumn('endedBy', 'text')
      .addColumn('endReason', 'text')
      .execute();
    const lists = {
      holder: ['userId', 'agencyId'],
      agency: ['agencyId'],
      number: ['agencyId', 'plainId'],
    };
    for (const [name, columns] of Object.entries(lists)) {
      await schema
        .createIndex(`identities_by_${name}`)
        .on('identities')
        .columns([...columns, 'seq'])
        .execute();
    }
    await schema
      .createIndex('identities_in_force')
      .unique()
      .on('identities')
      .columns(['userId', 'agencyId'])
      .where(sql.ref('endedAt'), 'is', null)
      .execute();
    await schema
      .createTable('identity_codes')
      .addColumn('hash', 'text', primaryKey)
      .addColumn('agencyId', 'text', required)
      .addColumn('userId', 'text', ofUser)
      .addColumn('expiresAt', 'text', required)
      .addUniqueConstraint('identity_codes_holder', ['userId', 'agencyId'])
      .execute();
    await schema
      .createTable('identity_providers')
      .addColumn('agencyId', 'text', (column) => primaryKey(column).references('agencies.id'))
      .addColumn('settings', 'text', required)
      .addColumn('demo', 'integer', required)
      .execute();
    await schema
      .createTable('identity_attempts')
      .addColumn('id', 'text', primaryKey)
      .addColumn('agencyId', 'text', required)
      .addColumn('userId', 'text', ofUser)
      .addColumn('nonce', 'text', required)
      .addColumn('codeVerifier', 'text', required)
      .addColumn('returnTo', 'text', required)
      .addColumn('returnedAt', 'text')
      .addColumn('secretHash', 'text')
      .addColumn('result', 'text')
      .addColumn('expiresAt', 'text', required)
      .execute();
    await schema
      .createIndex('identity_attempts_user')
      .on('identity_attempts')
      .column('userId')
      .execute();
  },
];
