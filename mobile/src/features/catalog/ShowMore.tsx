import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useText } from './text';

// Drawing more than this in one go is a pause that people notice.
const MOST_AT_ONCE = 60;
// A button that hides a single item takes as much room as the item would.
const SLACK = 2;

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  children: (item: Item, index: number) => ReactNode;
}

/** The start of a list that may be long, with a button for the rest. */
export function ShowMore<Item>({ items, first, children }: Props<Item>) {
  const t = useText();
  const [wanted, setWanted] = useState(first);
  const shown = items.length - wanted < SLACK ? items.length : wanted;
  const next = Math.min(items.length - shown, MOST_AT_ONCE);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {(next > 0 || wanted > first) && (
        <Button
          small
          variant="soft"
          icon={next > 0 ? 'expand-more' : 'expand-less'}
          label={next > 0 ? t('showMore', { number: next }) : t('showLess')}
          onPress={() => setWanted(next > 0 ? shown + next : first)}
        />
      )}
    </>
  );
}
