import { type CoachNote, selectCoachNotes } from './contextNotes';
import { buildCoachMatchup, type CoachPlayer } from './matchup';
import { COACH_REVIEW_MATCH_COUNT } from './questions';
import type { CoachMatchup, CoachQuestion } from './types';
import { type ActivitySummary, formatScore } from '../activities';
import { getFirstName, type MatchFormat, removeDuplicates, sortByKey, type Sport } from '../common';
import type { Note } from '../notes';
import {
  calculateDecidingSetRecord,
  calculateFirstSetRecords,
  calculateForm,
  type FirstSetRecords,
  type FormResult,
  selectPlayedMatches,
  type WinLossRecord,
} from '../stats';

const RECENT_ACTIVITY_COUNT = 20;

interface CoachActivity extends Pick<ActivitySummary, 'sport' | 'type' | 'durationMin'> {
  /** The UTC date, such as "2027-01-09". */
  date: string;
  match: { format: MatchFormat; score: string; isWin: boolean; isAgainstOpponent: boolean } | null;
}

export interface CoachOpponent {
  firstName: string;
  matchup: CoachMatchup;
  notes: CoachNote[];
}

/** Everything about a player that is sent to the coach's server, apart from the conversation. */
export interface CoachContext {
  ratings: Partial<Record<Sport, number>>;
  /** Newest first. */
  activities: CoachActivity[];
  /** Oldest first. */
  form: FormResult[];
  firstSet: FirstSetRecords;
  decidingSets: WinLossRecord;
  opponent: CoachOpponent | null;
}

export interface CoachSources {
  player: CoachPlayer;
  opponent: CoachPlayer | null;
  summaries: readonly ActivitySummary[];
  notes: readonly Note[];
}

/** A review also gets its ten matches when practices fill the recent activities. */
function selectActivities(summaries: readonly ActivitySummary[], isReview: boolean): ActivitySummary[] {
  const confirmed = sortByKey(summaries, ({ start }) => -start).filter(
    ({ status }) => status === 'confirmed',
  );
  const reviewedMatches = isReview ? selectPlayedMatches(confirmed).slice(0, COACH_REVIEW_MATCH_COUNT) : [];
  return removeDuplicates([...confirmed.slice(0, RECENT_ACTIVITY_COUNT), ...reviewedMatches]);
}

/** Copies named fields only, so that a field added to the summaries is not sent by accident. */
function describeActivity(summary: ActivitySummary, opponent: CoachPlayer | null): CoachActivity {
  const { sport, type, durationMin, start, match } = summary;

  return {
    date: new Date(start).toISOString().slice(0, 10),
    sport,
    type,
    durationMin,
    match: match && {
      format: match.format,
      score: formatScore(match),
      isWin: match.isWin,
      isAgainstOpponent: opponent !== null && match.opponentIds.includes(opponent.id),
    },
  };
}

export function buildCoachContext(
  question: Pick<CoachQuestion, 'kind' | 'sport'>,
  { player, opponent, summaries, notes }: CoachSources,
): CoachContext {
  return {
    ratings: Object.fromEntries(Object.entries(player.ratings).map(([sport, { rating }]) => [sport, rating])),
    activities: selectActivities(summaries, question.kind === 'review').map((summary) =>
      describeActivity(summary, opponent),
    ),
    form: calculateForm(summaries, COACH_REVIEW_MATCH_COUNT),
    firstSet: calculateFirstSetRecords(summaries),
    decidingSets: calculateDecidingSetRecord(summaries),
    opponent: opponent && {
      firstName: getFirstName(opponent.name),
      matchup: buildCoachMatchup({ player, opponent, summaries }, question.sport),
      notes: selectCoachNotes(notes, player.id, opponent.id),
    },
  };
}
