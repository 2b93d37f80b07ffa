import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { Platform, View } from 'react-native';
import { GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { COLUMN } from '@/components/layout';
import { Button, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { Bubble, senderOf, timeOf, type Entry } from './Bubble';
import type { Chat } from './outbox';
import { useText } from './text';

interface Line extends IMessage {
  entry: Entry;
}
export type ListRef = NonNullable<ComponentProps<typeof GiftedChat<Line>>['messagesContainerRef']>;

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

export function Messages({ chat, entries, history, listRef }: Props) {
  const t = useText();
  const format = useFormat();
  return (
    <View className="flex-1 overflow-hidden">
      <GiftedChat<Line>
        messages={entries.map(toLine)}
        user={{ _id: 'citizen' }}
        messagesContainerRef={listRef}
        renderMessage={({ currentMessage }) => (
          <View className={COLUMN}>
            <Bubble chat={chat} entry={currentMessage.entry} />
          </View>
        )}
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
