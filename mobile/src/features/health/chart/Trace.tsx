import { type Frame, type Mark, MARKER_SIZE } from '@govproc/core/charts';
import type { NumericPoint } from '@govproc/core/studies';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useColors } from '@/theme';
import { Marker } from './Marker';

/** gifted-charts lifts its plot by one pixel for the axis line, even when that is hidden. */
const AXIS_LINE = 1;

/**
 * The line and its points. gifted-charts is given positions, not results: its own axes and
 * pointer assume evenly spaced points, so they are off and the layout's one scale rules.
 */
export function Trace({
  marks,
  frame: { width, height },
}: {
  marks: Mark<NumericPoint>[];
  frame: Frame;
}) {
  const colors = useColors();
  const data = marks.map(({ point, x, y }, index) => ({
    value: height - y,
    spacing: (marks[index + 1]?.x ?? width) - x,
    customDataPoint: () => <Marker point={point} testID="chart-point" />,
  }));
  return (
    <View className="pointer-events-none absolute left-0" style={{ top: AXIS_LINE, width }}>
      <LineChart
        data={data}
        width={width}
        height={height}
        maxValue={height}
        initialSpacing={marks[0]?.x}
        endSpacing={0}
        spacing={0}
        color={colors.info}
        thickness={2.5}
        strokeLinecap="round"
        dataPointsWidth={MARKER_SIZE}
        dataPointsHeight={MARKER_SIZE}
        // Even unanimated, it would run timed animations of nothing for seconds after opening.
        animateTogether
        animationDuration={1}
        disableScroll
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
      />
    </View>
  );
}
