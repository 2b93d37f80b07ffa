import type { DocRequirement, Procedure } from '@govproc/core/catalog';
import { linksIn, withoutMarks } from '@govproc/core/markdown';
import { View } from 'react-native';
import { Card, Checkbox, Hint, Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import type { Api } from '@/services/api';
import { formatNames } from '@/services/file-types';
import { feelSelection } from '@/services/haptics';
import { readStored, store, useStored } from '@/services/storage';
import type { StorageKey } from '@/services/storage-key';
import { useApi } from '@/state/api';
import { openProcedure } from '../links';
import { useTranslatedProcedure } from '../queries';
import { ShowMore } from '../ShowMore';
import { checklistEntries, progressOf, type Entry } from './checklist-entries';
import { useRuleText } from './rule-text';
import { useDetailText } from './text';

const FIRST_ENTRIES = 12;

const ticksKey = (api: Api, procedureId: string) => [...api.scope, 'checklists', procedureId];

function setTicks(storageKey: StorageKey, entryKeys: string[], ticked: boolean) {
  feelSelection();
  const others = (readStored<string[]>(storageKey) ?? []).filter((key) => !entryKeys.includes(key));
  void store(storageKey, ticked ? [...others, ...entryKeys] : others);
}

function Issuer({ id }: { id: string }) {
  const t = useDetailText();
  const issuer = useTranslatedProcedure(id);
  if (!issuer) return null;
  return (
    <Touchable
      role="link"
      onPress={() => openProcedure(id)}
      className="mb-2 ml-9 flex-row items-center gap-1 rounded-xl bg-brand-soft py-1.5 pl-3 pr-1"
    >
      <Text variant="small" weight="semibold" tone="brand" className="flex-1">
        {t('getIt', { name: issuer.name })}
      </Text>
      <Icon name="chevron-right" size={20} color="brand" />
    </Touchable>
  );
}

function Progress({ done, total, open }: ReturnType<typeof progressOf>) {
  const t = useDetailText();
  const complete = done === total && !open;
  const label = complete ? t('allReady') : t('ready', { done, total });
  if (total === 0) return null;
  return (
    <View className="gap-1.5">
      <Text variant="small" weight="semibold" tone={complete ? 'success' : 'muted'}>
        {open ? `${label} · ${t('moreMayApply')}` : label}
      </Text>
      <ProgressBar label={label} share={done / total} />
    </View>
  );
}

interface Props {
  published: Procedure;
  /** In the reader's language and, once they have answered, with only what applies to them. */
  procedure: Procedure;
}

export function Checklist({ published, procedure }: Props) {
  const t = useDetailText();
  const common = useCommonText();
  const format = useFormat();
  const ruleText = useRuleText(procedure);
  const storageKey = ticksKey(useApi(), procedure.id);
  const ticks = new Set(useStored<string[]>(storageKey));
  const entries = checklistEntries(published, procedure, t('alsoNeeded'));
  if (entries.length === 0) return null;

  const progress = progressOf(entries, ticks);
  const limitsOf = ({ mimeTypes, maxMB }: DocRequirement) =>
    t('fileLimits', { formats: formatNames(mimeTypes), size: format.number(maxMB) });
  const [first, ...others] = procedure.requiredDocs.map(limitsOf);
  const shared = others.length > 0 && others.every((limits) => limits === first) && first;

  function hintOf(document: DocRequirement): string {
    const { hint = '', required, minFiles = 1 } = document;
    const terms = [
      !required && common('optional'),
      minFiles > 1 && t('files', { count: minFiles }),
      !shared && limitsOf(document),
    ];
    return [withoutMarks(hint), terms.filter(Boolean).join(' · ')].filter(Boolean).join('\n');
  }

  function draw({ key, label, written = '', kind, under, document }: Entry) {
    if (kind === 'heading') {
      return (
        <Text
          key={key}
          variant="small"
          weight="bold"
          tone="brand"
          level={3}
          className="pb-0.5 pt-3"
        >
          {label}
        </Text>
      );
    }
    if (kind === 'case') {
      const lines = entries.flatMap((entry) => (entry.under === key ? entry.key : []));
      return (
        <View key={key} className="mt-2 rounded-field bg-inset px-3">
          <Checkbox
            label={label}
            hint={t('myCase')}
            checked={progress.chosen.has(key)}
            onChange={(mine) => setTicks(storageKey, mine ? [key] : [key, ...lines], mine)}
          />
        </View>
      );
    }
    const links = [...new Set(linksIn(`${written}\n${document?.hint ?? ''}`))];
    return (
      <View key={key} className={under ? 'ml-3' : ''}>
        <Checkbox
          plain={!document}
          label={label}
          hint={document && hintOf(document)}
          checked={ticks.has(key)}
          onChange={(checked) => setTicks(storageKey, [key], checked)}
        >
          {document?.when && (
            <View className="mt-1.5 self-start rounded-lg bg-brand-soft px-2 py-1">
              <Text variant="caption" weight="semibold" tone="brand">
                {ruleText(document.when, document.required ? 'neededIf' : 'onlyIf')}
              </Text>
            </View>
          )}
        </Checkbox>
        {/* A tap on the line ticks it, so its links stand below. */}
        {links.map((link) => (
          <View key={link} className="-mt-1 mb-2 ml-9">
            <Hint text={link} />
          </View>
        ))}
        {!!document?.issuedBy && <Issuer id={document.issuedBy} />}
      </View>
    );
  }

  return (
    <Card title={t('documents')} icon="fact-check">
      <Progress {...progress} />
      <View>
        <ShowMore items={entries} first={FIRST_ENTRIES}>
          {draw}
        </ShowMore>
      </View>
      {!!shared && (
        <Text variant="small" tone="muted" className="border-t border-line pt-3">
          {t('eachFile', { limits: shared })}
        </Text>
      )}
    </Card>
  );
}
