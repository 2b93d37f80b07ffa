import { Button, ErrorNotice, Notice } from '@/components/ui';
import { useText } from './text';

interface Props {
  update: { mutate: () => void; isPending: boolean; error: unknown };
}

export function Outdated({ update }: Props) {
  const t = useText();
  return (
    <>
      <Notice tone="warning" text={t('outdated')}>
        <Button small label={t('update')} busy={update.isPending} onPress={() => update.mutate()} />
      </Notice>
      <ErrorNotice error={update.error} />
    </>
  );
}
