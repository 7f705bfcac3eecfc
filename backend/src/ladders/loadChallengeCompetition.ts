import {
  applyChallengeResult,
  attachChallengeResult,
  calculateLadderChanges,
  formatScore,
  getTeam,
  isChallengeAwaitingResult,
  releaseChallengeResult,
} from '@crosscourt/domain';

import { loadLadder } from './ladderStore';
import type { Competition } from '../core/competition';
import type { TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

export async function loadChallengeCompetition(
  context: TransactionContext,
  challengeId: string,
): Promise<Competition | null> {
  const { transaction, collections, now } = context;
  const challenge = await getDocument(transaction, collections.challenges.doc(challengeId));
  if (!challenge) return null;
  const { ladder, commitUpdate } = await loadLadder(context, challenge.ladderId);

  return {
    groupId: ladder.groupId,
    ladderId: ladder.id,
    tournamentId: null,
    name: ladder.name,
    sport: challenge.sport,
    teams: { teamA: challenge.challengerPlayerIds, teamB: challenge.challengedPlayerIds },
    activityId: challenge.activityId,
    isAwaitingResult: isChallengeAwaitingResult(challenge, now),
    attachResult: (activityId) => commitUpdate(attachChallengeResult(ladder, challengeId, activityId)),
    releaseResult: () => commitUpdate(releaseChallengeResult(ladder, challengeId, now)),
    applyResult({ match }, resolvingAdminId) {
      const result = {
        challengeId,
        winnerPlayerIds: getTeam(match, match.winner),
        scoreText: formatScore(match, match.winner),
        selfResolvedBy: challenge.playerIds.find((playerId) => playerId === resolvingAdminId) ?? null,
      };
      const update = applyChallengeResult(ladder, result, now);

      commitUpdate(update);
      return calculateLadderChanges(ladder, update.ladder, challenge.playerIds);
    },
  };
}
