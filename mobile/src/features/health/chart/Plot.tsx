import { type Extras, layoutChart, thinMarks, touchZones } from '@govproc/core/charts';
import type { NumericPoint } from '@govproc/core/studies';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { Format } from '@/i18n';
import { Backdrop } from './Backdrop';
import { TIME_LABEL_WIDTH, ValueAxis, valueAxisWidth } from './Labels';
import { Trace } from './Trace';

const INSET = 20;
/** A crowded chart draws two marks in each column of this width. */
const COLUMN = 18;

export interface Plotted extends Extras {
  points: NumericPoint[];
  height: number;
}

/** The room that a plot's value labels need. */
export const axisWidthOf = (
  { points, height, ...extras }: Plotted,
  format: Format,
  scale: number,
) => valueAxisWidth(layoutChart(points, { height, width: 0, inset: INSET }, extras), format, scale);

/** Places a plot in `width`, of which `left` is for its value labels. */
export function drawingOf(
  { points, height, ...extras }: Plotted,
  width: number,
  left: number,
  scale: number,
) {
  const timeTicks = Math.max(2, Math.floor((width - left - INSET) / (TIME_LABEL_WIDTH * scale)));
  const frame = {
    height,
    inset: INSET,
    width: width - left,
    timeTicks,
    valueSteps: Math.floor(height / (30 + 16 * scale)),
  };
  const layout = layoutChart(points, frame, extras);
  return { left, width, frame, layout, marks: thinMarks(layout.marks, COLUMN) };
}
export type Drawing = ReturnType<typeof drawingOf>;

interface Props {
  drawing: Drawing;
  selected: NumericPoint | undefined;
  onSelect: (point: NumericPoint) => void;
  /** Drawn over the line. */
  children?: ReactNode;
}

export function Plot({
  drawing: { left, frame, layout, marks },
  selected,
  onSelect,
  children,
}: Props) {
  return (
    <View>
      <ValueAxis layout={layout} width={left} />
      <View style={{ marginLeft: left, width: frame.width, height: frame.height }}>
        <Backdrop
          layout={layout}
          frame={frame}
          selected={layout.marks.find(({ point }) => point === selected)}
        />
        <Trace marks={marks} frame={frame} />
        {children}
        {/* For fingers only: keyboards and screen readers step through points with the arrows. */}
        {touchZones(marks, frame.width, frame.height).map(({ mark, box }, index) => (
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
    </View>
  );
}

/** Draws its children once it knows its width. */
export function Measured({
  minHeight,
  children,
}: {
  minHeight: number;
  children: (width: number) => ReactNode;
}) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="chart"
      className="gap-2"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
