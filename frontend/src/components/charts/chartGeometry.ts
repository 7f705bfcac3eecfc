import { removeDuplicates } from '@crosscourt/domain';

export interface ChartPoint {
  x: number;
  y: number;
}

type Range = readonly [from: number, to: number];

/** Returns a function that maps `domain` linearly to `range`. A domain of one value maps to the middle. */
export function createLinearScale(
  [domainFrom, domainTo]: Range,
  [rangeFrom, rangeTo]: Range,
): (value: number) => number {
  return (value) => {
    const share = domainFrom === domainTo ? 0.5 : (value - domainFrom) / (domainTo - domainFrom);
    return rangeFrom + share * (rangeTo - rangeFrom);
  };
}

export function buildLinePath(points: readonly ChartPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns the closed path between the line through `points` and the horizontal line at `baselineY`. */
export function buildAreaPath(points: readonly ChartPoint[], baselineY: number): string {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return '';

  return `${buildLinePath([...points, { x: lastPoint.x, y: baselineY }, { x: firstPoint.x, y: baselineY }])}Z`;
}

/** Returns the index of the point nearest to `x`, among `pointCount` points spread evenly over `range`. */
export function findNearestIndex(x: number, pointCount: number, range: Range): number {
  const lastIndex = pointCount - 1;
  const index = Math.round(createLinearScale(range, [0, lastIndex])(x));
  return Math.max(0, Math.min(lastIndex, index));
}

/** Returns up to `labelCount` evenly spaced indexes, including the first and the last. */
export function selectLabelIndexes(pointCount: number, labelCount: number): number[] {
  if (pointCount === 0) return [];

  const scaleIndex = createLinearScale([0, labelCount - 1], [0, pointCount - 1]);
  return removeDuplicates(Array.from({ length: labelCount }, (_, index) => Math.round(scaleIndex(index))));
}

/** Returns the bottom, middle and top of an axis that contains `values`. Each is a multiple of 0.1. */
export function calculateAxisTicks(values: readonly number[]): [number, number, number] {
  const bottomTenths = Math.floor(Math.min(...values) * 10);
  const topTenths = Math.ceil(Math.max(...values) * 10);
  const middleTenths = Math.round((bottomTenths + topTenths) / 2);
  const stepTenths = Math.max(1, middleTenths - bottomTenths);

  return [(middleTenths - stepTenths) / 10, middleTenths / 10, (middleTenths + stepTenths) / 10];
}
