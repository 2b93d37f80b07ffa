import type { CodeRecord, SignatureRecord, SigningDevice } from '@govproc/core/signing';
import type { CreateTableBuilder, Generated } from 'kysely';
import { primaryKey, required, serialKey, type Migration } from '../platform';

/** The document that a case's citizen was last shown for signing. */
export interface OfferRow {
  caseId: string;
  /** Identifies all that the document depends on; once that changes, the offer is stale. */
  basis: string;
  fileKey: string;
  sha256: string;
  shownAt: string;
}

export interface DeviceRow extends SigningDevice {
  userId: string;
  /** The app installation that enrolled it, whose next key replaces this one. */
  deviceId: string;
  /** SubjectPublicKeyInfo as PEM. */
  publicKey: string;
}

declare module '../platform/db' {
  interface Tables {
    signing_authorities: {
      fingerprint: string;
      /** Null for the operator's own authority, which serves every agency. */
      agencyId: string | null;
      rootPem: string;
      /** Null once rotated out, and for the operator's: those keys stay in their files. */
      encryptedKeys: string | null;
      createdAt: string;
    };
    signing_offers: OfferRow;
    signing_challenges: { challenge: string; caseId: string; basis: string; expiresAt: string };
    signing_devices: DeviceRow;
    /** `subject` is the request's id, or `application`. */
    signatures: SignatureRecord & { seq: Generated<number>; subject: string };
    /** Outlives its case, so that the QR code on an old document still answers. */
    verification_codes: CodeRecord & { caseId: string | null };
  }
}

type Table = CreateTableBuilder<string, string>;

const texts =
  (...names: string[]) =>
  (table: Table) =>
    names.reduce((built, name) => built.addColumn(name, 'text', required), table);

const ofCase = (table: Table) =>
  table.addColumn('caseId', 'text', (column) =>
    column.notNull().references('cases.id').onDelete('cascade'),
  );

export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    const statements = [
      schema
        .createTable('signing_vault')
        .addColumn('salt', 'text', primaryKey)
        .$call(texts('encryptedKey')),
      schema
        .createTable('signing_authorities')
        .addColumn('fingerprint', 'text', primaryKey)
        .addColumn('agencyId', 'text')
        .addColumn('encryptedKeys', 'text')
        .$call(texts('rootPem', 'createdAt')),
      schema.createIndex('signing_authorities_agency').on('signing_authorities').column('agencyId'),
      schema
        .createTable('signing_offers')
        .$call(ofCase)
        .$call(texts('basis', 'fileKey', 'sha256', 'shownAt'))
        .addPrimaryKeyConstraint('signing_offers_case', ['caseId']),
      schema
        .createTable('signing_challenges')
        .$call(ofCase)
        .$call(texts('challenge', 'basis', 'expiresAt'))
        .addPrimaryKeyConstraint('signing_challenges_key', ['caseId', 'challenge']),
      schema
        .createTable('signing_devices')
        .addColumn('keyId', 'text', primaryKey)
        .$call(texts('userId', 'deviceId', 'name', 'publicKey', 'createdAt'))
        .addColumn('lastUsedAt', 'text')
        .addUniqueConstraint('signing_devices_owner', ['userId', 'deviceId']),
      schema
        .createTable('signatures')
        .$call(serialKey('seq', dialect))
        .$call(ofCase)
        .$call(texts('subject', 'verificationCode', 'fileKey', 'fileName'))
        .$call(texts('signerName', 'signerNationalId', 'method', 'consentText'))
        .$call(texts('shownAt', 'consentedAt', 'signedAt'))
        .$call(texts('documentSha256', 'signedSha256', 'certificateSerial'))
        .addColumn('requestId', 'text')
        .addColumn('deviceName', 'text')
        .addUniqueConstraint('signatures_subject', ['caseId', 'subject']),
      schema
        .createTable('verification_codes')
        .addColumn('code', 'text', primaryKey)
        .$call(texts('kind', 'agencyName', 'signedAt', 'sha256'))
        .addColumn('initials', 'text')
        .addColumn('caseId', 'text'),
      schema.createIndex('verification_codes_case').on('verification_codes').column('caseId'),
    ];
    for (const statement of statements) await statement.execute();
  },
];
