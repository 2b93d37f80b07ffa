import { notesNear } from '@govproc/core/charts';
import type { Note, NumericPoint, Series } from '@govproc/core/studies';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useFontScale } from '@/theme';
import { useSeriesText } from '../series/text';
import { FlagWords, TimeAxis } from './Labels';
import { Legend } from './Legend';
import { NoteKey, NoteNumbers } from './Notes';
import { axisWidthOf, drawingOf, Measured, Plot } from './Plot';

const plotHeight = (scale: number) => Math.round(170 + 60 * scale);

interface Props {
  points: NumericPoint[];
  target: Series['target'];
  notes: Note[];
  selected: NumericPoint;
  onSelect: (point: NumericPoint) => void;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

function Drawn({
  points,
  target,
  selected,
  onSelect,
  summary,
  width,
  ...props
}: Props & { width: number }) {
  const t = useSeriesText();
  const scale = useFontScale();
  const notes = notesNear(props.notes, points);
  const plotted = {
    points,
    target,
    height: plotHeight(scale),
    noteDates: notes.map(({ date }) => date),
  };
  const drawing = drawingOf(plotted, width, axisWidthOf(plotted, useFormat(), scale), scale);
  const remarks = [
    drawing.layout.breaks.length > 0 && t('axisBreak'),
    drawing.marks.length < points.length && t('thinned'),
  ];
  return (
    <>
      <View accessible role="img" aria-label={summary}>
        <NoteNumbers drawing={drawing} />
        <Plot drawing={drawing} selected={selected} onSelect={onSelect}>
          <FlagWords {...drawing} />
        </Plot>
        <TimeAxis {...drawing} />
      </View>
      <Legend points={points} hasTarget={target !== null} />
      <NoteKey notes={notes} />
      {remarks.map(
        (remark) =>
          remark && (
            <Text key={remark} variant="caption" tone="muted">
              {remark}
            </Text>
          ),
      )}
    </>
  );
}

export function Chart(props: Props) {
  return (
    <Measured minHeight={plotHeight(useFontScale())}>
      {(width) => <Drawn {...props} width={width} />}
    </Measured>
  );
}
