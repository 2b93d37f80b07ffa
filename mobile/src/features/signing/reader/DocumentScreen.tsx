import type { DocumentOutline } from '@govproc/core/signing';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View, type ViewToken } from 'react-native';
import { COLUMN, Frame, ListScreen, Screen } from '@/components/layout';
import { Button, Card, ErrorNotice, IconButton, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { ModeSwitch, PageNumber, type ReadingMode } from './Controls';
import { clampZoom, MAX_ZOOM, nextZoom } from './layout';
import { PageWords } from './Page';
import { PageList } from './PageList';
import { turnTo, usePage } from './place';
import { useOutline, useShareDocument, type CaseFile } from './queries';
import { useText } from './text';

interface ReaderProps {
  file: CaseFile;
  outline: DocumentOutline;
  startZoom: number;
}

const BEING_READ = { viewAreaCoveragePercentThreshold: 30 };

/** The page being read. It becomes the file's place when the reader closes. */
function useOwnPage(fileKey: string) {
  const [page, setPage] = useState(usePage(fileKey));
  const latest = useRef(page);
  useEffect(() => {
    latest.current = page;
  }, [page]);
  useEffect(() => () => turnTo(fileKey, latest.current), [fileKey]);
  return [page, setPage] as const;
}

function Reader({ file, outline: { name, pages }, startZoom }: ReaderProps) {
  const t = useText();
  const large = useLargeText();
  const share = useShareDocument(file, name);
  const [mode, setMode] = useState<ReadingMode>('pages');
  const [page, setPage] = useOwnPage(file.fileKey);
  // Each view is laid out from the page at which it opens, so a jump opens it anew.
  const [opening, setOpening] = useState({ page, count: 0 });
  const [zoom, setZoom] = useState(clampZoom(startZoom));
  const total = pages.length;

  function openAt(target: number) {
    setPage(target);
    setOpening({ page: target, count: opening.count + 1 });
  }
  function switchTo(next: ReadingMode) {
    setMode(next);
    openAt(page);
  }
  // A list refuses to have this replaced.
  const followText = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<number>[] }) => {
      if (first) setPage(first.item);
    },
    [setPage],
  );

  const zoomButtons = mode === 'pages' && (
    <View className="flex-row">
      <IconButton
        icon="zoom-out"
        label={t('zoomOut')}
        disabled={zoom <= 1}
        onPress={() => setZoom(nextZoom(zoom, -1))}
      />
      <IconButton
        icon="zoom-in"
        label={t('zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => setZoom(nextZoom(zoom, 1))}
      />
    </View>
  );
  // Enlarged text fills the footer, and frees the header of the agency's name.
  const frame = {
    actions: (
      <>
        {large && zoomButtons}
        <IconButton
          icon="share"
          label={t('share')}
          disabled={share.isPending}
          onPress={() => share.mutate()}
        />
      </>
    ),
    footer: (
      <>
        <ErrorNotice error={share.error} />
        <View className="flex-row justify-between">
          <ModeSwitch mode={mode} onChange={switchTo} />
          {!large && zoomButtons}
        </View>
      </>
    ),
  };

  if (mode === 'text') {
    return (
      <ListScreen
        key={opening.count}
        {...frame}
        title={name}
        subtitle={t('textLeavesOut')}
        // Pages of text have no known height to scroll by, so the list starts at the one being read.
        items={pages.map((_, index) => index + 1).slice(opening.page - 1)}
        top={
          total > 1 && (
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <PageNumber page={opening.page} total={total} onChange={openAt} />
              {opening.page > 1 && (
                <Button small variant="soft" label={t('fromStart')} onPress={() => openAt(1)} />
              )}
            </View>
          )
        }
        itemKey={String}
        list={{
          initialNumToRender: 2,
          viewabilityConfig: BEING_READ,
          onViewableItemsChanged: followText,
        }}
        renderItem={(number) => (
          <Card title={t('pageOf', { page: number, total })}>
            <PageWords file={file} page={number} />
          </Card>
        )}
      />
    );
  }
  return (
    <Frame {...frame}>
      <View className={`flex-row flex-wrap items-center justify-between gap-x-3 py-1 ${COLUMN}`}>
        <Text variant={large ? 'caption' : 'small'} weight="bold" level={1}>
          {name}
        </Text>
        <PageNumber page={page} total={total} onChange={openAt} />
      </View>
      <PageList
        key={opening.count}
        file={file}
        pages={pages}
        page={page}
        onPage={setPage}
        zoom={zoom}
        onZoom={setZoom}
      />
    </Frame>
  );
}

export function DocumentScreen() {
  const t = useText();
  const { fileKey, caseId, zoom } = useLocalSearchParams<{
    fileKey: string;
    caseId?: string;
    zoom?: string;
  }>();
  const file = { fileKey, caseId };
  const outline = useOutline(file);
  // A PDF that needs a password can still be opened in another app.
  const share = useShareDocument(file, `${t('document')}.pdf`);
  if (!outline.data) {
    const actions = <IconButton icon="share" label={t('share')} onPress={() => share.mutate()} />;
    return (
      <Screen
        title={t('document')}
        query={outline}
        actions={outline.error && actions}
        footer={share.error && <ErrorNotice error={share.error} />}
      />
    );
  }
  return <Reader file={file} outline={outline.data} startZoom={Number(zoom) || 1} />;
}
