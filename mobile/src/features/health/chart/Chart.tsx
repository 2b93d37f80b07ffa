import { layoutChart, thinMarks, touchZones } from '@govproc/core/charts';
import type { Point } from '@govproc/core/studies';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useFontScale } from '@/theme';
import { useSeriesText } from '../series/text';
import { Backdrop } from './Backdrop';
import { FlagWords, TIME_LABEL_WIDTH, TimeAxis, ValueAxis, valueAxisWidth } from './Labels';
import { Legend } from './Legend';
import { Trace } from './Trace';

const INSET = 20;
/** A crowded chart draws two marks in each column of this width. */
const COLUMN = 18;

const plotHeight = (scale: number) => Math.round(170 + 60 * scale);

interface Props {
  points: Point[];
  selected: Point;
  onSelect: (point: Point) => void;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

function useDrawing(points: Point[], width: number) {
  const format = useFormat();
  const scale = useFontScale();
  const size = { height: plotHeight(scale), inset: INSET };
  const left = valueAxisWidth(layoutChart(points, { ...size, width }), format, scale);
  const timeTicks = Math.max(2, Math.floor((width - left - INSET) / (TIME_LABEL_WIDTH * scale)));
  const frame = { ...size, width: width - left, timeTicks };
  const layout = layoutChart(points, frame);
  const marks = thinMarks(layout.marks, COLUMN);
  return { left, frame, layout, marks, zones: touchZones(marks, frame.width, frame.height) };
}

function Plot({ points, selected, onSelect, summary, width }: Props & { width: number }) {
  const t = useSeriesText();
  const { left, frame, layout, marks, zones } = useDrawing(points, width);
  return (
    <>
      <View accessible role="img" aria-label={summary}>
        <ValueAxis layout={layout} width={left} />
        <View style={{ marginLeft: left, width: frame.width, height: frame.height }}>
          <Backdrop
            layout={layout}
            frame={frame}
            selected={layout.marks.find(({ point }) => point === selected)}
          />
          <Trace marks={marks} frame={frame} />
          <FlagWords marks={marks} frame={frame} />
          {/* For fingers only: keyboards and screen readers step through points with the arrows. */}
          {zones.map(({ mark, box }, index) => (
            <Pressable
              key={index}
              accessible={false}
              tabIndex={-1}
              className="absolute web:outline-none"
              style={box}
              onPress={() => onSelect(mark.point)}
            />
          ))}
        </View>
        <TimeAxis layout={layout} left={left} width={width} />
      </View>
      <Legend points={points} hasBand={layout.bands.length > 0} />
      {layout.breaks.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('axisBreak')}
        </Text>
      )}
      {marks.length < points.length && (
        <Text variant="caption" tone="muted">
          {t('thinned')}
        </Text>
      )}
    </>
  );
}

export function Chart(props: Props) {
  const [width, setWidth] = useState(0);
  const minHeight = plotHeight(useFontScale());
  return (
    <View
      testID="chart"
      className="gap-2"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot {...props} width={width} />}
    </View>
  );
}
