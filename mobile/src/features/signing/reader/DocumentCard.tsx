import type { MarkBox } from '@govproc/core/signing';
import { useState } from 'react';
import { View } from 'react-native';
import { Pending } from '@/components/layout';
import { Button, Card, IconButton, Text, Touchable } from '@/components/ui';
import { ModeSwitch, Pager, type ReadingMode } from './Controls';
import { PagePicture, PageWords } from './Page';
import { turnTo, usePage, useShowBox } from './place';
import { openDocument, useOutline, type CaseFile } from './queries';
import { useText } from './text';
import { useSize } from './use-size';

/** A page at a time, so that what follows the card stays near however long the document is. */
export function DocumentCard({ file, box }: { file: CaseFile; box: MarkBox }) {
  const t = useText();
  const outline = useOutline(file);
  const [mode, setMode] = useState<ReadingMode>('pages');
  const page = usePage(file.fileKey);
  useShowBox(file.fileKey, box);
  const [{ width }, onLayout] = useSize();
  const paper = outline.data?.pages[page - 1];
  if (!outline.data || !paper) return <Pending query={outline} />;

  function showBox() {
    setMode('pages');
    turnTo(file.fileKey, box.page ?? page);
  }

  return (
    <Card title={outline.data.name}>
      <View className="flex-row flex-wrap items-center justify-between">
        <ModeSwitch mode={mode} onChange={setMode} />
        <IconButton
          icon="zoom-in"
          className="ml-auto"
          label={t('zoomIn')}
          onPress={() => openDocument(file, { zoom: 2 })}
        />
      </View>
      <View className="-mx-3 gap-1 rounded-xl bg-inset p-1">
        <Pager
          page={page}
          total={outline.data.pages.length}
          onChange={(next) => turnTo(file.fileKey, next)}
        />
        {mode === 'text' ? (
          <View className="rounded-lg bg-card p-3">
            <PageWords file={file} page={page} />
          </View>
        ) : (
          <Touchable
            aria-label={t('fullScreen')}
            onLayout={onLayout}
            onPress={() => openDocument(file)}
            className="overflow-hidden rounded-lg"
          >
            <PagePicture
              key={page}
              file={file}
              page={page}
              width={width}
              height={(width * paper.height) / paper.width}
            />
          </Touchable>
        )}
      </View>
      {mode === 'text' && (
        <Text variant="small" tone="muted" className="text-center">
          {t('textLeavesOut')}
        </Text>
      )}
      {!!box.rect && (mode === 'text' || box.page !== page) && (
        <Button small variant="soft" icon="draw" label={t('showBox')} onPress={showBox} />
      )}
    </Card>
  );
}
