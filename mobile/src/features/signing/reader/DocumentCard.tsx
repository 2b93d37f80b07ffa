import { useState } from 'react';
import { View } from 'react-native';
import { Pending } from '@/components/layout';
import { Card, IconButton, Text, Touchable } from '@/components/ui';
import { ModeSwitch, Pager, type ReadingMode } from './Controls';
import { PagePicture, PageWords } from './Page';
import { openDocument, useOutline, type CaseFile } from './queries';
import { useText } from './text';
import { useSize } from './use-size';

/** A page at a time, so that what follows the card stays near however long the document is. */
export function DocumentCard({
  file,
  onShown,
}: {
  file: CaseFile;
  onShown: (fileKey: string) => void;
}) {
  const t = useText();
  const outline = useOutline(file);
  const [mode, setMode] = useState<ReadingMode>('pages');
  const [page, setPage] = useState(1);
  const [{ width }, onLayout] = useSize();
  const paper = outline.data?.pages[page - 1];
  if (!outline.data || !paper) return <Pending query={outline} />;

  return (
    <Card title={outline.data.name}>
      <View className="flex-row flex-wrap items-center justify-between">
        <ModeSwitch mode={mode} onChange={setMode} />
        <IconButton
          icon="zoom-in"
          className="ml-auto"
          label={t('zoomIn')}
          onPress={() => openDocument(file, { page, zoom: 2 })}
        />
      </View>
      <View className="-mx-2 gap-1.5 rounded-xl bg-inset p-1.5">
        <Pager page={page} total={outline.data.pages.length} onChange={setPage} />
        {mode === 'text' ? (
          <View className="rounded-lg bg-card p-3">
            <PageWords file={file} page={page} onShown={onShown} />
          </View>
        ) : (
          <Touchable
            aria-label={t('fullScreen')}
            onLayout={onLayout}
            onPress={() => openDocument(file, { page })}
            className="overflow-hidden rounded-lg"
          >
            <PagePicture
              key={page}
              file={file}
              page={page}
              width={width}
              height={(width * paper.height) / paper.width}
              onShown={onShown}
            />
          </Touchable>
        )}
      </View>
      {mode === 'text' && (
        <Text variant="small" tone="muted" className="text-center">
          {t('textLeavesOut')}
        </Text>
      )}
    </Card>
  );
}
