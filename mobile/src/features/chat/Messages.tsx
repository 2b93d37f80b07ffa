import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { GiftedChat, IMessage } from 'react-native-gifted-chat';
import { COLUMN, Pending } from '@/components/layout';
import { Button, onDemand, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Bubble, senderOf, timeOf, type Entry } from './Bubble';
import type { Chat } from './outbox';
import { useText } from './text';

interface Line extends IMessage {
  entry: Entry;
}
type ListProps = ComponentProps<typeof GiftedChat<Line>> & { renderLoading: () => ReactNode };
export type ListRef = NonNullable<ListProps['messagesContainerRef']>;

/** About as many as fill a phone. */
const LATEST = 8;

const List = onDemand<ListProps>(
  async () => (await import('@/components/ui/animated')).GiftedChat<Line>,
  (code, { renderLoading }) =>
    code.error || code.isPaused ? <Pending query={code} /> : renderLoading(),
);

const toLine = (entry: Entry): Line => ({
  _id: entry.id,
  text: entry.text,
  createdAt: new Date(timeOf(entry)),
  user: { _id: senderOf(entry) },
  entry,
});
const nothing = () => null;

interface Props {
  chat: Chat;
  /** The newest first. */
  entries: Entry[];
  history: UseInfiniteQueryResult;
  listRef: ListRef;
}

/** The latest messages can be read while the list that scrolls them all is still loading. */
export function Messages({ chat, entries, history, listRef }: Props) {
  const t = useText();
  const format = useFormat();
  const bubble = (entry: Entry) => (
    <View key={entry.id} className={COLUMN}>
      <Bubble chat={chat} entry={entry} />
    </View>
  );
  const latest = () => (
    <View aria-busy className="absolute inset-x-0 bottom-0">
      {entries.slice(0, LATEST).reverse().map(bubble)}
    </View>
  );
  return (
    <View className="flex-1 overflow-hidden">
      <List
        messages={entries.map(toLine)}
        user={{ _id: 'citizen' }}
        messagesContainerRef={listRef}
        renderMessage={({ currentMessage }) => bubble(currentMessage.entry)}
        renderLoading={latest}
        isDayAnimationEnabled={false}
        renderDay={({ createdAt }) => (
          <Text variant="caption" weight="semibold" tone="muted" className="py-2 text-center">
            {format.date(Number(createdAt))}
          </Text>
        )}
        loadEarlierMessagesProps={{
          isAvailable: history.hasNextPage,
          isLoading: history.isFetchingNextPage,
          onPress: () => history.fetchNextPage(),
        }}
        renderLoadEarlier={({ isLoading, onPress }) => (
          <Button
            small
            variant="quiet"
            className="self-center"
            label={t('earlier')}
            busy={isLoading}
            onPress={onPress}
          />
        )}
        listProps={Platform.OS === 'web' ? { tabIndex: 0 } : undefined}
        // The frame holds the composer and makes room for the keyboard, as on every screen.
        renderInputToolbar={nothing}
        renderTypingIndicator={nothing}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ enabled: false }}
      />
    </View>
  );
}
