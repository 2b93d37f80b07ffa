import type { CaseDetail } from '@govproc/core/cases';
import { takesMessages } from '@govproc/core/chat';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { COLUMN, Frame, Pending } from '@/components/layout';
import { ScreenTop } from '@/components/layout/ScreenTop';
import { EmptyState, Notice, Text } from '@/components/ui';
import { useApi } from '@/state/api';
import { useLargeText } from '@/theme';
import { useLiveChat } from './ChatOutbox';
import { Composer } from './Composer';
import { historyQuery } from './history';
import { Messages, type ListRef } from './Messages';
import { useQueue } from './outbox';
import { useText } from './text';

export function Conversation({ detail }: { detail: CaseDetail }) {
  const t = useText();
  const large = useLargeText();
  const chat = { api: useApi(), caseId: detail.id };
  const history = useInfiniteQuery(historyQuery(chat));
  const queue = useQueue(chat);
  const list = useRef(null) as unknown as ListRef;
  useLiveChat(chat);

  const stored = history.data?.pages.flatMap(({ items }) => items) ?? [];
  // When its ack is lost, a message is stored and still queued.
  const unsent = queue.filter(({ id }) => !stored.some((message) => message.id === id));
  const entries = [...unsent.reverse(), ...stored];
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
        <ScreenTop query={entries.length > 0 ? { ...history, data: entries } : history} />
      </View>
      {entries.length === 0 ? (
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
        <Messages chat={chat} entries={entries} history={history} listRef={list} />
      )}
    </Frame>
  );
}
