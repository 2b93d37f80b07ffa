import type { Point } from '@govproc/core/studies';
import { markerPath, MARKER_SIZE } from '@govproc/core/charts';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme';

type Marked = Pick<Point, 'flag' | 'comparator'>;

const COLORS = {
  high: 'warning',
  low: 'warning',
  abnormal: 'warning',
  within: 'info',
  unknown: 'muted',
} as const;

/** For use inside a drawing. */
export function MarkerShape({ point, transform }: { point: Marked; transform: string }) {
  const colors = useColors();
  const color = colors[COLORS[point.flag]];
  const isSolid = point.comparator === null && point.flag !== 'unknown';
  return (
    <Path
      d={markerPath(point)}
      transform={transform}
      fill={isSolid ? color : colors.card}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}

export function Marker({ point, testID }: { point: Marked; testID?: string }) {
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} testID={testID}>
      <MarkerShape point={point} transform={`translate(${MARKER_SIZE / 2} ${MARKER_SIZE / 2})`} />
    </Svg>
  );
}
