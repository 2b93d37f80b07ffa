import type { Attachment, StoredFile } from '@govproc/core/cases';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ErrorNotice, IconButton, Picture, Row, Sheet } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useApi } from '@/state/api';
import { useText } from './text';
import { useShareFile } from './use-share-file';

/** A file that the server holds for a case: an attachment, or one sent in its chat. */
export function CaseFile({ file }: { file: StoredFile & Partial<Attachment> }) {
  const t = useText();
  const format = useFormat();
  const api = useApi(file.caseId);
  const [viewing, setViewing] = useState(false);
  const { fileKey, caseId, name, mime } = file;
  const share = useShareFile(file);
  const isPhoto = mime.startsWith('image/');
  const signed = file.signed && t(file.role === 'result' ? 'sealedFile' : 'signedFile');
  const mark = file.outcome ? t(`${file.outcome}Outcome`) : signed;

  function open() {
    if (mime === 'application/pdf')
      router.push({ pathname: '/document/[fileKey]', params: { fileKey, caseId } });
    else if (isPhoto) setViewing(true);
    else share.mutate();
  }

  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Row
            icon={isPhoto ? 'image' : 'description'}
            title={name}
            hint={[file.label, mark, format.bytes(file.sizeBytes)].filter(Boolean).join(' · ')}
            onPress={open}
          />
        </View>
        <IconButton
          icon="share"
          label={t('shareNamed', { name })}
          disabled={share.isPending}
          onPress={() => share.mutate()}
        />
      </View>
      <ErrorNotice error={share.error} />
      <Sheet open={viewing} onClose={() => setViewing(false)} title={name}>
        <Picture
          source={api.imageSource(`/files/${fileKey}`)}
          alt={file.label ?? name}
          style={{ width: '100%', aspectRatio: 0.8 }}
        />
      </Sheet>
    </>
  );
}
