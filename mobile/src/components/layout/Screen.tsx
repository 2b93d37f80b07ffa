import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  Platform,
  RefreshControl,
  ScrollView,
  View,
  type FlatListProps,
} from 'react-native';
import { useColors } from '@/theme';
import { COLUMN, Frame, useBottomRoom, type FrameProps } from './Frame';
import { Pending, type Loadable } from './Pending';
import { useKeepPlace } from './reveal';
import { ScreenTop, type ScreenTopProps } from './ScreenTop';

/** What both kinds of scrolling screen share: room at the end, and pull to refresh. */
function useScrolling(query: Loadable<unknown> | undefined, footer: ReactNode) {
  const { brand } = useColors();
  const [pulled, setPulled] = useState(false);
  const refresh = () => {
    setPulled(true);
    void query?.refetch().finally(() => setPulled(false));
  };
  return {
    keyboardShouldPersistTaps: 'handled' as const,
    onLayout: useKeepPlace(),
    contentContainerStyle: { paddingTop: 16, paddingBottom: useBottomRoom(!!footer) },
    // A keyboard can then scroll a page that has nothing else to focus.
    ...(Platform.OS === 'web' && { tabIndex: 0 as const }),
    refreshControl:
      query && Platform.OS !== 'web' ? (
        <RefreshControl
          refreshing={pulled && query.isFetching}
          onRefresh={refresh}
          tintColor={brand}
          colors={[brand]}
        />
      ) : undefined,
  };
}

interface ScreenProps<Data> extends FrameProps, ScreenTopProps {
  /** Until it has data, the screen shows its loading, offline or error state. */
  query?: Loadable<Data>;
  children?: ReactNode | ((data: Data) => ReactNode);
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen. Its children scroll, 12 apart. */
export function Screen<Data>({
  query,
  children,
  scrollRef,
  title,
  subtitle,
  offlineText,
  ...frame
}: ScreenProps<Data>) {
  const scrolling = useScrolling(query, frame.footer);
  const content = () => {
    if (query && query.data === undefined) return <Pending query={query} />;
    return typeof children === 'function' ? children(query?.data as Data) : children;
  };
  return (
    <Frame {...frame}>
      <ScrollView ref={scrollRef} {...scrolling}>
        <View className={`gap-3 ${COLUMN}`}>
          <ScreenTop {...{ title, subtitle, offlineText, query }} />
          {content()}
        </View>
      </ScrollView>
    </Frame>
  );
}

interface ListScreenProps<Item> extends FrameProps, ScreenTopProps {
  query?: Loadable<unknown>;
  items: readonly Item[] | undefined;
  itemKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, above its items. */
  top?: ReactNode;
  /** Scrolls with the list, under its items. */
  bottom?: ReactNode;
  /** Shown when the data has loaded and there are no items. */
  empty?: ReactNode;
  /** Anything else for the list itself, such as `onEndReached`. */
  list?: Partial<FlatListProps<Item>> & { ref?: Ref<FlatList<Item>> };
}

/** `Screen` for a list of any length: only the rows near the window are drawn. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { query, items, itemKey, renderItem, top, bottom, empty, list, ...rest } = props;
  const { title, subtitle, offlineText, ...frame } = rest;
  const scrolling = useScrolling(query, frame.footer);
  const block = `gap-3 pb-3 ${COLUMN}`;
  return (
    <Frame {...frame}>
      <FlatList
        data={items}
        keyExtractor={itemKey}
        renderItem={({ item, index }) => <View className={block}>{renderItem(item, index)}</View>}
        initialNumToRender={6}
        windowSize={7}
        ListHeaderComponent={
          <View className={block}>
            <ScreenTop {...{ title, subtitle, offlineText, query }} />
            {top}
          </View>
        }
        ListEmptyComponent={
          <View className={block}>
            {query && query.data === undefined ? <Pending query={query} /> : empty}
          </View>
        }
        ListFooterComponent={bottom ? <View className={block}>{bottom}</View> : null}
        {...scrolling}
        {...list}
      />
    </Frame>
  );
}
