import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import { Statement } from './Statement';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Says why there is nothing here, and what to do next. */
export function EmptyState({ icon, title, message, tone, action, children }: Props) {
  return (
    <Card className="items-center py-7">
      <IconCircle name={icon} size={64} tone={tone} />
      <Statement variant="heading" aria-live="polite" title={title} message={message} />
      {action && <Button label={action.label} onPress={() => action.onPress()} />}
      {children}
    </Card>
  );
}
