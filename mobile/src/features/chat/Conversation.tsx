import type { CaseDetail } from '@govproc/core/cases';
import { takesMessages } from '@govproc/core/chat/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef, type ComponentProps } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import type { GiftedChat, IMessage } from 'react-native-gifted-chat';
import { COLUMN, Frame, lazyPart, Pending } from '@/components/layout';
import { ScreenTop } from '@/components/layout/ScreenTop';
import { Button, EmptyState, Notice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useApi } from '@/state/api';
import { useLargeText } from '@/theme';
import { Bubble, senderOf, timeOf, type Entry } from './Bubble';
import { useLiveChat } from './ChatOutbox';
import { Composer } from './Composer';
import { historyQuery } from './history';
import { useQueue } from './outbox';
import { useText } from './text';

interface Line extends IMessage {
  entry: Entry;
}
type MessagesProps = ComponentProps<typeof GiftedChat<Line>>;
type ListRef = NonNullable<MessagesProps['messagesContainerRef']>;

const Messages = lazyPart<MessagesProps>(
  async () => (await import('@/components/ui/animated')).GiftedChat<Line>,
);

const toLine = (entry: Entry): Line => ({
  _id: entry.id,
  text: entry.text,
  createdAt: new Date(timeOf(entry)),
  user: { _id: senderOf(entry) },
  entry,
});
const nothing = () => null;

export function Conversation({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const format = useFormat();
  const large = useLargeText();
  const chat = { api: useApi(), caseId: detail.id };
  const history = useInfiniteQuery(historyQuery(chat));
  const queue = useQueue(chat);
  const list = useRef(null) as unknown as ListRef;
  useLiveChat(chat);

  const stored = history.data?.pages.flatMap(({ items }) => items) ?? [];
  // When its ack is lost, a message is stored and still queued.
  const unsent = queue.filter(({ id }) => !stored.some((message) => message.id === id));
  const lines = [...unsent.reverse(), ...stored].map(toLine);
  const open = takesMessages(detail.status);

  return (
    <Frame
      footer={
        open ? (
          <Composer
            chat={chat}
            onSent={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        ) : (
          <Notice tone="neutral" icon="lock" text={t('closed')} />
        )
      }
    >
      <View className={`gap-2 pb-1 pt-3 ${COLUMN}`}>
        <Text variant="section" level={1}>
          {large ? t('title') : t('about', { number: detail.number })}
        </Text>
        {!large && (
          <Text variant="small" tone="muted" className="-mt-2">
            {detail.procedureName}
          </Text>
        )}
        <ScreenTop query={lines.length > 0 ? { ...history, data: lines } : history} />
      </View>
      {lines.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          {...(Platform.OS === 'web' && { tabIndex: 0 })}
        >
          <View className={`py-2 ${COLUMN}`}>
            {history.data ? (
              <EmptyState
                icon="forum"
                title={t('none')}
                message={open ? t('noneHint') : undefined}
              />
            ) : (
              <Pending query={history} />
            )}
          </View>
        </ScrollView>
      ) : (
        <Messages
          messages={lines}
          user={{ _id: 'citizen' }}
          messagesContainerRef={list}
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
      )}
    </Frame>
  );
}
