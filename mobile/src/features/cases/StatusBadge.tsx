import type { Case, CaseStatus } from '@govproc/core/cases';
import { View } from 'react-native';
import { Badge } from '@/components/ui';
import { useStatusText } from '@/i18n';
import type { Tone } from '@/theme';
import { useText } from './text';

export type Standing = Pick<Case, 'status' | 'outcome' | 'awaits'>;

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

/** Only the agency moves a case, so an answered one is still `action_required`. */
export const isAnswered = ({ status, awaits }: Standing) =>
  status === 'action_required' && awaits === null;

/** A closed case still shows its decision, and an answered request no longer asks for action. */
export function useStatusBadges(standing: Standing): { label: string; tone: Tone }[] {
  const t = useText();
  const nameOf = useStatusText();
  const { status, outcome } = standing;
  if (isAnswered(standing)) return [{ label: t('isAnswered'), tone: 'info' }];
  const shown = status === 'closed' && outcome ? [outcome, status] : [status];
  return shown.map((each) => ({ label: nameOf(each), tone: TONES[each] }));
}

export function StatusBadge({ standing }: { standing: Standing }) {
  return (
    <View className="max-w-full flex-row flex-wrap gap-1">
      {useStatusBadges(standing).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
