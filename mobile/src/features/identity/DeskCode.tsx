import { IDENTITY_CODE_MINUTES } from '@govproc/core/identity';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, ErrorNotice, Notice, Sheet, Text } from '@/components/ui';
import { useAgency } from '@/state/session';
import { useDeskCode, useIdentity } from './queries';
import { useText } from './text';

const LOOK_EVERY_MS = 3000;
const LIFETIME_MS = IDENTITY_CODE_MINUTES * 60_000;

/** While it shows, the app watches for the clerk's answer. */
function Code({ code }: { code: string }) {
  const t = useText();
  const [expired, setExpired] = useState(false);
  useIdentity({ everyMs: expired ? undefined : LOOK_EVERY_MS });
  useEffect(() => {
    // Counted here, since the phone's clock may not be the server's.
    const timer = setTimeout(() => setExpired(true), LIFETIME_MS);
    return () => clearTimeout(timer);
  }, []);

  if (expired) return <Notice tone="warning" text={t('codeExpired')} />;
  return (
    <View className="items-center gap-1 rounded-xl bg-inset p-4">
      <Text variant="display" selectable className="text-center tracking-widest">
        {`${code.slice(0, 4)} ${code.slice(4)}`}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {t('codeLife', { minutes: IDENTITY_CODE_MINUTES })}
      </Text>
    </View>
  );
}

export function DeskCode({ only }: { only: boolean }) {
  const t = useText();
  const agency = useAgency().name;
  const issue = useDeskCode();
  const [code, setCode] = useState<string>();
  const getCode = () => issue.mutate(undefined, { onSuccess: ({ code }) => setCode(code) });
  return (
    <>
      <Button
        variant={only ? 'filled' : 'soft'}
        icon="badge"
        label={t('showCode')}
        busy={issue.isPending}
        onPress={getCode}
      />
      {!code && <ErrorNotice error={issue.error} />}
      <Sheet
        open={!!code}
        onClose={() => setCode(undefined)}
        icon="badge"
        title={t('deskTitle')}
        message={t('deskHint', { agency })}
      >
        {!!code && <Code key={code} code={code} />}
        <ErrorNotice error={issue.error} />
        <Button variant="soft" label={t('newCode')} busy={issue.isPending} onPress={getCode} />
      </Sheet>
    </>
  );
}
