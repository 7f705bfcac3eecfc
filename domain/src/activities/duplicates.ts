import { type Instant, MINUTE_MS } from '../common';
import { hasSameTeams } from './lineup';
import type { Activity, MatchActivity } from './types';

export function getActivityEnd({ start, durationMin }: Pick<Activity, 'start' | 'durationMin'>): Instant {
  return start + durationMin * MINUTE_MS;
}

/** Returns true if another player already logged `existing` for the same teams, sport and time as `candidate`. */
export function isDuplicateMatch(candidate: MatchActivity, existing: MatchActivity): boolean {
  return (
    existing.ownerId !== candidate.ownerId &&
    existing.status !== 'void' &&
    existing.sport === candidate.sport &&
    hasSameTeams(existing.match, candidate.match) &&
    existing.start < getActivityEnd(candidate) &&
    candidate.start < getActivityEnd(existing)
  );
}
