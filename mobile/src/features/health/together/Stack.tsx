import { notesNear } from '@govproc/core/charts';
import { isNumeric, type Note, type Series } from '@govproc/core/studies';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useFormat, useLanguage } from '@/i18n';
import { feelSelection } from '@/services/haptics';
import { useFontScale } from '@/theme';
import { TimeAxis } from '../chart/Labels';
import { Legend } from '../chart/Legend';
import { NoteKey, NoteNumbers } from '../chart/Notes';
import { axisWidthOf, type Drawing, drawingOf, Plot } from '../chart/Plot';
import { FlaggedAmount } from '../Result';
import { useSummary } from '../series/summary';
import { useSeriesText } from '../series/text';
import { useWording } from '../wording';

export const panelHeight = (scale: number) => Math.round(100 + 40 * scale);

interface PanelProps {
  series: Series;
  drawing: Drawing;
  isFirst: boolean;
  day: string;
  onDay: (day: string) => void;
}

function Panel({ series, drawing, isFirst, day, onDay }: PanelProps) {
  const t = useSeriesText();
  const name = series.names[useLanguage()];
  const summary = useSummary(name, series, series.points).join(' ');
  const selected = series.points.filter(isNumeric).findLast(({ date }) => date === day);
  return (
    <View className="gap-1 border-t border-line pt-2">
      <View
        accessible
        testID="chart-reading"
        className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <Text weight="semibold">{name}</Text>
        {selected ? (
          <FlaggedAmount quiet result={selected} unit={series.unit} />
        ) : (
          <Text variant="small" tone="muted">
            {t('notThatDay')}
          </Text>
        )}
      </View>
      <View accessible role="img" aria-label={summary}>
        {isFirst && <NoteNumbers drawing={drawing} />}
        <Plot drawing={drawing} selected={selected} onSelect={({ date }) => onDay(date)} />
      </View>
    </View>
  );
}

/** One plot for each test, each on its own scale, over the same days. Every series needs a point. */
export function Stack({
  series,
  width,
  ...props
}: {
  series: Series[];
  notes: Note[];
  width: number;
}) {
  const t = useSeriesText();
  const say = useWording();
  const format = useFormat();
  const scale = useFontScale();
  const points = series.flatMap((one) => one.points);
  const days = [...new Set(points.map(({ date }) => date))].sort();
  const notes = notesNear(
    props.notes,
    days.map((date) => ({ date })),
  );
  const [chosen, setChosen] = useState('');
  const index = days.includes(chosen) ? days.indexOf(chosen) : days.length - 1;
  const day = days[index] ?? '';
  const choose = (date: string) => {
    feelSelection();
    setChosen(date);
  };
  const stepTo = (other?: string) => ({ disabled: !other, onPress: () => other && choose(other) });

  const shared = {
    height: panelHeight(scale),
    alsoDates: days,
    noteDates: notes.map(({ date }) => date),
  };
  const plotOf = (one: Series) => ({
    ...shared,
    points: one.points.filter(isNumeric),
    target: one.target,
  });
  const left = Math.max(...series.map((one) => axisWidthOf(plotOf(one), format, scale)));
  const panels = series.map((one) => ({
    series: one,
    drawing: drawingOf(plotOf(one), width, left, scale),
  }));
  return (
    <>
      <View className="flex-row items-center gap-2 rounded-field bg-inset px-1">
        <IconButton icon="chevron-left" label={t('earlier')} {...stepTo(days[index - 1])} />
        <Text weight="bold" aria-live="polite" className="flex-1 text-center">
          {say.date(day)}
        </Text>
        <IconButton icon="chevron-right" label={t('later')} {...stepTo(days[index + 1])} />
      </View>
      {panels.map((panel, place) => (
        <Panel key={panel.series.key} {...panel} isFirst={place === 0} day={day} onDay={choose} />
      ))}
      {panels[0] && <TimeAxis {...panels[0].drawing} />}
      <Legend points={points} hasTarget={series.some(({ target }) => target)} />
      <NoteKey notes={notes} />
    </>
  );
}
