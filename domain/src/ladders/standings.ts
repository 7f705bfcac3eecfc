import { DAY_MS, type Instant } from '../common';
import { getLadderEntry, getLadderPosition } from './selectors';
import type { Challenge, Ladder, LadderEntry } from './types';
import { addEffects, type LadderEffect, type LadderUpdate, saveChallenge } from './updates';
import type { PositionChange } from '../feed/types';

const MAX_POSTED_CHANGE_COUNT = 10;
/** Keeps the ladder document well below Firestore's limit of 1 MiB. */
const MAX_RECENT_MEETING_COUNT = 2000;

interface RankingPostDetails {
  cause: 'result' | 'forfeit' | 'reorder' | 'departure';
  winnerIds?: string[];
  loserIds?: string[];
  scoreText?: string;
  selfResolvedBy?: string | null;
  activityId?: string | null;
}

export function listPositionChanges(before: Ladder, after: Ladder): PositionChange[] {
  return after.entries
    .map(({ id, playerIds }, index) => ({
      playerIds,
      positionBefore: getLadderPosition(before, id),
      positionAfter: index + 1,
    }))
    .filter(({ positionBefore, positionAfter }) => positionBefore !== positionAfter);
}

export function buildRankingPost(
  before: Ladder,
  after: Ladder,
  { activityId = null, ...details }: RankingPostDetails,
): LadderEffect {
  const changes = listPositionChanges(before, after);

  return {
    type: 'post',
    activityId,
    event: {
      type: 'ranking_updated',
      ladderName: after.name,
      winnerIds: [],
      loserIds: [],
      scoreText: '',
      selfResolvedBy: null,
      changes: changes.slice(0, MAX_POSTED_CHANGE_COUNT),
      changeCount: changes.length,
      ...details,
    },
  };
}

/** Moves the winner to the loser's position and everyone between down one. A higher winner stays. */
function promoteWinner(ladder: Ladder, winnerId: string, loserId: string, movedAt: Instant): Ladder {
  const winnerIndex = getLadderPosition(ladder, winnerId) - 1;
  const loserIndex = getLadderPosition(ladder, loserId) - 1;
  if (winnerIndex < loserIndex) return ladder;

  const entries = [
    ...ladder.entries.slice(0, loserIndex),
    { ...getLadderEntry(ladder, winnerId), movement: { offset: winnerIndex - loserIndex, movedAt } },
    ...ladder.entries
      .slice(loserIndex, winnerIndex)
      .map((entry) => ({ ...entry, movement: { offset: -1, movedAt } })),
    ...ladder.entries.slice(winnerIndex + 1),
  ];
  return { ...ladder, entries };
}

export function replaceEntry(ladder: Ladder, updatedEntry: LadderEntry): Ladder {
  return {
    ...ladder,
    entries: ladder.entries.map((entry) => (entry.id === updatedEntry.id ? updatedEntry : entry)),
  };
}

function awardPoints(
  ladder: Ladder,
  winner: LadderEntry,
  loser: LadderEntry,
  { state, rules }: Challenge,
): Ladder {
  const winnerPoints = winner.points + rules.winPts;
  if (state !== 'played') return replaceEntry(ladder, { ...winner, points: winnerPoints });

  return replaceEntry(
    replaceEntry(ladder, { ...winner, points: winnerPoints, winCount: winner.winCount + 1 }),
    {
      ...loser,
      points: loser.points + rules.lossPts,
      lossCount: loser.lossCount + 1,
    },
  );
}

function recordMeeting(ladder: Ladder, entryIds: string[], now: Instant): Ladder {
  const recentMeetings = [...ladder.recentMeetings, { entryIds, decidedAt: now }]
    .filter(({ decidedAt }) => decidedAt + ladder.cooldownDays * DAY_MS > now)
    .slice(-MAX_RECENT_MEETING_COUNT);
  return { ...ladder, recentMeetings };
}

/** Closes a challenge that has a winner, by result or forfeit. No other function awards points. */
export function decideChallenge(
  ladder: Ladder,
  challenge: Challenge & { winnerId: string; closedAt: Instant },
  selfResolvedBy: string | null = null,
): LadderUpdate {
  const { challengerId, challengedId, winnerId, closedAt, scoreText, activityId } = challenge;
  const winner = getLadderEntry(ladder, winnerId);
  const loser = getLadderEntry(ladder, winnerId === challengerId ? challengedId : challengerId);
  const isPlayed = challenge.state === 'played';

  let updatedLadder = recordMeeting(
    awardPoints(ladder, winner, loser, challenge),
    [winner.id, loser.id],
    closedAt,
  );
  if (isPlayed || challenge.rules.hasStrictForfeits) {
    updatedLadder = promoteWinner(updatedLadder, winner.id, loser.id, closedAt);
  }

  return addEffects(
    saveChallenge(updatedLadder, challenge),
    buildRankingPost(ladder, updatedLadder, {
      cause: isPlayed ? 'result' : 'forfeit',
      winnerIds: winner.playerIds,
      loserIds: loser.playerIds,
      scoreText,
      selfResolvedBy,
      activityId,
    }),
  );
}
