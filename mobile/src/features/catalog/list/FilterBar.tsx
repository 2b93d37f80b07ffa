import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { countActive, type CategoryCount } from '../filters';
import { ShowMore } from '../ShowMore';
import { useText } from '../text';
import { CategoryChip, ModeToggle, OnlyChips, type FilterProps } from './FilterChips';
import type { Listing } from './listing';
import { SidewaysRow } from './SidewaysRow';

const CATEGORIES_IN_ROW = 8;
const CATEGORIES_IN_SHEET = 30;

type Props = FilterProps & { listing: Listing };

/** The chosen category stays within reach, even when it is small or now has nothing. */
function withChosen(categories: CategoryCount[], name: string | undefined): CategoryCount[] {
  const at = categories.findIndex((category) => category.name === name);
  if (!name || (at >= 0 && at < CATEGORIES_IN_ROW)) return categories;
  return [categories[at] ?? { name, count: 0 }, ...categories.filter((_, index) => index !== at)];
}

function Group({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="small" weight="bold">
        {label}
      </Text>
      {children}
    </View>
  );
}

function FilterSheet({ listing, onClose, ...props }: Props & { onClose: () => void }) {
  const t = useText();
  const format = useFormat();
  const { count, categories, inAllCategories } = listing;
  const chosen = props.filters.category;
  const all = categories.some(({ name }) => name === chosen)
    ? categories
    : withChosen(categories, chosen);
  return (
    <Sheet open onClose={onClose} title={t('filters')}>
      <Group label={t('modeLabel')}>
        <ModeToggle {...props} />
      </Group>
      <Group label={t('onlyLabel')}>
        <View className="flex-row flex-wrap gap-2">
          <OnlyChips {...props} />
        </View>
      </Group>
      {all.length > 0 && (
        <Group label={t('categoryLabel')}>
          <View
            role="radiogroup"
            aria-label={t('categoryLabel')}
            className="flex-row flex-wrap gap-2"
          >
            <CategoryChip count={inAllCategories} {...props} />
            <ShowMore items={all} first={CATEGORIES_IN_SHEET}>
              {(category) => <CategoryChip key={category.name} {...category} {...props} />}
            </ShowMore>
          </View>
        </Group>
      )}
      <Button label={t('showCount', { count, number: format.number(count) })} onPress={onClose} />
    </Sheet>
  );
}

/** Opens every filter in a sheet, and says how many are on. */
export function FilterButton(props: Props) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const active = countActive(props.filters);
  return (
    <>
      <IconButton
        icon="tune"
        label={active > 0 ? `${t('filters')} (${active})` : t('filters')}
        color={active > 0 ? 'on-brand' : 'brand'}
        className={active > 0 ? 'bg-brand' : 'bg-brand-soft'}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet onClose={() => setOpen(false)} {...props} />}
    </>
  );
}

/** The commonest filters, in one row that scrolls sideways. */
export function FilterRow({ listing, ...props }: Props) {
  const t = useText();
  const categories = withChosen(listing.categories, props.filters.category);
  return (
    <SidewaysRow>
      <ModeToggle {...props} />
      {categories.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('categoryLabel')}
          className="flex-row items-center gap-2"
        >
          <CategoryChip count={listing.inAllCategories} {...props} />
          {categories.slice(0, CATEGORIES_IN_ROW).map((category) => (
            <CategoryChip key={category.name} {...category} {...props} />
          ))}
        </View>
      )}
    </SidewaysRow>
  );
}
