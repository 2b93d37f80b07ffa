import type { CaseStatus } from '../cases';

/** A decided case can still be asked about, until the agency closes it. */
export function takesMessages(status: CaseStatus): boolean {
  return status !== 'draft' && status !== 'closed' && status !== 'cancelled';
}
