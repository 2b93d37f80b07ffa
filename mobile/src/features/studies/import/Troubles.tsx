import { View } from 'react-native';
import { Button, Card, ErrorNotice, IconButton, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { isLocked, PasswordRequest, useFailureText } from '../intake/failures';
import { useRetryReadings } from './queries';
import { useText } from './text';
import type { Trouble } from './use-sources';

/** The files that gave nothing, each with its cause. The others can be saved without them. */
export function Troubles({ troubles }: { troubles: Trouble[] }) {
  const t = useText();
  const common = useCommonText();
  const explain = useFailureText();
  const again = useRetryReadings();
  const locked = troubles.filter(({ failure }) => isLocked(failure));
  return (
    <>
      {troubles.map((trouble) => {
        const { id, name, failure, error, retry, remove } = trouble;
        return (
          <Card key={id} role="group" aria-label={name}>
            <View className="-my-2 -mr-2 flex-row items-center">
              <Text weight="bold" className="flex-1">
                {name}
              </Text>
              <IconButton
                icon="close"
                color="muted"
                label={t('removeFile', { name })}
                onPress={remove}
              />
            </View>
            {failure && (
              <Text variant="small" tone="warning">
                {isLocked(failure)
                  ? t('locked')
                  : `${explain(failure).title}. ${explain(failure).message}`}
              </Text>
            )}
            <ErrorNotice error={error} onRetry={retry} />
            {failure === 'interrupted' && (
              <Button
                small
                variant="soft"
                label={common('retry')}
                busy={again.isPending}
                onPress={() => again.mutate({ readings: [trouble] })}
              />
            )}
          </Card>
        );
      })}
      {locked.length > 0 && (
        <PasswordRequest
          key={again.submittedAt}
          wasWrong={!again.isPending && locked.some(({ failure }) => failure === 'wrong_password')}
          busy={again.isPending}
          onSubmit={(password) => again.mutate({ readings: locked, password })}
        />
      )}
      <ErrorNotice error={again.error} />
    </>
  );
}
