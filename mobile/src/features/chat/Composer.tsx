import { DEFAULT_MIME_TYPES } from '@govproc/core/catalog/rules';
import { LIMITS } from '@govproc/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard, Platform, TextInput, View } from 'react-native';
import { Button, ErrorNotice, IconButton, Notice, Row } from '@/components/ui';
import { useFormat } from '@/i18n';
import { removeFile } from '@/services/file-store';
import { acceptFile, chooseFiles, choosePhotos, takePhoto } from '@/services/files';
import { readStored, store, UNSENT, useStored } from '@/services/storage';
import { useColors } from '@/theme';
import { enqueue, type Chat, type Draft } from './outbox';
import { useText } from './text';

const RULES = { mimeTypes: DEFAULT_MIME_TYPES, maxMB: LIMITS.defaultUploadMB };
const BLANK: Draft = { text: '' };
const SOURCES = [
  ['takePhoto', takePhoto],
  ['choosePhoto', () => choosePhotos(false)],
  ['chooseFile', () => chooseFiles(RULES.mimeTypes, false)],
] as const;

/** What is typed stays on the phone until it is sent. */
function useDraft({ api, caseId }: Chat) {
  const key = [...api.scope, UNSENT, 'chat-draft', caseId];
  function change(part: Partial<Draft>) {
    const draft = { ...BLANK, ...readStored<Draft>(key), ...part };
    void store(key, draft.text || draft.file ? draft : undefined);
  }
  return [useStored<Draft>(key) ?? BLANK, change] as const;
}

export function Composer({ chat, onSent }: { chat: Chat; onSent: () => void }) {
  const t = useText();
  const format = useFormat();
  const colors = useColors();
  const [{ text, file }, change] = useDraft(chat);
  const [choosing, setChoosing] = useState(false);
  const attach = useMutation({
    async mutationFn(pick: typeof takePhoto) {
      setChoosing(false);
      const [picked] = await pick();
      if (picked) change({ file: await acceptFile(picked, RULES) });
    },
  });
  const { length } = text.trim();
  const limit = LIMITS.messageChars;

  function send() {
    void enqueue(chat, { text, file });
    change({ text: '', file: undefined });
    attach.reset();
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
      <ErrorNotice error={attach.error} />
      {length > limit && <Notice tone="danger" text={t('tooLong', { limit, length })} />}
      {choosing && (
        <View className="flex-row flex-wrap gap-2">
          {SOURCES.map(([name, pick]) => (
            <Button
              key={name}
              small
              variant="soft"
              className="grow"
              label={t(name)}
              onPress={() => attach.mutate(pick)}
            />
          ))}
        </View>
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
