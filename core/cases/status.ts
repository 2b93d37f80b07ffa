export const CASE_STATUSES = [
  'draft',
  'submitted',
  'in_review',
  'action_required',
  'approved',
  'rejected',
  'closed',
  'cancelled',
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export type Party = 'citizen' | 'agency';

const MOVES: Record<Party, Partial<Record<CaseStatus, CaseStatus[]>>> = {
  citizen: { draft: ['submitted'], submitted: ['cancelled'] },
  agency: {
    submitted: ['in_review', 'action_required'],
    in_review: ['action_required', 'approved', 'rejected'],
    // A new request replaces the open one.
    action_required: ['in_review', 'action_required'],
    approved: ['closed'],
    rejected: ['closed'],
  },
};

export function nextStatuses(party: Party, from: CaseStatus): CaseStatus[] {
  return MOVES[party][from] ?? [];
}

export function mayMove(party: Party, from: CaseStatus, to: CaseStatus): boolean {
  return nextStatuses(party, from).includes(to);
}

/** Filed and not yet decided. */
export function isOpen(status: CaseStatus): boolean {
  return status === 'submitted' || status === 'in_review' || status === 'action_required';
}
