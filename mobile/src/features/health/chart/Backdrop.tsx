import { bandPaths, type ChartLayout, type Frame, type Mark } from '@govproc/core/charts';
import type { NumericPoint } from '@govproc/core/studies';
import { isOutOfRange } from '@govproc/core/studies';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '@/theme';

interface Props {
  layout: ChartLayout<NumericPoint>;
  frame: Frame;
  selected: Mark<NumericPoint> | undefined;
}

export const TARGET_LINE = { strokeWidth: 1.5, strokeDasharray: '9 4' };

const zigzag = (y: number, width: number) => `M0 ${y + 2}${'l5 -4l5 4'.repeat(width / 10)}`;

/** What lies behind the line: the reference band, the grid, notes, the target, and a halo on the chosen point. */
export function Backdrop({ layout, frame: { width, height }, selected }: Props) {
  const colors = useColors();
  const band = bandPaths(layout.bands);
  const grid = [
    ...layout.valueTicks.map(({ y }) => `M0 ${y}H${width}`),
    ...layout.timeTicks.map(({ x }) => `M${x} 0V${height}`),
  ];
  return (
    <Svg width={width} height={height}>
      <Path testID="chart-band" d={band.area} fill={colors['success-soft']} />
      <Path d={grid.join('')} stroke={colors.outline} strokeOpacity={0.22} />
      <Path
        testID="chart-band-edges"
        d={band.edges}
        stroke={colors.success}
        strokeDasharray="4 3"
      />
      {layout.breaks.map((y) => (
        <Path key={y} d={zigzag(y, width)} fill="none" stroke={colors.outline} />
      ))}
      <Path
        d={layout.noteXs.map((x) => `M${x} 0V${height}`).join('')}
        stroke={colors.muted}
        strokeDasharray="2 3"
      />
      <Path
        testID="chart-target"
        d={layout.targetYs.map((y) => `M0 ${y}H${width}`).join('')}
        {...TARGET_LINE}
        stroke={colors.ink}
      />
      {selected && (
        <>
          <Line
            x1={selected.x}
            x2={selected.x}
            y1={selected.y}
            y2={selected.point.flag === 'low' ? 0 : height}
            stroke={colors.outline}
          />
          <Circle
            cx={selected.x}
            cy={selected.y}
            r={13}
            fill={isOutOfRange(selected.point.flag) ? colors.warning : colors.info}
            fillOpacity={0.2}
          />
        </>
      )}
    </Svg>
  );
}
