import type { ExtractionFailure } from '@govproc/core/extraction';
import { LIMITS } from '@govproc/core/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, TextField } from '@/components/ui';
import { useText } from './text';

type Locked = Extract<ExtractionFailure, 'password_needed' | 'wrong_password'>;

export const isLocked = (failure?: ExtractionFailure | null): failure is Locked =>
  failure === 'password_needed' || failure === 'wrong_password';

/** Why a file could not be read, and what to do about it. */
export function useFailureText() {
  const t = useText();
  return (failure: Exclude<ExtractionFailure, Locked>) => ({
    title: t(failure),
    message: t(`${failure}_hint`, {
      pages: LIMITS.reportPages,
      photos: LIMITS.studyPages,
      values: LIMITS.studyValues,
      results: LIMITS.importResults,
    }),
  });
}

interface PasswordProps {
  wasWrong: boolean;
  busy: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordRequest({ wasWrong, busy, onSubmit }: PasswordProps) {
  const t = useText();
  const [password, setPassword] = useState('');
  const submit = () => password !== '' && onSubmit(password);
  return (
    <EmptyState icon="lock" title={t('locked')} message={t('lockedHint')}>
      <View className="w-full gap-3">
        <TextField
          label={t('password')}
          secureTextEntry
          autoFocus={wasWrong}
          autoComplete="off"
          maxLength={200}
          value={password}
          error={wasWrong && password === '' ? t('wrongPassword') : undefined}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
        <Button label={t('unlock')} busy={busy} disabled={password === ''} onPress={submit} />
      </View>
    </EmptyState>
  );
}
