import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Loadable } from '@/components/layout';
import { ErrorNotice, Notice, Picture, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useOnline } from '@/services/network';
import { SHADOWS, useColors } from '@/theme';
import { notePage, useBox, useNoteFailure } from './place';
import { usePagePicture, usePageText, type CaseFile } from './queries';
import { useText } from './text';

interface PageProps {
  file: CaseFile;
  /** From 1. */
  page: number;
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

const percent = (share: number) => `${share * 100}%` as const;

function BoxOutline({ file, page }: PageProps) {
  const box = useBox(file.fileKey);
  if (box?.page !== page || !box.rect) return null;
  const { left, top, width, height } = box.rect;
  return (
    <View
      testID="signature-box"
      className="absolute rounded-sm border-2 border-brand"
      style={{
        left: percent(left),
        top: percent(top),
        width: percent(width),
        height: percent(height),
      }}
    />
  );
}

export function PagePicture({
  file,
  page,
  width,
  height,
}: PageProps & { width: number; height: number }) {
  const t = useText();
  const picture = usePagePicture(file, page, width);
  useNoteFailure(file.fileKey, page, picture.error);
  return (
    <View
      // Not an array: nativewind adds each class to it for good, so the padding would stay.
      style={{ ...SHADOWS.card, width, height }}
      className={picture.data ? 'bg-paper' : 'justify-center bg-card p-3'}
    >
      {picture.data ? (
        <>
          <Picture
            source={picture.data}
            alt={t('pictureOf', { page })}
            style={{ width, height }}
            contentFit="fill"
            onLoad={() => notePage(file.fileKey, page, 'shown')}
          />
          <BoxOutline file={file} page={page} />
        </>
      ) : (
        <Waiting query={picture} />
      )}
    </View>
  );
}

export function PageWords({ file, page }: PageProps) {
  const t = useText();
  const words = usePageText(file, page);
  const paragraphs = words.data?.paragraphs;
  useEffect(() => {
    if (paragraphs?.length) notePage(file.fileKey, page, 'shown');
  }, [paragraphs, file.fileKey, page]);
  useNoteFailure(file.fileKey, page, words.error);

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
