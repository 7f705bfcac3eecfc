import type { Activity, MatchSource } from '@crosscourt/domain';

import type { Competition } from '../core/competition';
import type { TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';
import { loadChallengeCompetition } from '../ladders/loadChallengeCompetition';
import { loadFixtureCompetition } from '../tournaments/loadFixtureCompetition';

export async function loadCompetition(
  context: TransactionContext,
  source: MatchSource | null,
): Promise<Competition | null> {
  if (source?.type === 'challenge') return loadChallengeCompetition(context, source.challengeId);
  if (source?.type === 'fixture')
    return loadFixtureCompetition(context, source.tournamentId, source.fixtureId);
  return null;
}

/** Returns the challenge or fixture of `activity`, provided that it still references `activity`. */
export async function loadAttachedCompetition(
  context: TransactionContext,
  activity: Activity,
): Promise<Competition | null> {
  const competition = await loadCompetition(context, activity.source);
  return competition?.activityId === activity.id ? competition : null;
}

/**
 * Returns a function that reopens the challenge, fixture or proposal of `activity`, to be called once
 * the transaction has finished reading.
 */
export async function prepareSourceRelease(
  context: TransactionContext,
  activity: Activity,
): Promise<() => void> {
  if (activity.source?.type === 'proposal') {
    const proposalRef = context.collections.proposals.doc(activity.source.proposalId);
    const proposal = await getDocument(context.transaction, proposalRef);
    return () => {
      if (proposal?.activityId === activity.id) context.transaction.update(proposalRef, { activityId: null });
    };
  }

  const competition = await loadAttachedCompetition(context, activity);
  return () => competition?.releaseResult();
}
