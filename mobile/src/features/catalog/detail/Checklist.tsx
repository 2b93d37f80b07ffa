import type { Catalog, DocRequirement, Procedure } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Card, Checkbox, Icon, ProgressBar, Text, Touchable } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import type { Api } from '@/services/api';
import { formatNames } from '@/services/file-types';
import { feelSelection } from '@/services/haptics';
import { readStored, store, useStored } from '@/services/storage';
import type { StorageKey } from '@/services/storage-key';
import { useApi } from '@/state/api';
import { openProcedure } from '../links';
import { findProcedure } from '../queries';
import { ShowMore } from '../ShowMore';
import { checklistEntries, isNeeded, type Entry } from './checklist-entries';
import { useDetailText } from './text';

const FIRST_ENTRIES = 12;

const ticksKey = (api: Api, procedureId: string) => [...api.scope, 'checklists', procedureId];

function setTick(storageKey: StorageKey, entryKey: string, ticked: boolean) {
  feelSelection();
  const others = (readStored<string[]>(storageKey) ?? []).filter((key) => key !== entryKey);
  void store(storageKey, ticked ? [...others, entryKey] : others);
}

interface LineProps {
  entry: Entry;
  /** The formats and size of its file. */
  limits: string | undefined;
  ticked: boolean;
  storageKey: StorageKey;
  catalog: Catalog;
}

function Line({
  entry: { key, label, isHeading, document },
  limits,
  ticked,
  storageKey,
  catalog,
}: LineProps) {
  const t = useDetailText();
  const common = useCommonText();
  if (isHeading) {
    return (
      <Text variant="small" weight="bold" tone="brand" level={3} className="pb-0.5 pt-3">
        {label}
      </Text>
    );
  }
  const terms = [document?.required === false && common('optional'), limits];
  const hint = [document?.hint, terms.filter(Boolean).join(' · ')];
  const issuer = document?.issuedBy ? findProcedure(catalog, document.issuedBy) : undefined;
  return (
    <View>
      <Checkbox
        plain={!document}
        label={label}
        hint={hint.filter(Boolean).join('\n')}
        checked={ticked}
        onChange={(checked) => setTick(storageKey, key, checked)}
      />
      {issuer && (
        <Touchable
          role="link"
          onPress={() => openProcedure(issuer.id)}
          className="mb-2 ml-9 flex-row items-center gap-1 rounded-xl bg-brand-soft py-1.5 pl-3 pr-1"
        >
          <Text variant="small" weight="semibold" tone="brand" className="flex-1">
            {t('getIt', { name: issuer.name })}
          </Text>
          <Icon name="chevron-right" size={20} color="brand" />
        </Touchable>
      )}
    </View>
  );
}

export function Checklist({ procedure, catalog }: { procedure: Procedure; catalog: Catalog }) {
  const t = useDetailText();
  const format = useFormat();
  const storageKey = ticksKey(useApi(), procedure.id);
  const ticks = new Set(useStored<string[]>(storageKey));
  const entries = checklistEntries(procedure, t('alsoNeeded'));
  if (entries.length === 0) return null;

  const needed = entries.filter(isNeeded);
  const [done, total] = [needed.filter(({ key }) => ticks.has(key)).length, needed.length];
  const progress = done === total ? t('allReady') : t('ready', { done, total });
  const limitsOf = ({ mimeTypes, maxMB }: DocRequirement) =>
    t('fileLimits', { formats: formatNames(mimeTypes), size: format.number(maxMB) });
  const [first, ...others] = procedure.requiredDocs.map(limitsOf);
  const shared = others.length > 0 && others.every((limits) => limits === first) && first;
  return (
    <Card title={t('documents')} icon="fact-check">
      {total > 0 && (
        <View className="gap-1.5">
          <Text variant="small" weight="semibold" tone={done === total ? 'success' : 'muted'}>
            {progress}
          </Text>
          <ProgressBar label={progress} share={done / total} />
        </View>
      )}
      <View>
        <ShowMore items={entries} first={FIRST_ENTRIES}>
          {(entry) => (
            <Line
              key={entry.key}
              entry={entry}
              limits={entry.document && !shared ? limitsOf(entry.document) : undefined}
              ticked={ticks.has(entry.key)}
              storageKey={storageKey}
              catalog={catalog}
            />
          )}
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
