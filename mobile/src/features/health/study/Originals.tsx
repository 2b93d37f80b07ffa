import type { StoredFile } from '@govproc/core/cases';
import { useMutation } from '@tanstack/react-query';
import { Card, ErrorNotice, Picture, Row, Text } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import { shareFile } from '@/services/sharing';
import { useDirectoryApi } from '@/state/api';
import { useStudyFiles } from '../queries';
import { useStudyText } from './text';

const THUMBNAIL = { width: 44, height: 56, borderRadius: 6 };

export function Originals({ studyId }: { studyId: string }) {
  const t = useStudyText();
  const common = useCommonText();
  const format = useFormat();
  const api = useDirectoryApi();
  const files = useStudyFiles(studyId);
  const open = useMutation({
    mutationFn: async ({ fileKey, name, mime }: StoredFile) =>
      shareFile({ name, mime, content: await api.download(`/files/${fileKey}`) }),
  });
  return (
    <Card title={t('original')} icon="attach-file">
      {files.isPending && (
        <Text tone="muted">{common(files.isPaused ? 'offlineNothingSaved' : 'loading')}</Text>
      )}
      {files.data?.items.map((file, index) => (
        <Row
          key={index}
          title={t('openOriginal', { name: file.name })}
          hint={
            open.isPending && open.variables === file
              ? common('loading')
              : format.bytes(file.sizeBytes)
          }
          onPress={() => open.mutate(file)}
        >
          {file.mime.startsWith('image/') && (
            <Picture
              alt=""
              contentFit="cover"
              source={api.imageSource(`/files/${file.fileKey}`)}
              style={THUMBNAIL}
            />
          )}
        </Row>
      ))}
      <ErrorNotice error={files.error} onRetry={files.refetch} />
      <ErrorNotice error={open.error} />
    </Card>
  );
}
