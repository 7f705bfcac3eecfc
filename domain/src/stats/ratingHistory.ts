import type { ActivitySummary, MatchSummary } from '../activities';
import { type Instant, sortByKey } from '../common';
import type { RatingChange } from '../ratings';
import { collectByKey } from './collectByKey';
import { selectPlayedMatches } from './records';

export interface RatingHistoryEntry extends RatingChange {
  confirmedAt: Instant;
  match: MatchSummary;
}

/** Returns the index of the entry that continues from `rating`, or that starts the chain if there is no rating yet. */
function findNextEntryIndex(entries: readonly RatingHistoryEntry[], rating: number | undefined): number {
  const index = entries.findIndex(({ before }) =>
    rating === undefined ? entries.every(({ after }) => after !== before) : before === rating,
  );
  return Math.max(index, 0);
}

/** Returns the rating changes among `summaries`, which must be of one sport, in the order they were applied. */
export function buildRatingHistory(summaries: readonly ActivitySummary[]): RatingHistoryEntry[] {
  const entries = sortByKey(selectPlayedMatches(summaries), ({ start }) => start).flatMap(
    ({ match, start }) =>
      match.ratingChange ? [{ ...match.ratingChange, confirmedAt: match.confirmedAt ?? start, match }] : [],
  );
  const batches = collectByKey(
    sortByKey(entries, ({ confirmedAt }) => confirmedAt),
    ({ confirmedAt }) => confirmedAt,
  );

  // One run of the deadline job confirms several matches at the same instant, so only their ratings give the order.
  const history: RatingHistoryEntry[] = [];
  for (const batch of batches.values()) {
    while (batch.length > 0)
      history.push(...batch.splice(findNextEntryIndex(batch, history.at(-1)?.after), 1));
  }
  return history;
}
