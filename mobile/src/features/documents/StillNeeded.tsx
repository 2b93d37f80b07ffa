import { Card, Row } from '@/components/ui';
import { useText } from './text';

export interface Need {
  text: string;
  /** Leads to where it can be mended. */
  onPress?: () => void;
}

/** The checklist of what keeps a Submit button disabled. */
export function StillNeeded({ needs }: { needs: Need[] }) {
  const t = useText();
  if (needs.length === 0) return null;
  return (
    <Card title={t('stillNeeded')}>
      {needs.map(({ text, onPress }, index) => (
        <Row
          key={index}
          icon="radio-button-unchecked"
          tone="danger"
          title={text}
          onPress={onPress}
        />
      ))}
    </Card>
  );
}
