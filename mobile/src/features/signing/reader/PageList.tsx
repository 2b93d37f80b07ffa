import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, FlatList, Platform, ScrollView, View } from 'react-native';
import { pageAt, stackPages, type PageRow } from './layout';
import { PagePicture } from './Page';
import type { CaseFile } from './queries';
import { usePinch } from './use-pinch';
import { useSize, type Size } from './use-size';

interface Props {
  file: CaseFile;
  pages: Size[];
  /** The page to open at. */
  page: number;
  onPage: (page: number) => void;
  zoom: number;
  onZoom: (zoom: number) => void;
}

// Lets a keyboard scroll pages, which hold nothing to focus.
const FOCUSABLE = Platform.OS === 'web' && { tabIndex: 0 as const };
const NO_ROW = { index: 0, offset: 0, length: 0 };

/** Every page in one scroll. Only those near the window are fetched. */
export function PageList({ file, pages, page, onPage, zoom, onZoom }: Props) {
  const [window, onLayout] = useSize();
  const [firstIndex] = useState(page - 1);
  const { scale, pinching, handlers } = usePinch(zoom, onZoom);
  const width = window.width * zoom;
  const rows = stackPages(pages, width);

  const across = useRef<ScrollView>(null);
  const down = useRef<FlatList<PageRow>>(null);
  const view = useRef({ x: 0, y: rows[firstIndex]?.offset ?? 0, width, zoom });
  const target = useRef<{ x?: number; y?: number }>({});
  // What was in the middle of the window stays there through a zoom, and on top through a rotation.
  useLayoutEffect(() => {
    const before = view.current;
    if (before.width === width) return;
    const growth = width / before.width;
    const shift = (zoom / before.zoom - 1) / 2;
    const x = Math.max(0, before.x * growth + window.width * shift);
    const y = before.y > 0 ? Math.max(0, before.y * growth + window.height * shift) : 0;
    view.current = { x, y, width, zoom };
    target.current = { x, y };
    across.current?.scrollTo({ x, animated: false });
    down.current?.scrollToOffset({ offset: y, animated: false });
  }, [width, zoom, window]);

  /** Android scrolls before it applies a new layout, and so stops short at the old size. */
  function scrollAgain(axis: 'x' | 'y') {
    const offset = target.current[axis];
    if (offset === undefined) return;
    target.current[axis] = undefined;
    if (axis === 'x') across.current?.scrollTo({ x: offset, animated: false });
    else down.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <View
      className="flex-1 overflow-hidden border-t border-line bg-line"
      onLayout={onLayout}
      {...handlers}
    >
      <Animated.View style={{ flex: 1, transform: [{ scale }] }}>
        <ScrollView
          ref={across}
          horizontal
          bounces={false}
          onContentSizeChange={() => scrollAgain('x')}
          scrollEnabled={!pinching}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => (view.current.x = nativeEvent.contentOffset.x)}
          {...FOCUSABLE}
        >
          <FlatList
            ref={down}
            data={rows}
            style={{ width }}
            className="web:touch-pan-x web:touch-pan-y"
            keyExtractor={({ index }) => String(index)}
            getItemLayout={(_, index) => rows[index] ?? NO_ROW}
            initialScrollIndex={firstIndex}
            initialNumToRender={2}
            maxToRenderPerBatch={2}
            windowSize={3}
            onContentSizeChange={() => scrollAgain('y')}
            scrollEnabled={!pinching}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              // A browser reports a scroll's end late, and as 0 if the list has gone by then.
              if (!down.current) return;
              view.current.y = contentOffset.y;
              onPage(pageAt(rows, contentOffset.y, window.height));
            }}
            renderItem={({ item }) => (
              <View className="items-center justify-end" style={{ height: item.length }}>
                <PagePicture
                  file={file}
                  page={item.index + 1}
                  width={item.width}
                  height={item.height}
                />
              </View>
            )}
            {...FOCUSABLE}
          />
        </ScrollView>
      </Animated.View>
    </View>
  );
}
