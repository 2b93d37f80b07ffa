import { primaryKey, required, type Migration } from '../platform';

export interface AgencyRow {
  id: string;
  name: string;
  region: string;
  primaryColor: string;
  locale: string;
  timeZone: string;
  /** Null for an agency on this server. */
  apiBase: string | null;
  active: number;
  demo: number;
  logoVersion: string | null;
  /** Changes with every publication. Each request reads it, so caches keyed by it are never stale. */
  catalogVersion: string;
  privacyNotice: string;
  helpContact: string;
}

declare module '../platform/db' {
  interface Tables {
    agencies: AgencyRow;
    agency_logos: { agencyId: string; pngBase64: string };
    agency_keys: {
      id: string;
      agencyId: string;
      hash: string;
      label: string;
      demo: number;
      createdAt: string;
      revokedAt: string | null;
    };
  }
}

export const migrations: Migration[] = [
  async ({ schema }) => {
    await schema
      .createTable('agencies')
      .addColumn('id', 'text', primaryKey)
      .addColumn('name', 'text', required)
      .addColumn('region', 'text', required)
      .addColumn('primaryColor', 'text', required)
      .addColumn('locale', 'text', required)
      .addColumn('timeZone', 'text', required)
      .addColumn('apiBase', 'text')
      .addColumn('active', 'integer', required)
      .addColumn('demo', 'integer', required)
      .addColumn('logoVersion', 'text')
      .addColumn('catalogVersion', 'text', required)
      .execute();
    await schema
      .createTable('agency_logos')
      .addColumn('agencyId', 'text', (column) => primaryKey(column).references('agencies.id'))
      .addColumn('pngBase64', 'text', required)
      .execute();
    await schema
      .createTable('agency_keys')
      .addColumn('id', 'text', primaryKey)
      .addColumn('agencyId', 'text', (column) => column.notNull().references('agencies.id'))
      .addColumn('hash', 'text', (column) => column.notNull().unique())
      .addColumn('label', 'text', required)
      .addColumn('demo', 'integer', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('revokedAt', 'text')
      .execute();
  },
  async ({ schema }) => {
    for (const name of ['privacyNotice', 'helpContact']) {
      await schema
        .alterTable('agencies')
        .addColumn(name, 'text', (column) => required(column).defaultTo(''))
        .execute();
    }
  },
];
