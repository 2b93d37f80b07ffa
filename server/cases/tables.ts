import type { Attachment, Case, CaseStatus, StatusEvent } from '@govproc/core/cases';
import type { ColumnDefinitionBuilder, Generated } from 'kysely';
import { primaryKey, required, serialKey, type Migration } from '../platform';
import { recordApplicants } from './applicant';
import { recordFees } from './record-fees';

export interface CaseRow {
  id: string;
  number: string;
  agencyId: string;
  personId: string;
  /** Null for a guest's case, and for one that the agency kept after the account was erased. */
  userId: string | null;
  procedureId: string;
  procedureVersion: string;
  procedureName: string;
  status: CaseStatus;
  trackingCode: string | null;
  guestEmail: string | null;
  /** JSON, as are `fee`, `location`, `request` and `applicant`. */
  answers: string;
  fee: string | null;
  location: string | null;
  request: string | null;
  /** The account's details when it was submitted. Null for a guest's case and for a draft. */
  applicant: string | null;
  /** The applicant's name and ID number, as a clerk's search compares them. */
  applicantTerms: string | null;
  outcome: Case['outcome'];
  /** Covers the procedure's id, the answers and the attachments: what a signature is over. */
  contentHash: string;
  createdAt: string;
  updatedAt: string;
}

declare module '../platform/db' {
  interface Tables {
    cases: CaseRow;
    case_numbers: { series: string; last: number };
    /** `details` is the JSON of what only some kinds of event have. */
    case_events: Omit<StatusEvent, 'asked' | 'correction'> & {
      seq: Generated<number>;
      details: string | null;
    };
    case_attachments: Pick<
      Attachment,
      'id' | 'caseId' | 'docKey' | 'label' | 'role' | 'fileKey' | 'outcome'
    > & { seq: Generated<number> };
  }
}

const ofCase = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('cases.id').onDelete('cascade');

export const migrations: Migration[] = [
  async ({ schema }, dialect) => {
    await schema
      .createTable('cases')
      .addColumn('id', 'text', primaryKey)
      .addColumn('number', 'text', required)
      .addColumn('agencyId', 'text', required)
      .addColumn('personId', 'text', required)
      .addColumn('userId', 'text')
      .addColumn('procedureId', 'text', required)
      .addColumn('procedureVersion', 'text', required)
      .addColumn('procedureName', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('trackingCode', 'text', (column) => column.unique())
      .addColumn('guestEmail', 'text')
      .addColumn('answers', 'text', required)
      .addColumn('location', 'text')
      .addColumn('request', 'text')
      .addColumn('erasedApplicant', 'text')
      .addColumn('contentHash', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('updatedAt', 'text', required)
      .addUniqueConstraint('cases_number', ['number', 'agencyId'])
      .execute();
    const lists = {
      person: ['personId', 'agencyId'],
      agency: ['agencyId'],
      status: ['agencyId', 'status'],
    };
    for (const [name, columns] of Object.entries(lists)) {
      await schema
        .createIndex(`cases_by_${name}`)
        .on('cases')
        .columns([...columns, 'updatedAt', 'id'])
        .execute();
    }
    await schema
      .createTable('case_numbers')
      .addColumn('series', 'text', primaryKey)
      .addColumn('last', 'integer', required)
      .execute();
    await schema
      .createTable('case_events')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', required)
      .addColumn('caseId', 'text', ofCase)
      .addColumn('kind', 'text', required)
      .addColumn('from', 'text', required)
      .addColumn('to', 'text', required)
      .addColumn('note', 'text')
      .addColumn('at', 'text', required)
      .execute();
    await schema.createIndex('case_events_case').on('case_events').column('caseId').execute();
    await schema
      .createTable('case_attachments')
      .$call(serialKey('seq', dialect))
      .addColumn('id', 'text', required)
      .addColumn('caseId', 'text', ofCase)
      .addColumn('docKey', 'text', required)
      .addColumn('label', 'text')
      .addColumn('role', 'text', required)
      .addColumn('fileKey', 'text', required)
      .execute();
    await schema
      .createIndex('case_attachments_case')
      .on('case_attachments')
      .column('caseId')
      .execute();
  },
  ({ schema }) => schema.alterTable('cases').addColumn('fee', 'text').execute(),
  async (db) => {
    const cases = db.schema.alterTable('cases');
    await cases.renameColumn('erasedApplicant', 'applicant').execute();
    await cases.addColumn('applicantTerms', 'text').execute();
    await cases.addColumn('outcome', 'text').execute();
    await db.schema.alterTable('case_events').addColumn('details', 'text').execute();
    await db.schema
      .createIndex('cases_by_procedure')
      .on('cases')
      .columns(['agencyId', 'procedureId', 'updatedAt', 'id'])
      .execute();
    for (const outcome of ['approved', 'rejected'] as const) {
      const decided = db.selectFrom('case_events').select('caseId').where('to', '=', outcome);
      await db.updateTable('cases').set({ outcome }).where('id', 'in', decided).execute();
    }
    await recordApplicants(db);
    await recordFees(db);
  },
  ({ schema }) => schema.alterTable('case_attachments').addColumn('outcome', 'text').execute(),
];
