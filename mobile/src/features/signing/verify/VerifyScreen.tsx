import { formatCode, isVerificationCode } from '@govproc/core/signing';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Button, Card, ErrorNotice, Notice, Text } from '@/components/ui';
import { hasCode } from '@/services/errors';
import { CodeResult } from './CodeResult';
import { FileResult } from './FileResult';
import { useCodeCheck, useFileCheck } from './queries';
import { useText } from './text';

const codeSchema = z.object({
  code: z.string().refine(isVerificationCode).transform(formatCode),
});

export function VerifyScreen() {
  const t = useText();
  const { code } = useLocalSearchParams<{ code?: string }>();
  const byCode = useCodeCheck(code);
  const { check: byFile, choose } = useFileCheck();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeSchema),
    values: { code: code ?? '' },
  });
  const typed = useWatch({ control, name: 'code' });
  // An error is about the last thing that was tried, and only while that still shows.
  const codeError = typed === code ? byCode.error : null;

  function forgetFile() {
    choose.reset();
    byFile.reset();
  }
  function forgetCode() {
    reset({ code: '' });
    router.setParams({ code: undefined });
  }
  const lookUp = handleSubmit((entered) => {
    forgetFile();
    reset(entered);
    return entered.code === code ? byCode.refetch() : router.setParams(entered);
  });
  function pickFile() {
    if (!byCode.data) forgetCode();
    byFile.reset();
    choose.mutate();
  }
  function startOver() {
    forgetFile();
    forgetCode();
  }

  const chooseFile = (
    <>
      <ErrorNotice error={choose.error ?? byFile.error} />
      <Button
        icon="upload-file"
        label={t('chooseFile')}
        busy={byFile.isPending}
        onPress={pickFile}
      />
    </>
  );

  if (byFile.data || byCode.data) {
    return (
      <Screen
        key={byFile.data ? 'file' : 'code'}
        title={t('title')}
        subtitle={byFile.data && byFile.variables.name}
      >
        {byFile.data ? (
          <FileResult
            verification={byFile.data}
            expectedCode={byCode.data?.code}
            onForgetCode={forgetCode}
          />
        ) : (
          byCode.data && <CodeResult record={byCode.data}>{chooseFile}</CodeResult>
        )}
        <Button variant="outlined" label={t('another')} onPress={startOver} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <Card title={t('byFile')} icon="picture-as-pdf">
        <Text tone="muted">{t('byFileHint')}</Text>
        {chooseFile}
      </Card>
      <Card title={t('byCode')} icon="qr-code-2">
        <FormField
          control={control}
          name="code"
          label={t('code')}
          hint={t('codeHint')}
          invalidText={t('codeMalformed')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={lookUp}
        />
        {hasCode(codeError, 'not_found') ? (
          <Notice tone="danger" text={t('codeUnknown')} />
        ) : (
          <ErrorNotice error={codeError} />
        )}
        <Button
          variant="outlined"
          label={t('checkCode')}
          busy={byCode.isFetching}
          onPress={lookUp}
        />
      </Card>
    </Screen>
  );
}
