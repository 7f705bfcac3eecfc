import { advanceDraw, createWalkoverResult } from './advanceDraw';
import { findNextFixture, getFixtureWinnerId, getRequiredFixture, getTournamentTeam } from './fixtures';
import type { Fixture, FixtureResult, Tournament } from './types';
import type { MatchTeams } from '../activities/lineup';
import { orientSets } from '../activities/score';
import type { MatchOutcome } from '../activities/types';
import { hasSameIds } from '../common';
import { DomainError, type ErrorCode } from '../errors';

function updateFixture(tournament: Tournament, fixtureId: string, changes: Partial<Fixture>): Tournament {
  const fixtures = tournament.fixtures.map((fixture) =>
    fixture.id === fixtureId ? { ...fixture, ...changes } : fixture,
  );
  return advanceDraw({ ...tournament, fixtures });
}

/** Records that unconfirmed match `activityId` is the fixture's result. Null frees the fixture again. */
export function setFixtureActivity(
  tournament: Tournament,
  fixtureId: string,
  activityId: string | null,
): Tournament {
  return updateFixture(tournament, fixtureId, { activityId });
}

/** Applies a confirmed `match`, whose sides may be in either order, and advances its winner. */
export function applyFixtureMatch(
  tournament: Tournament,
  fixtureId: string,
  match: MatchTeams & MatchOutcome,
): Tournament {
  const fixture = getRequiredFixture(tournament, fixtureId);
  const entryASide = hasSameIds(match.teamA, getTournamentTeam(tournament, fixture.entryAId)) ? 'A' : 'B';
  const result: FixtureResult = {
    winner: match.winner === entryASide ? 'A' : 'B',
    sets: orientSets(match.sets, entryASide),
    completion: match.completion,
    decidedBy: 'match',
  };

  // A walkover awarded while the match was unconfirmed stands, because later rounds may depend on it.
  const isOverruled = fixture.result !== null && fixture.result.winner !== result.winner;
  return updateFixture(tournament, fixtureId, isOverruled ? { activityId: null } : { result });
}

/** Returns why an organiser cannot award `fixture` or change its award, or null if they can. */
export function getWalkoverErrorCode(tournament: Tournament, fixture: Fixture): ErrorCode | null {
  if (fixture.result && fixture.result.decidedBy !== 'organiser') return 'fixture_already_decided';
  if (fixture.entryAId === null || fixture.entryBId === null) return 'fixture_not_ready';

  const nextFixture = findNextFixture(tournament, fixture);
  const isLocked = nextFixture !== null && (nextFixture.activityId !== null || nextFixture.result !== null);
  return isLocked ? 'fixture_award_locked' : null;
}

/** Awards the fixture to `winnerEntryId` without a match. Null cancels an earlier award. */
export function awardFixtureWalkover(
  tournament: Tournament,
  fixtureId: string,
  winnerEntryId: string | null,
): Tournament {
  const fixture = getRequiredFixture(tournament, fixtureId);
  if (getFixtureWinnerId(fixture) === winnerEntryId) return tournament;

  const errorCode = getWalkoverErrorCode(tournament, fixture);
  if (errorCode) {
    throw new DomainError(errorCode, `fixture ${fixtureId} of tournament ${tournament.id} cannot be awarded`);
  }
  if (winnerEntryId === null) return updateFixture(tournament, fixtureId, { result: null });

  if (winnerEntryId !== fixture.entryAId && winnerEntryId !== fixture.entryBId) {
    throw new DomainError(
      'tournament_entry_not_found',
      `winnerEntryId ${winnerEntryId} is not in fixture ${fixtureId}`,
    );
  }
  const winner = winnerEntryId === fixture.entryAId ? 'A' : 'B';
  return updateFixture(tournament, fixtureId, { result: createWalkoverResult(winner, 'organiser') });
}
