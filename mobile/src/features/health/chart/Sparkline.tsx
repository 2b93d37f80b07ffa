import { bandPaths, layoutChart } from '@govproc/core/charts';
import type { NumericPoint } from '@govproc/core/studies';
import { View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { useColors } from '@/theme';
import { MarkerShape } from './Marker';

const FRAME = { height: 52, inset: 6, valueSteps: 12 };

export function Sparkline({ points, width }: { points: NumericPoint[]; width: number }) {
  const colors = useColors();
  const { marks, bands } = layoutChart(points, { ...FRAME, width });
  const last = marks.at(-1);
  return (
    <View aria-hidden testID="sparkline" className="overflow-hidden rounded-lg bg-page">
      <Svg width={width} height={FRAME.height}>
        <Path d={bandPaths(bands).area} fill={colors['success-soft']} />
        <Polyline
          points={marks.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.info}
          strokeWidth={1.75}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {last && (
          <MarkerShape point={last.point} transform={`translate(${last.x} ${last.y}) scale(0.7)`} />
        )}
      </Svg>
    </View>
  );
}
