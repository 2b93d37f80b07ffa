import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Loadable } from '@/components/layout';
import { ErrorNotice, Notice, Picture, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useOnline } from '@/services/network';
import { SHADOWS, useColors } from '@/theme';
import { usePagePicture, usePageText, type CaseFile } from './queries';
import { useText } from './text';

interface PageProps {
  file: CaseFile;
  /** From 1. */
  page: number;
  onShown?: (fileKey: string) => void;
}

function Waiting({ query }: { query: Loadable<unknown> }) {
  const common = useCommonText();
  const { brand } = useColors();
  const online = useOnline();
  if (!online)
    return <Notice tone="warning" icon="cloud-off" text={common('offlineNothingSaved')} />;
  if (query.error && !query.isFetching)
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  return <ActivityIndicator aria-label={common('loading')} color={brand} />;
}

export function PagePicture({
  file,
  page,
  onShown,
  width,
  height,
}: PageProps & { width: number; height: number }) {
  const t = useText();
  const picture = usePagePicture(file, page, width);
  return (
    <View
      // Not an array: nativewind adds each class to it for good, so the padding would stay.
      style={{ ...SHADOWS.card, width, height }}
      className={picture.data ? 'bg-paper' : 'justify-center bg-card p-3'}
    >
      {picture.data ? (
        <Picture
          source={picture.data}
          alt={t('pictureOf', { page })}
          style={{ width, height }}
          contentFit="fill"
          onLoad={() => onShown?.(file.fileKey)}
        />
      ) : (
        <Waiting query={picture} />
      )}
    </View>
  );
}

export function PageWords({ file, page, onShown }: PageProps) {
  const t = useText();
  const words = usePageText(file, page);
  const paragraphs = words.data?.paragraphs;
  useEffect(() => {
    if (paragraphs?.length) onShown?.(file.fileKey);
  }, [paragraphs, onShown, file.fileKey]);

  if (!paragraphs) {
    return (
      <View className="min-h-80 justify-center">
        <Waiting query={words} />
      </View>
    );
  }
  if (paragraphs.length === 0) return <Text tone="muted">{t('noText')}</Text>;
  return (
    <View className="gap-2">
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
