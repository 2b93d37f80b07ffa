import { weeksOf } from '@govproc/core/appointments';
import { getCalendars } from 'expo-localization';
import { useWindowDimensions, View } from 'react-native';
import { Card, Chip, IconButton, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useLargeText } from '@/theme';
import { useText } from './text';
import { dayText } from './when';

interface Props {
  /** The `YYYY-MM-DD` dates that can be chosen, in order. */
  days: string[];
  chosen: string;
  onChoose: (day: string) => void;
}

/** Seven targets of 44, with the gutters. */
const GRID_WIDTH = 350;

export const monthOf = (day: string) => day.slice(0, 7);

function Grid({ days, chosen, onChoose }: Props) {
  const format = useFormat();
  const weeks = weeksOf(monthOf(chosen), (getCalendars()[0]?.firstWeekday ?? 1) - 1);

  function cell(day: string | null) {
    if (!day) return null;
    const number = Number(day.slice(8));
    if (!days.includes(day))
      return (
        <Text aria-hidden tone="muted">
          {number}
        </Text>
      );
    const checked = day === chosen;
    return (
      <Touchable
        role="radio"
        aria-checked={checked}
        aria-label={dayText(format, day)}
        onPress={() => onChoose(day)}
        className={`items-center justify-center rounded-full border-2 border-card ${checked ? 'bg-brand' : 'bg-brand-soft'}`}
      >
        <Text weight="bold" tone={checked ? 'on-brand' : 'brand'}>
          {number}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="-mx-3 flex-1">
      <View aria-hidden className="flex-row pb-1">
        {weeks[1]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            weight="semibold"
            tone="muted"
            className="flex-1 text-center"
          >
            {day && dayText(format, day, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="min-h-11 flex-row">
          {week.map((day, column) => (
            <View key={column} className="flex-1 items-center justify-center">
              {cell(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The chosen day's month. Where a grid does not fit, it lists the free days alone. */
export function MonthCalendar({ days, chosen, onChoose }: Props) {
  const t = useText();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const cramped = useLargeText() || width < GRID_WIDTH;
  const month = monthOf(chosen);
  const firstDays = days.filter((day, index) => monthOf(day) !== monthOf(days[index - 1] ?? ''));
  const position = firstDays.findIndex((day) => monthOf(day) === month);
  const turn = (day: string | undefined) => ({
    disabled: !day,
    onPress: () => day && onChoose(day),
  });
  return (
    <Card>
      <View className="-mx-2 -my-1 flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('earlierMonth')}
          {...turn(firstDays[position - 1])}
        />
        <Text variant="heading" level={2} aria-live="polite" className="flex-1 text-center">
          {dayText(format, chosen, { month: cramped ? 'short' : 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('laterMonth')}
          {...turn(firstDays[position + 1])}
        />
      </View>
      <View role="radiogroup" aria-label={t('days')} className="flex-row flex-wrap gap-2">
        {cramped ? (
          days
            .filter((day) => monthOf(day) === month)
            .map((day) => (
              <Chip
                key={day}
                role="radio"
                label={dayText(format, day, { weekday: 'short', day: 'numeric' })}
                selected={day === chosen}
                onPress={() => onChoose(day)}
              />
            ))
        ) : (
          <Grid days={days} chosen={chosen} onChoose={onChoose} />
        )}
      </View>
    </Card>
  );
}
