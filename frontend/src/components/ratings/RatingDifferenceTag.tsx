import { formatRating } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { Tag } from '../Tag';

/** "▲ 0.09" or "▼ 0.11". */
export function formatRatingDifference(difference: number): string {
  return `${difference < 0 ? '▼' : '▲'} ${formatRating(Math.abs(difference))}`;
}

/** "up 0.09" or "down 0.11", for a screen reader. */
export function describeRatingDifference(difference: number): string {
  return `${difference < 0 ? 'down' : 'up'} ${formatRating(Math.abs(difference))}`;
}

export function RatingDifferenceTag({ difference }: { difference: number }): ReactElement {
  if (difference === 0) return <Tag label="No change" tone="neutral" />;
  return <Tag label={formatRatingDifference(difference)} tone={difference < 0 ? 'danger' : 'success'} />;
}
