import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button, ErrorNotice, Icon, Picture, ProgressBar, Text } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import { fileUri, type LocalFile } from '@/services/file-store';
import { useLargeText } from '@/theme';
import { useText } from './text';
import type { SlotEntry } from './use-documents';

/** A small preview of a file that is on the phone. */
export function Thumbnail({ file }: { file: LocalFile }) {
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', file.id],
    queryFn: () => fileUri(file),
    // What the phone could not convert, it may not be able to draw.
    enabled: file.mime.startsWith('image/') && !file.convertTo,
  });
  return (
    <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-lg bg-card">
      {uri ? (
        <Picture source={uri} alt="" contentFit="cover" style={{ width: 56, height: 56 }} />
      ) : (
        <Icon name={file.mime === 'application/pdf' ? 'picture-as-pdf' : 'description'} size={28} />
      )}
    </View>
  );
}

interface Props {
  entry: SlotEntry;
  onReplace: () => void;
  onRemove: () => void;
}

export function FileStrip({
  entry: { file, uploadStatus, share, error, retry },
  onReplace,
  onRemove,
}: Props) {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const large = useLargeText();
  const done = uploadStatus === 'done';
  const { name } = file;
  return (
    <View className={`gap-1 rounded-xl px-2.5 pt-2.5 ${done ? 'bg-success-soft' : 'bg-inset'}`}>
      <View className={large ? 'gap-1' : 'flex-row items-center gap-3'}>
        <Thumbnail file={file} />
        <View className="shrink grow gap-0.5">
          <Text variant="small" weight="bold">
            {name}
          </Text>
          <Text variant="small" tone={done ? 'success' : 'muted'} aria-live="polite">
            {`${format.bytes(file.sizeBytes)} · ${t(uploadStatus)}`}
          </Text>
          {uploadStatus === 'uploading' && <ProgressBar label={t('uploading')} share={share} />}
        </View>
      </View>
      <ErrorNotice error={error} onRetry={retry} />
      <View className="flex-row flex-wrap justify-end">
        <Button
          small
          variant="quiet"
          label={t('replace')}
          aria-label={t('replaceNamed', { name })}
          onPress={onReplace}
        />
        <Button
          small
          variant="quiet"
          label={common('remove')}
          aria-label={t('removeNamed', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
