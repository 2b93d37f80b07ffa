import type { CodeRecord, SignatureRecord, SigningDevice, Standing } from '@govproc/core/signing';
import { sql, type CreateTableBuilder, type Generated } from 'kysely';
import { primaryKey, required, serialKey, type Migration } from '../platform';

/** The document that someone was last shown for signing. */
export interface OfferRow {
  caseId: string;
  subject: string;
  /** Identifies all that the document depends on; once that changes, the offer is stale. */
  basis: string;
  fileKey: string;
  sha256: string;
  shownAt: string;
  /** JSON: where the mark goes, the document's empty fields, and what was written into them. */
  form: string;
}

export interface SignatureRow extends Omit<SignatureRecord, 'filedAs'> {
  /** What was signed and in what capacity. A case has one signature for each. */
  subject: string;
  /** The version of the application that it belongs to; null for a requested PDF. */
  edition: string | null;
  /** Identifies all that it covers. Null if 0.2.0 or earlier made it. */
  basis: string | null;
  /** Null once the account is erased. */
  signerId: string | null;
}

export interface InvitationRow {
  /** The hash of its code. */
  id: string;
  encryptedCode: string;
  caseId: string;
  edition: string;
  /** The key of one of the procedure's signers. */
  signer: string;
  email: string | null;
  /** The account that opened it first, and the only one that it serves. */
  userId: string | null;
  state: 'open' | 'signed' | 'declined' | 'expired' | 'ended';
  reason: string | null;
  expiresAt: string;
}

export interface CodeRow extends Omit<CodeRecord, 'standing' | 'valid' | 'nameDeclared'> {
  agencyId: string | null;
  /** The standing, but for expiry, which needs no write. */
  state: Exclude<Standing, 'expired'> | null;
  nameDeclared: number;
  /** The fingerprint of the root that it was signed under. Null, like the serial, if unknown. */
  authority: string | null;
  certificateSerial: string | null;
  /** This and what follows are cleared when the case is erased. */
  caseId: string | null;
  /** Why the agency revoked it. */
  reason: string | null;
  /** Who signed, and the copy that they keep: the one with the most signatures. */
  signerId: string | null;
  copyKey: string | null;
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
      /** What is kept of them through a rotation, to sign revocation lists and nothing else. */
      encryptedListKey: string | null;
      /** Since when its key is taken to be in other hands. */
      distrustedFrom: string | null;
      createdAt: string;
    };
    signing_offers: OfferRow;
    signing_challenges: { challenge: string; caseId: string; basis: string; expiresAt: string };
    signing_devices: DeviceRow;
    signatures: SignatureRow & { seq: Generated<number> };
    invitations: InvitationRow & { seq: Generated<number> };
    /** Outlives its case, so that the QR code on an old document still answers. */
    verification_codes: CodeRow;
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

  async (db, dialect) => {
    const { schema } = db;
    const addTexts = (table: string, names: string) =>
      names.split(' ').map((name) => schema.alterTable(table).addColumn(name, 'text'));
    const index = (table: string, column: string) =>
      schema.createIndex(`${table}_by_${column}`).on(table).column(column);
    const statements = [
      // An offer is made again when it is next asked for.
      schema.dropTable('signing_offers'),
      schema
        .createTable('signing_offers')
        .$call(ofCase)
        .$call(texts('subject', 'basis', 'fileKey', 'sha256', 'shownAt', 'form'))
        .addPrimaryKeyConstraint('signing_offers_subject', ['caseId', 'subject']),
      schema
        .createTable('invitations')
        .$call(serialKey('seq', dialect))
        .$call(ofCase)
        .$call(texts('id', 'encryptedCode', 'edition', 'signer', 'state', 'expiresAt'))
        .addColumn('email', 'text')
        .addColumn('userId', 'text')
        .addColumn('reason', 'text')
        .addUniqueConstraint('invitations_id', ['id']),
      index('invitations', 'caseId'),
      index('invitations', 'userId'),
      index('invitations', 'state'),
      ...addTexts('signatures', 'document edition basis signerId signerLabel'),
      ...addTexts('signatures', 'confirmedBy confirmedAt'),
      index('signatures', 'signerId'),
      ...addTexts('verification_codes', 'agencyId document state procedureName validUntil'),
      ...addTexts('verification_codes', 'endedAt reason signerId copyKey'),
      schema.alterTable('verification_codes').addColumn('nameDeclared', 'integer'),
      index('verification_codes', 'signerId'),
      index('verification_codes', 'sha256'),
    ];
    for (const statement of statements) await statement.execute();

    await sql`update signatures set
      document = case when "requestId" is null then 'application' else 'requested' end,
      edition = case when "requestId" is null then 'application' end,
      "signerId" = (select "userId" from cases where id = "caseId")`.execute(db);
    await sql`update verification_codes set
      "nameDeclared" = case when kind = 'citizen' then 1 else 0 end`.execute(db);
    // A citizen's code with no signature is that of an application which was voided.
    await sql`update verification_codes set
      "agencyId" = cases."agencyId",
      document = case when kind = 'agency' then 'issued' else 'application' end,
      state = case when kind = 'agency' then 'current' else 'replaced' end,
      "procedureName" = case when kind = 'agency' then cases."procedureName" end
      from cases where cases.id = "caseId"`.execute(db);
    await sql`update verification_codes set
      document = signatures.document,
      state = case when cases.status = 'draft' then 'not_submitted' else 'current' end,
      "signerId" = signatures."signerId",
      "copyKey" = signatures."fileKey"
      from signatures join cases on cases.id = signatures."caseId"
      where signatures."verificationCode" = code`.execute(db);
    // Where a case had a refusal, nothing says which of its unsigned PDFs that was about.
    await sql`update case_attachments as sent set outcome = case
      when exists (select 1 from cases where id = sent."caseId"
        and request like '%"signFileKey":"' || sent."fileKey" || '"%') then 'awaited'
      when exists (select 1 from signatures join files on sha256 = "documentSha256"
        where "caseId" = sent."caseId" and files."fileKey" = sent."fileKey") then 'signed'
      when not exists (select 1 from case_events
        where "caseId" = sent."caseId" and kind = 'declined') then 'withdrawn'
      end where role = 'to_sign'`.execute(db);
  },
  async (db) => {
    for (const column of ['encryptedListKey', 'distrustedFrom'])
      await db.schema.alterTable('signing_authorities').addColumn(column, 'text').execute();
    for (const column of ['authority', 'certificateSerial'])
      await db.schema.alterTable('verification_codes').addColumn(column, 'text').execute();
    // The newest root of the time. A signature's time is in whole seconds.
    await sql`update verification_codes set authority = (
      select fingerprint from signing_authorities as roots
      where (roots."agencyId" = verification_codes."agencyId" or roots."agencyId" is null)
        and substr(roots."createdAt", 1, 19) <= substr("signedAt", 1, 19)
      order by roots."createdAt" desc limit 1)`.execute(db);
    await db.schema
      .createIndex('verification_codes_authority')
      .on('verification_codes')
      .columns(['authority', 'state'])
      .execute();
    await db.schema
      .createIndex('verification_codes_sha256')
      .on('verification_codes')
      .column('sha256')
      .execute();
  },
];
