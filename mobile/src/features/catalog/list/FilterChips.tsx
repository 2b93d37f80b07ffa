import { useWindowDimensions, View } from 'react-native';
import { Chip, Text, Touchable } from '@/components/ui';
import { useFormat, useLanguage } from '@/i18n';
import { categoryLabel } from '../describe';
import type { CategoryCount, Filters } from '../filters';
import { useText } from '../text';

export interface FilterProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

const MODES = [undefined, 'online', 'in_person'] as const;

export function ModeToggle({ filters, onChange }: FilterProps) {
  const t = useText();
  return (
    <View
      role="radiogroup"
      aria-label={t('modeLabel')}
      className="max-w-full flex-row flex-wrap rounded-3xl border border-line bg-card"
    >
      {MODES.map((mode) => {
        const checked = filters.mode === mode;
        return (
          <Touchable
            key={mode ?? 'any'}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange({ ...filters, mode })}
            className={`-m-px max-w-full grow items-center justify-center rounded-3xl border px-3 ${checked ? 'border-brand bg-brand-soft' : 'border-transparent'}`}
          >
            <Text variant="small" weight="semibold" tone={checked ? 'brand' : 'muted'}>
              {t(mode ?? 'anyMode')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function OnlyChips({ filters, onChange }: FilterProps) {
  const t = useText();
  return (['free', 'noAccount'] as const).map((name) => (
    <Chip
      key={name}
      label={t(name)}
      icon={filters[name] ? 'check' : undefined}
      selected={!!filters[name]}
      onPress={() => onChange({ ...filters, [name]: !filters[name] })}
    />
  ));
}

/** With no `name`, it stands for all categories. */
export function CategoryChip({
  name,
  count,
  translations,
  filters,
  onChange,
}: FilterProps & Partial<CategoryCount> & { count: number }) {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const label = translations?.[language] ?? name;
  const { width } = useWindowDimensions();
  return (
    // In a row that scrolls sideways, nothing else would make a long name wrap.
    <View style={{ maxWidth: width - 32 }}>
      <Chip
        role="radio"
        label={`${label ? categoryLabel(label) : t('allCategories')} (${format.number(count)})`}
        selected={filters.category === name}
        onPress={() => onChange({ ...filters, category: name })}
      />
    </View>
  );
}
