import { applyFixtureMatch, getFixtureTeams, isFixtureReady, setFixtureActivity } from '@crosscourt/domain';

import { writeDrawChanges } from './tournamentStore';
import type { Competition } from '../core/competition';
import type { TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

export async function loadFixtureCompetition(
  context: TransactionContext,
  tournamentId: string,
  fixtureId: string,
): Promise<Competition | null> {
  const tournament = await getDocument(
    context.transaction,
    context.collections.tournaments.doc(tournamentId),
  );
  const fixture = tournament?.fixtures.find(({ id }) => id === fixtureId);
  if (!tournament || !fixture) return null;

  return {
    groupId: tournament.groupId,
    ladderId: null,
    tournamentId,
    name: tournament.name,
    sport: tournament.sport,
    teams: getFixtureTeams(tournament, fixture),
    activityId: fixture.activityId,
    isAwaitingResult: isFixtureReady(fixture),
    attachResult(activityId) {
      writeDrawChanges(context, tournament, setFixtureActivity(tournament, fixtureId, activityId));
    },
    releaseResult() {
      writeDrawChanges(context, tournament, setFixtureActivity(tournament, fixtureId, null));
    },
    applyResult({ match }) {
      writeDrawChanges(context, tournament, applyFixtureMatch(tournament, fixtureId, match));
      return {};
    },
  };
}
