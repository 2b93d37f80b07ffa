import type { Message } from '@govproc/core/chat';
import { View } from 'react-native';
import { Button, Icon, Row, Text } from '@/components/ui';
import { CaseFile } from '@/features/documents';
import { useCommonText, useErrorText, useFormat } from '@/i18n';
import { ApiError } from '@/services/errors';
import { useLargeText } from '@/theme';
import { dequeue, retry, type Chat, type QueuedMessage } from './outbox';
import { useText } from './text';

export type Entry = Message | QueuedMessage;

const STATE_ICONS = { pending: 'schedule', sent: 'done', failed: 'error' } as const;

export const senderOf = (entry: Entry) => ('sender' in entry ? entry.sender : 'citizen');
export const timeOf = (entry: Entry) => ('sentAt' in entry ? entry.sentAt : entry.writtenAt);

function Failure({ chat, message: { id, failure } }: { chat: Chat; message: QueuedMessage }) {
  const common = useCommonText();
  const errorText = useErrorText();
  if (!failure) return null;
  return (
    <>
      <Text role="alert" variant="small" tone="danger">
        {errorText(new ApiError(failure.status, failure))}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button small variant="quiet" label={common('remove')} onPress={() => dequeue(chat, id)} />
        <Button small variant="outlined" label={common('retry')} onPress={() => retry(chat, id)} />
      </View>
    </>
  );
}

export function Bubble({ chat, entry }: { chat: Chat; entry: Entry }) {
  const t = useText();
  const format = useFormat();
  const large = useLargeText();
  const mine = senderOf(entry) === 'citizen';
  const [stored, queued] = 'state' in entry ? [entry, undefined] : [undefined, entry];
  const state = stored?.state ?? (queued?.failure ? 'failed' : 'pending');
  const stateTone = state === 'failed' ? 'danger' : 'muted';
  const side = mine ? 'self-end rounded-br-md bg-brand-soft' : 'self-start rounded-bl-md bg-card';
  const width = `${large ? 'max-w-[95%]' : 'max-w-[85%]'} ${(stored?.attachment ?? queued?.file) ? 'w-full' : ''}`;
  return (
    <View className={`my-1 gap-1 rounded-card border border-line px-3.5 py-2.5 ${side} ${width}`}>
      {!mine && (
        <Text variant="caption" weight="bold" tone="brand">
          {t('agency')}
        </Text>
      )}
      {stored?.attachment && <CaseFile file={{ ...stored.attachment, caseId: chat.caseId }} />}
      {queued?.file && (
        <Row
          icon="attach-file"
          title={queued.file.name}
          hint={format.bytes(queued.file.sizeBytes)}
        />
      )}
      {!!entry.text && <Text selectable>{entry.text}</Text>}
      <View className="flex-row flex-wrap items-center justify-end gap-x-1.5">
        <Text variant="caption" tone="muted">
          {format.time(timeOf(entry))}
        </Text>
        {mine && (
          <>
            <Icon name={STATE_ICONS[state]} size={14} color={stateTone} />
            <Text variant="caption" weight="semibold" tone={stateTone} aria-live="polite">
              {t(state)}
            </Text>
          </>
        )}
      </View>
      {queued && <Failure chat={chat} message={queued} />}
    </View>
  );
}
