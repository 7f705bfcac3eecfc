import {
  AUTO_CONFIRM_DELAY_MS,
  hasGuests,
  hasRegisteredOpponent,
  hasSameTeams,
  isCompetitionSource,
  type MatchActivity,
} from '@crosscourt/domain';

import { writeActivity } from './activityStore';
import { assertFriendlyMatchAllowed, assertNotDuplicate, createDuplicateError } from './matchEligibility';
import { notifyMatchLogged } from './matchNotifications';
import { loadCompetition } from './matchSources';
import type { Competition } from '../core/competition';
import type { TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';
import { assertGroupAdmin } from '../groups/memberships';
import { createNotifications } from '../notifications/createNotifications';

function writePendingMatch(context: TransactionContext, draft: MatchActivity): void {
  const activity: MatchActivity = {
    ...draft,
    status: 'pending',
    deadline: context.now + AUTO_CONFIRM_DELAY_MS,
  };
  writeActivity(context, activity);
  notifyMatchLogged(context, activity);
}

async function prepareFriendlyMatch(
  context: TransactionContext,
  draft: MatchActivity,
  isDistinctMatch: boolean,
): Promise<() => void> {
  await assertFriendlyMatchAllowed(context, draft);

  if (!hasRegisteredOpponent(draft.match)) {
    return () => writeActivity(context, { ...draft, status: 'confirmed', source: null });
  }
  if (!isDistinctMatch) await assertNotDuplicate(context, draft);

  const { transaction, collections } = context;
  const proposal =
    draft.source?.type === 'proposal'
      ? await getDocument(transaction, collections.proposals.doc(draft.source.proposalId))
      : null;

  return () => {
    writePendingMatch(context, draft);
    if (
      proposal?.activityId === null &&
      proposal.memberIds.every((userId) => draft.participantIds.includes(userId))
    ) {
      transaction.update(collections.proposals.doc(proposal.id), { activityId: draft.id });
    }
  };
}

/** Returns the challenge or fixture that `draft` names, if it is between the same teams in the same sport. */
async function loadMatchingCompetition(
  context: TransactionContext,
  draft: MatchActivity,
): Promise<Competition | null> {
  const competition = await loadCompetition(context, draft.source);
  if (competition?.sport !== draft.sport || !hasSameTeams(competition.teams, draft.match)) return null;
  if (hasGuests(draft.match)) return null;

  if (!draft.participantIds.includes(draft.ownerId))
    await assertGroupAdmin(context, competition.groupId, draft.ownerId);
  return competition;
}

async function prepareCompetitionMatch(
  context: TransactionContext,
  draft: MatchActivity,
  isDistinctMatch: boolean,
): Promise<() => void> {
  const competition = await loadMatchingCompetition(context, draft);

  if (competition?.isAwaitingResult) {
    if (!isDistinctMatch) await assertNotDuplicate(context, draft);

    const { groupId, ladderId, tournamentId, name: competitionName } = competition;
    const match = { ...draft.match, isExcludedFromRating: false };
    return () => {
      writePendingMatch(context, { ...draft, match, groupId, ladderId, tournamentId, competitionName });
      competition.attachResult(draft.id);
    };
  }
  if (competition?.activityId && !isDistinctMatch) throw createDuplicateError(competition.activityId);

  const writeFriendlyMatch = await prepareFriendlyMatch(context, { ...draft, source: null }, isDistinctMatch);
  return () => {
    writeFriendlyMatch();
    createNotifications(context, [draft.ownerId], {
      kind: 'match_saved_as_friendly',
      link: { type: 'match', id: draft.id },
    });
  };
}

/** Checks a match that no opponent has seen yet, and returns the function that writes it. */
export function prepareNewMatch(
  context: TransactionContext,
  draft: MatchActivity,
  isDistinctMatch: boolean,
): Promise<() => void> {
  return isCompetitionSource(draft.source)
    ? prepareCompetitionMatch(context, draft, isDistinctMatch)
    : prepareFriendlyMatch(context, draft, isDistinctMatch);
}
