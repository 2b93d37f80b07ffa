import type { ChartLayout, Frame, Mark } from '@govproc/core/charts';
import type { Flag, NumericPoint } from '@govproc/core/studies';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { type Format, useFormat } from '@/i18n';
import { useFontScale } from '@/theme';
import { useWording } from '../wording';

// The caption style's line, and its widest digit, at normal text size.
const LINE = 16;
const DIGIT = 7.6;
const GAP = 6;
/** From the centre of a marker to its word. */
const REACH = 11;
export const TIME_LABEL_WIDTH = 52;

const within = (position: number, end: number) => Math.max(0, Math.min(position, end));

/** An extreme result is a tick too, and may be a conversion with many digits. */
const tickText = (format: Format, value: number) => format.number(Number(value.toPrecision(4)));

export function valueAxisWidth(
  { valueTicks }: ChartLayout<NumericPoint>,
  format: Format,
  scale: number,
): number {
  const longest = Math.max(...valueTicks.map(({ value }) => tickText(format, value).length));
  return Math.ceil(longest * DIGIT * scale) + GAP;
}

export function ValueAxis({ layout, width }: { layout: ChartLayout<NumericPoint>; width: number }) {
  const format = useFormat();
  const height = LINE * useFontScale();
  return layout.valueTicks.map(({ value, y }) => (
    <View
      key={value}
      testID="chart-tick"
      className="absolute left-0 items-end justify-center"
      style={{ top: y - height / 2, height, width: width - GAP }}
    >
      <Text variant="caption" tone="muted">
        {tickText(format, value)}
      </Text>
    </View>
  ));
}

export function TimeAxis({
  layout,
  left,
  width,
}: {
  layout: ChartLayout<NumericPoint>;
  left: number;
  width: number;
}) {
  const format = useFormat();
  const scale = useFontScale();
  const { timeTicks, timeUnit } = layout;
  const month = {
    year: [],
    month: [{ month: 'short' }],
    day: [{ month: 'short', day: 'numeric' }],
  } as const;
  const lines = [...month[timeUnit], { year: 'numeric' } as const];
  const labelWidth = (timeUnit === 'day' ? TIME_LABEL_WIDTH : 5 * DIGIT) * scale;
  const labels: { date: string; left: number }[] = [];
  for (const { date, x } of timeTicks) {
    const start = within(left + x - labelWidth / 2, width - labelWidth);
    if (start >= (labels.at(-1)?.left ?? -Infinity) + labelWidth)
      labels.push({ date, left: start });
  }
  return (
    <View style={{ height: lines.length * LINE * scale + GAP }}>
      {labels.map(({ date, ...place }) => (
        <View
          key={date}
          className="absolute bottom-0 items-center"
          style={{ ...place, width: labelWidth }}
        >
          {lines.map((parts, line) => (
            <Text key={line} variant="caption" tone="muted">
              {format.moment(date, { ...parts, timeZone: 'UTC' })}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

type Spot = { left: number; top: number };

/** "High" or "Low" beside the latest result, the highest and the lowest. Shapes mark the rest. */
export function FlagWords({ marks, frame }: { marks: Mark<NumericPoint>[]; frame: Frame }) {
  const say = useWording();
  const scale = useFontScale();
  const width = 4 * DIGIT * scale;
  const height = LINE * scale;
  const placed: (Spot & { point: NumericPoint })[] = [];
  const isFree = ({ left, top }: Spot) =>
    left === within(left, frame.width - width) &&
    top === within(top, frame.height - height) &&
    !placed.some(
      (word) => Math.abs(word.left - left) < width && Math.abs(word.top - top) < height,
    ) &&
    !marks.some(
      ({ x, y }) =>
        x > left - GAP && x < left + width + GAP && y > top - GAP && y < top + height + GAP,
    );

  const byHeight = [...marks].sort((a, b) => a.y - b.y);
  const flagged = (flag: Flag) => byHeight.filter(({ point }) => point.flag === flag);
  const telling = new Set([
    ...marks.slice(-1),
    ...flagged('high').slice(0, 1),
    ...flagged('low').slice(-1),
  ]);
  for (const { point, x, y } of telling) {
    if (point.flag !== 'high' && point.flag !== 'low') continue;
    const top = point.flag === 'high' ? y - height - REACH : y + REACH;
    const beyond = [{ left: within(x - width / 2, frame.width - width), top }];
    const beside = [x - width - REACH, x + REACH].map((left) => ({ left, top: y - height / 2 }));
    const spot = (top === within(top, frame.height - height) ? beyond : beside).find(isFree);
    if (spot) placed.push({ ...spot, point });
  }
  return placed.map(({ point, ...place }, index) => (
    <View key={index} className="absolute items-center" style={{ ...place, width }}>
      <Text variant="caption" weight="bold" tone="warning">
        {say.standing(point)}
      </Text>
    </View>
  ));
}
