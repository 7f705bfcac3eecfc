import {
  type Activity,
  type ActivityType,
  type Instant,
  type MatchCompletion,
  type MatchLineup,
  MINUTE_MS,
  type Side,
  type Sport,
  type User,
} from '@crosscourt/domain';
import { set } from 'date-fns/set';

import type { RootRoutes } from '../../../navigation/routes';
import { buildScoreCells, EMPTY_SCORE_CELLS, type ScoreCells } from '../score/scoreCells';

const DEFAULT_DURATION_MINUTES = 90;
const START_PRECISION_MS = 5 * MINUTE_MS;

export interface ActivityFormValues {
  sport: Sport;
  type: ActivityType;
  start: Instant;
  durationMin: number;
  location: string;
  notes: string;
  lineup: MatchLineup;
  scoreCells: ScoreCells;
  completion: MatchCompletion;
  /** Chosen explicitly, and only for a match that did not finish. */
  winner: Side | null;
  isExcludedFromRating: boolean;
  /** True if the player declined the challenge or fixture that the form preselected. */
  isFriendly: boolean;
}

function buildLineup(
  teamA: string[],
  teamB: string[],
  sport: Sport,
  recentActivities: Activity[],
): MatchLineup {
  const lastMatch = recentActivities.find((activity) => activity.sport === sport && activity.match)?.match;
  const usualFormat =
    lastMatch?.format ?? (sport === 'padel' || sport === 'beach_tennis' ? 'doubles' : 'singles');
  const prefilledFormat = teamA.length > 1 || teamB.length > 1 ? 'doubles' : 'singles';

  return {
    format: teamB.length === 0 ? usualFormat : prefilledFormat,
    teamA,
    teamB,
    guestsA: [],
    guestsB: [],
  };
}

/** Players log an activity when it ends, so by default it started one duration ago. */
function getDefaultStart(durationMin: number, now: Instant, params: RootRoutes['LogActivity']): Instant {
  const agreedStart = params?.prefill?.start ?? null;
  if (agreedStart !== null && agreedStart <= now) return agreedStart;

  const start = Math.floor((now - durationMin * MINUTE_MS) / START_PRECISION_MS) * START_PRECISION_MS;
  return params?.day === undefined
    ? start
    : Math.min(start, set(params.day, { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 }).getTime());
}

/** Takes what `params` leaves open from the viewer's latest activities, which are newest first. */
export function buildNewActivityValues(
  viewer: User,
  recentActivities: Activity[],
  params: RootRoutes['LogActivity'],
  now: Instant,
): ActivityFormValues {
  const prefill = params?.prefill;
  const sport = prefill?.sport ?? params?.sport ?? recentActivities[0]?.sport ?? viewer.sports[0] ?? 'tennis';
  const lastActivity = recentActivities.find((activity) => activity.sport === sport);
  const durationMin = lastActivity?.durationMin ?? DEFAULT_DURATION_MINUTES;

  return {
    sport,
    type: 'match',
    start: getDefaultStart(durationMin, now, params),
    durationMin,
    location: prefill?.place || (lastActivity?.location ?? ''),
    notes: '',
    lineup: buildLineup(prefill?.teamA ?? [viewer.id], prefill?.teamB ?? [], sport, recentActivities),
    scoreCells: EMPTY_SCORE_CELLS,
    completion: 'completed',
    winner: null,
    isExcludedFromRating: false,
    isFriendly: false,
  };
}

export function buildExistingActivityValues({
  ownerId,
  sport,
  type,
  start,
  durationMin,
  location,
  match,
}: Activity): ActivityFormValues {
  const { format, teamA, teamB, guestsA, guestsB } = match ?? buildLineup([ownerId], [], sport, []);

  return {
    sport,
    type,
    start,
    durationMin,
    location,
    notes: '',
    lineup: { format, teamA, teamB, guestsA, guestsB },
    scoreCells: buildScoreCells(match?.sets ?? []),
    completion: match?.completion ?? 'completed',
    winner: match?.winner ?? null,
    isExcludedFromRating: match?.isExcludedFromRating ?? false,
    isFriendly: false,
  };
}
