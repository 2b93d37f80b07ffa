import type { DocumentOutline } from '@govproc/core/signing';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { COLUMN, Frame, ListScreen, Screen } from '@/components/layout';
import { Button, Card, ErrorNotice, IconButton, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { ModeSwitch, type ReadingMode } from './Controls';
import { clampZoom, MAX_ZOOM, nextZoom } from './layout';
import { PageWords } from './Page';
import { PageList } from './PageList';
import { useOutline, useShareDocument, type CaseFile } from './queries';
import { useText } from './text';

interface ReaderProps {
  file: CaseFile;
  outline: DocumentOutline;
  start: { page: number; zoom: number };
}

function Reader({ file, outline: { name, pages }, start }: ReaderProps) {
  const t = useText();
  const large = useLargeText();
  const share = useShareDocument(file, name);
  const [mode, setMode] = useState<ReadingMode>('pages');
  const [page, setPage] = useState(pages[start.page - 1] ? start.page : 1);
  const [zoom, setZoom] = useState(clampZoom(start.zoom));
  const total = pages.length;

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
          <ModeSwitch mode={mode} onChange={setMode} />
          {!large && zoomButtons}
        </View>
      </>
    ),
  };

  if (mode === 'text') {
    return (
      <ListScreen
        key={page}
        {...frame}
        title={name}
        subtitle={t('textLeavesOut')}
        // Pages of text have no known height to scroll by, so the list starts at the one being read.
        items={pages.map((_, index) => index + 1).slice(page - 1)}
        top={
          page > 1 && (
            <Button small variant="soft" label={t('fromStart')} onPress={() => setPage(1)} />
          )
        }
        itemKey={String}
        list={{ initialNumToRender: 2 }}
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
      <View className={`flex-row flex-wrap justify-between gap-x-3 py-2 ${COLUMN}`}>
        <Text variant={large ? 'caption' : 'small'} weight="bold" level={1}>
          {name}
        </Text>
        <Text variant={large ? 'caption' : 'small'} tone="muted">
          {t('pageOf', { page, total })}
        </Text>
      </View>
      <PageList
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
  const { fileKey, caseId, page, zoom } = useLocalSearchParams<{
    fileKey: string;
    caseId: string;
    page?: string;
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
  return (
    <Reader
      file={file}
      outline={outline.data}
      start={{ page: Number(page), zoom: Number(zoom) || 1 }}
    />
  );
}
