import type { StoredFile } from '@govproc/core/cases';
import { mostFiles, type DocRequirement } from '@govproc/core/catalog';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppError } from '@/services/errors';
import { removeFile } from '@/services/file-store';
import { acceptFile, pickFrom, recoverPhoto } from '@/services/files';
import type { FileSource, PickedFile } from '@/services/files';
import type { PendingPick, SlotFile, Update, WithFiles } from '@/state/drafts';

export interface SlotRules extends DocRequirement {
  /** For a report that the server reads: it takes any PDF, and a refused file blocks nothing. */
  forReading?: boolean;
}

/** The picks that this run of the app is preparing. Any other without a refusal was cut off. */
const underWay = new Set<string>();

const isRefused = ({ id, refusal }: PendingPick) => !!refusal || !underWay.has(id);

const refusalOf = (error: unknown) =>
  error instanceof AppError ? { code: error.code, values: error.values } : { code: 'unknown' };

function place(files: SlotFile[], added: SlotFile, rules: SlotRules, replaces?: string) {
  if (files.some(({ id }) => id === replaces)) {
    return files.map((file) => (file.id === replaces ? added : file));
  }
  const limit = mostFiles(rules);
  const isFull = files.filter(({ docKey }) => docKey === rules.key).length >= limit;
  if (isFull) throw new AppError('too_many_files', { limit });
  return [...files, added];
}

/**
 * Brings picked files into a record's slots. Each is noted in the record before it is prepared,
 * and stays there if it is refused, so that none can go missing unseen.
 */
export function useIntake(wanted: SlotRules[], record: WithFiles, update: Update<WithFiles>) {
  // A picker that did not open lost nothing, so its error blocks nothing.
  const [failure, setFailure] = useState<{ docKey: string; error: unknown }>();

  /** Ends a pick, unless its record was discarded meanwhile. */
  function finish(
    id: string,
    change: (current: WithFiles, others: PendingPick[]) => Partial<WithFiles>,
  ) {
    update((current) => {
      const others = current.picks?.filter((pick) => pick.id !== id) ?? [];
      return others.length < (current.picks?.length ?? 0) ? change(current, others) : undefined;
    });
  }

  async function prepare(
    rules: SlotRules,
    pick: PendingPick,
    picked: PickedFile,
    replaces?: string,
  ) {
    try {
      const added = { ...(await acceptFile(picked, rules)), docKey: rules.key };
      finish(pick.id, ({ files }, picks) => ({
        picks,
        files: place(files, added, rules, replaces),
      }));
      if (replaces) void removeFile(replaces);
    } catch (error) {
      finish(pick.id, (_, others) => ({
        picks: [...others, { ...pick, refusal: refusalOf(error) }],
      }));
    }
    underWay.delete(pick.id);
  }

  /** One refused file does not stop the others that were picked with it. */
  async function add(rules: SlotRules, picking: Promise<PickedFile[]>, replaces?: string) {
    const docKey = rules.key;
    setFailure(undefined);
    const files = await picking.catch((error: unknown) => setFailure({ docKey, error }));
    if (!files?.length) return;
    const fresh = files.map(({ name }) => ({ id: randomUUID(), docKey, name }));
    for (const { id } of fresh) underWay.add(id);
    update(({ picks = [] }) => {
      // Each new file stands in for one that was refused.
      const mended = picks
        .filter((pick) => pick.docKey === docKey && isRefused(pick))
        .slice(0, fresh.length);
      return { picks: [...picks.filter((pick) => !mended.includes(pick)), ...fresh] };
    });
    for (const [at, pick] of fresh.entries())
      await prepare(rules, pick, files[at] as PickedFile, replaces);
  }

  const awaitPhoto = (awaitedPhoto?: WithFiles['awaitedPhoto']) => update(() => ({ awaitedPhoto }));

  const resumePhoto = useEffectEvent(() => {
    const rules = wanted.find(({ key }) => key === record.awaitedPhoto?.docKey);
    if (rules) void add(rules, recoverPhoto().finally(awaitPhoto), record.awaitedPhoto?.replaces);
  });
  useEffect(() => resumePhoto(), []);

  return (rules: SlotRules) => {
    const picks = record.picks?.filter(({ docKey }) => docKey === rules.key) ?? [];
    return {
      busy: !picks.every(isRefused),
      refusals: picks
        .filter(isRefused)
        .map(({ id, name, refusal = { code: 'file_interrupted' } }) => ({
          id,
          name,
          error: new AppError(refusal.code, refusal.values),
        })),
      pickerError: failure?.docKey === rules.key ? failure.error : undefined,
      dismiss: (id: string) => finish(id, (_, others) => ({ picks: others })),
      add: (picking: Promise<PickedFile[]>) => add(rules, picking),
      pick(source: FileSource, replaces?: string) {
        if (source !== 'camera') return add(rules, pickFrom(source, rules, !replaces), replaces);
        awaitPhoto({ docKey: rules.key, replaces });
        return add(rules, pickFrom(source, rules, false).finally(awaitPhoto), replaces);
      },
      /** Attaches a file that the server already holds for this person. */
      addStored({ fileKey, name, mime, sizeBytes }: StoredFile, replaces?: string) {
        const added = {
          id: randomUUID(),
          docKey: rules.key,
          fileKey,
          name,
          mime,
          sizeBytes,
          remote: true,
        };
        try {
          update(({ files }) => ({ files: place(files, added, rules, replaces) }));
          if (replaces) void removeFile(replaces);
        } catch (error) {
          setFailure({ docKey: rules.key, error });
        }
      },
    };
  };
}
