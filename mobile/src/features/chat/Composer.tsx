import { LIMITS } from '@govproc/core/limits';
import { useState } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { ErrorNotice, IconButton, Notice, Row } from '@/components/ui';
import { SourceButtons, sourcesFor } from '@/features/documents';
import { useFormat } from '@/i18n';
import { removeFile } from '@/services/file-store';
import { useColors } from '@/theme';
import { enqueue, type Chat } from './outbox';
import { useText } from './text';
import { RULES, useDraft } from './use-draft';

export function Composer({ chat, onSent }: { chat: Chat; onSent: () => void }) {
  const t = useText();
  const format = useFormat();
  const colors = useColors();
  const { text, file, change, attach, attachError, clear } = useDraft(chat);
  const [choosing, setChoosing] = useState(false);
  const { length } = text.trim();
  const limit = LIMITS.messageChars;

  function send() {
    void enqueue(chat, { text, file });
    clear();
    onSent();
  }

  function toggleSources() {
    // With large text, they do not fit above the keyboard.
    Keyboard.dismiss();
    setChoosing(!choosing);
  }

  function detach(id: string) {
    change({ file: undefined });
    void removeFile(id);
  }

  return (
    <>
      <ErrorNotice error={attachError} />
      {length > limit && <Notice tone="danger" text={t('tooLong', { limit, length })} />}
      {choosing && (
        <SourceButtons
          sources={sourcesFor(RULES)}
          onPick={(source) => {
            setChoosing(false);
            attach(source);
          }}
        />
      )}
      {file && (
        <Row icon="attach-file" title={file.name} hint={format.bytes(file.sizeBytes)}>
          <IconButton
            icon="close"
            color="muted"
            label={t('removeNamed', { name: file.name })}
            onPress={() => detach(file.id)}
          />
        </Row>
      )}
      <View className="-mx-2 flex-row items-end gap-1">
        <IconButton
          icon={choosing ? 'close' : 'attach-file'}
          label={t('attach')}
          aria-expanded={choosing}
          disabled={!!file}
          onPress={toggleSources}
        />
        <TextInput
          multiline
          // A browser's box starts at two lines and does not grow unless it is told to.
          {...(Platform.OS === 'web' && { rows: 1 })}
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={(typed) => change({ text: typed })}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl border border-outline bg-card px-3.5 py-2.5 font-regular text-[16px] text-ink web:leading-snug web:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          label={t('send')}
          disabled={length > limit || (length === 0 && !file)}
          onPress={send}
        />
      </View>
    </>
  );
}
