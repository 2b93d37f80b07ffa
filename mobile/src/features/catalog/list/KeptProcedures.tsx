import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Row, Sheet, Text } from '@/components/ui';
import { useRecent, useSaved, type Bookmark } from '../bookmarks';
import { isWhole, type CatalogCopy } from '../catalog-copy';
import { openProcedure } from '../links';
import { findProcedure } from '../queries';
import { useText } from '../text';
import { useTranslation } from '../translation';

/** Opens the procedures that this person has saved or looked at. */
export function KeptProcedures({ catalog }: { catalog: CatalogCopy }) {
  const t = useText();
  const translated = useTranslation();
  const [open, setOpen] = useState(false);
  const { saved, isSaved } = useSaved();
  const { recent, clearRecent } = useRecent();

  const section = (title: string, entries: Bookmark[], action?: ReactNode) =>
    entries.length > 0 && (
      <View role="region" aria-label={title} className="gap-1">
        <Text variant="small" weight="bold" tone="brand" level={3}>
          {title}
        </Text>
        {entries.map(({ id, name }) => {
          const procedure = findProcedure(catalog, id);
          return (
            <Row
              key={id}
              title={procedure ? translated(procedure).name : name}
              hint={!procedure && isWhole(catalog) ? t('noLongerOffered') : undefined}
              onPress={() => {
                setOpen(false);
                openProcedure(id);
              }}
            />
          );
        })}
        {action}
      </View>
    );

  return (
    <>
      <IconButton
        icon={saved.length > 0 ? 'bookmarks' : 'history'}
        label={t('kept')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          open
          onClose={() => setOpen(false)}
          title={t('kept')}
          message={saved.length + recent.length === 0 ? t('nothingKept') : undefined}
        >
          {section(t('saved'), saved)}
          {section(
            t('recent'),
            recent.filter(({ id }) => !isSaved(id)),
            <Button small variant="soft" label={t('clearRecent')} onPress={clearRecent} />,
          )}
        </Sheet>
      )}
    </>
  );
}
