import { useState, type ReactNode } from 'react';
import { Button, Card, Row, type IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useDrafts } from '@/state/drafts';
import { useRecent, useSaved, type Bookmark } from '../bookmarks';
import { isWhole, type CatalogCopy } from '../catalog-copy';
import { openProcedure, openWizard } from '../links';
import { findProcedure } from '../queries';
import { ShowMore } from '../ShowMore';
import { useText } from '../text';

const FIRST_ON_SHELF = 3;

interface ShelfProps {
  title: string;
  icon: IconName;
  entries: (Bookmark & { hint?: string })[];
  catalog: CatalogCopy;
  onOpen: (id: string) => void;
  children?: ReactNode;
}

function Shelf({ title, icon, entries, catalog, onOpen, children }: ShelfProps) {
  const t = useText();
  if (entries.length === 0) return null;
  return (
    <Card role="region" aria-label={title} title={title} icon={icon}>
      <ShowMore items={entries} first={FIRST_ON_SHELF}>
        {({ id, name, hint }) => {
          const procedure = findProcedure(catalog, id);
          return (
            <Row
              key={id}
              title={procedure?.name ?? name}
              hint={!procedure && isWhole(catalog) ? t('noLongerOffered') : hint}
              onPress={() => onOpen(id)}
            />
          );
        }}
      </ShowMore>
      {children}
    </Card>
  );
}

/** The value as it was when `held` last became true. */
function useHeld<Value>(value: Value, held: boolean): Value {
  const [kept, setKept] = useState<{ value: Value }>();
  if (held !== !!kept) setKept(held ? { value } : undefined);
  return held && kept ? kept.value : value;
}

/**
 * This person's drafts, saved and recent procedures. They hold still while the list is `scrolled`,
 * since a shelf that grew would move the rows that someone is coming back to.
 */
export function Shelves({ catalog, scrolled }: { catalog: CatalogCopy; scrolled: boolean }) {
  const t = useText();
  const format = useFormat();
  const { recent: viewed, clearRecent } = useRecent();
  const current = { drafts: useDrafts(), saved: useSaved().saved, recent: viewed };
  const { drafts, saved, recent } = useHeld(current, scrolled);
  const unfinished = drafts.map(({ procedureId, procedureName, savedAt }) => ({
    id: procedureId,
    name: procedureName,
    hint: t('draftSaved', { date: format.dateTime(savedAt) }),
  }));
  const listed = new Set([...unfinished, ...saved].map(({ id }) => id));

  return (
    <>
      <Shelf
        title={t('drafts')}
        icon="edit-note"
        entries={unfinished}
        catalog={catalog}
        onOpen={openWizard}
      />
      <Shelf
        title={t('saved')}
        icon="bookmark"
        entries={saved}
        catalog={catalog}
        onOpen={openProcedure}
      />
      <Shelf
        title={t('recent')}
        icon="history"
        entries={recent.filter(({ id }) => !listed.has(id))}
        catalog={catalog}
        onOpen={openProcedure}
      >
        <Button
          small
          variant="quiet"
          className="-my-2 self-end"
          label={t('clearRecent')}
          onPress={clearRecent}
        />
      </Shelf>
    </>
  );
}
