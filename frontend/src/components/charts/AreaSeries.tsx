import { type ReactElement, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { buildAreaPath, buildLinePath, type ChartPoint } from './chartGeometry';

/** With more points than this, a line of the regular width hides its own detail. */
const DENSE_POINT_COUNT = 120;

interface AreaSeriesProps {
  points: readonly ChartPoint[];
  baselineY: number;
  color: string;
}

/** A line over a fading area, to be placed in an `Svg`. A single point is drawn as a dot. */
export function AreaSeries({ points, baselineY, color }: AreaSeriesProps): ReactElement | null {
  const gradientId = useId();

  const [firstPoint] = points;
  if (!firstPoint) return null;
  if (points.length === 1) return <Circle cx={firstPoint.x} cy={firstPoint.y} r={4} fill={color} />;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.26} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={points.length > DENSE_POINT_COUNT ? 1.25 : 2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
