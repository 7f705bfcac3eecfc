import { type ActivitySummary, countSetsWon, type MatchSummary } from '../activities';
import { sortByKey } from '../common';

const FORM_LENGTH = 5;

export interface WinLossRecord {
  wins: number;
  losses: number;
}

export type FormResult = 'W' | 'L';

export interface PlayedMatchSummary extends ActivitySummary {
  match: MatchSummary;
}

export interface FirstSetRecords {
  afterWinning: WinLossRecord;
  afterLosing: WinLossRecord;
}

/** Returns the matches that count in a record: those that are confirmed and were not walkovers. */
export function selectPlayedMatches(summaries: readonly ActivitySummary[]): PlayedMatchSummary[] {
  return summaries.filter(
    (summary): summary is PlayedMatchSummary =>
      summary.status === 'confirmed' && summary.match !== null && summary.match.completion !== 'walkover',
  );
}

/** Returns the wins and losses among the played matches that pass `isIncluded`. */
export function calculateMatchRecord(
  summaries: readonly ActivitySummary[],
  isIncluded: (match: MatchSummary) => boolean = () => true,
): WinLossRecord {
  const matches = selectPlayedMatches(summaries).filter(({ match }) => isIncluded(match));
  const wins = matches.filter(({ match }) => match.isWin).length;
  return { wins, losses: matches.length - wins };
}

/** Returns the share of wins as a whole percentage, or null if there are no matches. */
export function calculateWinPercentage({ wins, losses }: WinLossRecord): number | null {
  return wins + losses === 0 ? null : Math.round((100 * wins) / (wins + losses));
}

/** Formats a record with the wins first, such as "8–5". */
export function formatWinLossRecord({ wins, losses }: WinLossRecord): string {
  return `${wins}–${losses}`;
}

/** Returns the record against `opponentId` in singles and doubles. */
export function calculateHeadToHead(
  summaries: readonly ActivitySummary[],
  opponentId: string,
): WinLossRecord {
  return calculateMatchRecord(summaries, (match) => match.opponentIds.includes(opponentId));
}

/** Returns the results of the latest `matchCount` played matches, oldest first. */
export function calculateForm(summaries: readonly ActivitySummary[], matchCount = FORM_LENGTH): FormResult[] {
  return sortByKey(selectPlayedMatches(summaries), ({ start }) => start)
    .slice(-matchCount)
    .map(({ match }) => (match.isWin ? 'W' : 'L'));
}

/** A retirement can interrupt the first set, so only a completed match has a margin. */
function getFirstSetMargin({ completion, sets: [firstSet] }: MatchSummary): number {
  return completion === 'completed' && firstSet ? firstSet.a - firstSet.b : 0;
}

/** Returns the match records after winning and after losing the first set. One-set matches are excluded. */
export function calculateFirstSetRecords(summaries: readonly ActivitySummary[]): FirstSetRecords {
  const matches = selectPlayedMatches(summaries).filter(({ match }) => match.sets.length > 1);
  return {
    afterWinning: calculateMatchRecord(matches, (match) => getFirstSetMargin(match) > 0),
    afterLosing: calculateMatchRecord(matches, (match) => getFirstSetMargin(match) < 0),
  };
}

function hasDecidingSet({ completion, sets }: MatchSummary): boolean {
  const earlierSetsWon = countSetsWon(sets.slice(0, -1));
  return completion === 'completed' && sets.length > 1 && earlierSetsWon.a === earlierSetsWon.b;
}

/** Returns the record in completed matches whose sets were level before the last one. */
export function calculateDecidingSetRecord(summaries: readonly ActivitySummary[]): WinLossRecord {
  return calculateMatchRecord(summaries, hasDecidingSet);
}
