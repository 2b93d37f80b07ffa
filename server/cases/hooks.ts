import type { Party, StatusChange, StatusEvent } from '@govproc/core/cases';
import type { Procedure } from '@govproc/core/catalog';
import type { AgencyRow } from '../agencies';
import type { CaseRow } from './tables';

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

declare module '../platform/hooks' {
  interface Hooks {
    /** A draft was saved again or submitted, perhaps with other content. */
    draftSaved: CaseFiling;
    /** Throws to refuse a submission. */
    checkSubmission: CaseFiling;
    /** Slow work before an agency's change, in no transaction. It may replace `change`. */
    prepareStatusChange: StatusRequest;
    /** Any move, submitting and cancelling included. */
    statusChanged: StatusMove;
    /** A case's answers were corrected. Given its id. */
    caseCorrected: string;
    /** Deletes the domain's rows about a case and releases their files. Given the case's id. */
    eraseCase: string;
  }
}
