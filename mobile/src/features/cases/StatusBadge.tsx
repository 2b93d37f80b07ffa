import type { CaseStatus } from '@govproc/core/cases';
import { Badge } from '@/components/ui';
import { useStatusText } from '@/i18n';
import type { Tone } from '@/theme';

const TONES: Record<CaseStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  in_review: 'info',
  action_required: 'warning',
  approved: 'success',
  rejected: 'danger',
  closed: 'neutral',
  cancelled: 'neutral',
};

export function StatusBadge({ status }: { status: CaseStatus }) {
  return <Badge tone={TONES[status]} label={useStatusText()(status)} />;
}
