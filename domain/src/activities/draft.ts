import { type Instant, MINUTE_MS } from '../common';
import type { ActivityInput } from './commands';
import { getPlayerIds } from './lineup';
import type { Activity } from './types';

const ALLOWED_CLOCK_SKEW_MS = 15 * MINUTE_MS;

export function isStartInFuture(start: Instant, now: Instant): boolean {
  return start > now + ALLOWED_CLOCK_SKEW_MS;
}

/** Returns the activity that `input` describes, before the server gives it a status and a competition. */
export function buildDraftActivity(input: ActivityInput, ownerId: string): Activity {
  return {
    id: input.activityId,
    ownerId,
    participantIds: input.match ? getPlayerIds(input.match) : [ownerId],
    sport: input.sport,
    type: input.type,
    start: input.start,
    durationMin: input.durationMin,
    location: input.location,
    status: 'draft',
    deadline: null,
    match: input.match && {
      ...input.match,
      confirmations: [],
      confirmedAt: null,
      dispute: null,
      ratingChanges: {},
      ladderChanges: {},
    },
    source: input.match ? input.source : null,
    groupId: null,
    ladderId: null,
    tournamentId: null,
    competitionName: null,
    revision: 1,
    editedAt: input.editedAt,
  };
}
