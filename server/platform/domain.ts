import type { Party, StatusChange, StatusEvent } from '@govproc/core/cases';
import type { Procedure } from '@govproc/core/catalog';
import type { AgencyRow } from '../agencies/tables';
import type { CaseRow } from '../cases/tables';
import type { Context } from './context';
import type { Migration } from './db/migrate';
import type { Api } from './http/api';
import type { Account } from './http/callers';
import type { Job } from './jobs';

export interface CaseFiling {
  agency: AgencyRow;
  /** The case with the content that was just sent. */
  row: CaseRow;
  procedure: Procedure;
}

export interface StatusRequest {
  agency: AgencyRow;
  /** The case before the change, which the flow allows. */
  row: CaseRow;
  change: StatusChange;
}

export interface StatusMove {
  agency: AgencyRow;
  /** The case after the change. */
  row: CaseRow;
  event: StatusEvent;
  by: Party;
  change: StatusChange;
}

export interface DemoScene {
  account: Account;
  agencies: AgencyRow[];
}

/** One part of the server. Hooks that take `tx` run in the transaction of what caused them. */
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
  /** Runs at every start under `--demo`, so it must not add anything twice. */
  seedDemo?(ctx: Context, demo: DemoScene): Promise<void>;

  /** A draft's procedure, answers or files changed, as it was saved again or submitted. */
  draftChanged?(tx: Context, filing: CaseFiling): Promise<void>;
  /** Throws to refuse a submission. */
  checkSubmission?(tx: Context, filing: CaseFiling): Promise<void>;
  /** Slow work before an agency's change, in no transaction. Returns the change to apply. */
  prepareStatusChange?(ctx: Context, request: StatusRequest): Promise<StatusChange>;
  /** Any move, submitting and cancelling included. */
  statusChanged?(tx: Context, move: StatusMove): Promise<void>;
  passwordReset?(tx: Context, userId: string): Promise<void>;
  /** Deletes the domain's rows about a case and releases their files. */
  eraseCase?(tx: Context, caseId: string): Promise<void>;
  /** Deletes what the domain holds of a person outside their cases. */
  erasePerson?(tx: Context, personId: string): Promise<void>;
}
