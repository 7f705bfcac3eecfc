import type { Instant, RatingHistoryEntry } from '@crosscourt/domain';

import {
  calculateAxisTicks,
  type ChartPoint,
  createLinearScale,
} from '../../components/charts/chartGeometry';

/** Edges of the plotted area. The margins hold the axis labels and the marker. */
export const PLOT = { height: 154, top: 10, bottom: 130, left: 28, rightMargin: 9 } as const;

export interface RatingChartLayout {
  width: number;
  xRange: [number, number];
  ticks: { rating: number; y: number }[];
  /** The rating before the first match, then the rating after each match. */
  points: (ChartPoint & { time: Instant })[];
}

/** Spaces the matches evenly, so that several on one day stay distinct. An empty chart centres on `currentRating`. */
export function calculateRatingChartLayout(
  history: readonly RatingHistoryEntry[],
  currentRating: number,
  width: number,
): RatingChartLayout {
  const values = [
    ...history.slice(0, 1).map(({ before, confirmedAt }) => ({ rating: before, time: confirmedAt })),
    ...history.map(({ after, confirmedAt }) => ({ rating: after, time: confirmedAt })),
  ];
  const tickRatings = calculateAxisTicks(
    values.length > 0 ? values.map(({ rating }) => rating) : [currentRating],
  );

  const xRange: [number, number] = [PLOT.left, width - PLOT.rightMargin];
  const scaleX = createLinearScale([0, values.length - 1], xRange);
  const scaleY = createLinearScale([tickRatings[0], tickRatings[2]], [PLOT.bottom, PLOT.top]);

  return {
    width,
    xRange,
    ticks: tickRatings.map((rating) => ({ rating, y: scaleY(rating) })),
    points: values.map(({ rating, time }, index) => ({ x: scaleX(index), y: scaleY(rating), time })),
  };
}
