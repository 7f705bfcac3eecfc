import fc from 'fast-check';

import { addTournamentTeams, withdrawTournamentPlayer } from './entries';
import { getFixtureTeams, getRequiredFixture, isFixtureReady } from './fixtures';
import { buildDraftTournament, createTournamentDraw } from './lifecycle';
import { applyFixtureMatch, awardFixtureWalkover, getWalkoverErrorCode, setFixtureActivity } from './results';

const WIN_FOR_A = { winner: 'A', sets: [{ a: 6, b: 4 }], completion: 'completed' };

/** Returns a running singles tournament in which each entry's id is its seed. */
function buildRunningTournament(entryCount, format = 'single_elimination') {
  const draft = buildDraftTournament('cup', 'club', { sport: 'tennis', format, matchFormat: 'singles' });
  const teams = Array.from({ length: entryCount }, (_, index) => [String(index + 1)]);
  return createTournamentDraw(addTournamentTeams({ ...draft, state: 'open' }, teams, []), []);
}

function confirmWinForA(tournament, fixture) {
  return applyFixtureMatch(tournament, fixture.id, { ...getFixtureTeams(tournament, fixture), ...WIN_FOR_A });
}

function findUndecidedFixture({ fixtures }) {
  return fixtures.find((fixture) => isFixtureReady(fixture) || (fixture.activityId && !fixture.result));
}

function playRemainingFixtures(tournament, matchCount = 0) {
  const fixture = findUndecidedFixture(tournament);
  if (!fixture) return { state: tournament.state, championEntryId: tournament.championEntryId, matchCount };
  return playRemainingFixtures(confirmWinForA(tournament, fixture), matchCount + 1);
}

describe('a confirmed match', () => {
  it('is stored from the fixture’s sides, whichever way round it was logged', () => {
    const match = { teamA: ['4'], teamB: ['1'], ...WIN_FOR_A };

    const tournament = applyFixtureMatch(buildRunningTournament(4), 'r1-m1', match);

    expect(getRequiredFixture(tournament, 'r1-m1').result).toMatchObject({
      winner: 'B',
      sets: [{ a: 4, b: 6 }],
    });
  });

  it('advances a winner who trailed when the opponent retired', () => {
    const match = { teamA: ['4'], teamB: ['1'], winner: 'A', sets: [{ a: 2, b: 3 }], completion: 'retired' };

    const tournament = applyFixtureMatch(buildRunningTournament(4), 'r1-m1', match);

    expect(getRequiredFixture(tournament, 'r2-m1').entryAId).toBe('4');
  });
});

describe('a champion', () => {
  it('takes four matches among five entries', () => {
    expect(playRemainingFixtures(buildRunningTournament(5))).toEqual({
      state: 'finished',
      championEntryId: '1',
      matchCount: 4,
    });
  });

  it('takes one match fewer than there are entries, in a knock-out of every size', () => {
    for (let entryCount = 2; entryCount <= 128; entryCount += 1) {
      expect(playRemainingFixtures(buildRunningTournament(entryCount))).toMatchObject({
        state: 'finished',
        matchCount: entryCount - 1,
      });
    }
  });

  it('of a round robin is the leader after its last match', () => {
    expect(playRemainingFixtures(buildRunningTournament(4, 'round_robin'))).toEqual({
      state: 'finished',
      championEntryId: '1',
      matchCount: 6,
    });
  });
});

describe('an awarded walkover', () => {
  const awarded = awardFixtureWalkover(buildRunningTournament(3), 'r1-m2', '3');

  it('can be given to the other entry', () => {
    expect(getRequiredFixture(awardFixtureWalkover(awarded, 'r1-m2', '2'), 'r2-m1').entryBId).toBe('2');
  });

  it('can be cancelled, which empties the next fixture’s slot', () => {
    expect(getRequiredFixture(awardFixtureWalkover(awarded, 'r1-m2', null), 'r2-m1').entryBId).toBeNull();
  });

  it('is locked once a result is recorded for the next fixture', () => {
    expect(() => awardFixtureWalkover(setFixtureActivity(awarded, 'r2-m1', 'final'), 'r1-m2', '2')).toThrow(
      expect.objectContaining({ code: 'fixture_award_locked' }),
    );
  });

  it('cannot replace a confirmed match', () => {
    const played = applyFixtureMatch(buildRunningTournament(4), 'r1-m1', {
      teamA: ['1'],
      teamB: ['4'],
      ...WIN_FOR_A,
    });

    expect(() => awardFixtureWalkover(played, 'r1-m1', '4')).toThrow(
      expect.objectContaining({ code: 'fixture_already_decided' }),
    );
  });

  it.each([
    ['gives way to a match confirmed later with the same winner', '1', 'match'],
    ['stands against a match confirmed later with the other winner', '4', 'organiser'],
  ])('%s', (_, winnerEntryId, expectedDecidedBy) => {
    const pending = setFixtureActivity(buildRunningTournament(4), 'r1-m1', 'semi-final');
    const overruled = awardFixtureWalkover(pending, 'r1-m1', winnerEntryId);

    const tournament = confirmWinForA(overruled, getRequiredFixture(overruled, 'r1-m1'));

    expect(getRequiredFixture(tournament, 'r1-m1').result.decidedBy).toBe(expectedDecidedBy);
  });
});

describe('a withdrawal after the start', () => {
  it('gives a walkover to an opponent who is decided later', () => {
    const withdrawn = withdrawTournamentPlayer(buildRunningTournament(3), '1', 1);

    expect(awardFixtureWalkover(withdrawn, 'r1-m2', '3').championEntryId).toBe('3');
  });

  it('gives a walkover in every remaining round-robin fixture', () => {
    const { fixtures } = withdrawTournamentPlayer(buildRunningTournament(4, 'round_robin'), '2', 1);

    expect(fixtures.filter(({ result }) => result?.decidedBy === 'withdrawal')).toHaveLength(3);
  });

  describe('with a result pending', () => {
    const withdrawn = withdrawTournamentPlayer(
      setFixtureActivity(buildRunningTournament(2), 'r1-m1', 'final'),
      '1',
      1,
    );

    it('waits for that result', () => {
      expect(withdrawn.state).toBe('running');
    });

    it('gives the walkover once that result is voided', () => {
      expect(setFixtureActivity(withdrawn, 'r1-m1', null).championEntryId).toBe('2');
    });
  });
});

describe('after any sequence of results, voids, awards and withdrawals', () => {
  const OPERATIONS = {
    record: (tournament, fixture) =>
      isFixtureReady(fixture) && setFixtureActivity(tournament, fixture.id, 'match'),
    confirm: (tournament, fixture) => hasUnconfirmedMatch(fixture) && confirmWinForA(tournament, fixture),
    void: (tournament, fixture) =>
      hasUnconfirmedMatch(fixture) && setFixtureActivity(tournament, fixture.id, null),
    awardToA: (tournament, fixture) => tryAward(tournament, fixture, fixture.entryAId),
    awardToB: (tournament, fixture) => tryAward(tournament, fixture, fixture.entryBId),
    cancelAward: (tournament, fixture) => tryAward(tournament, fixture, null),
    withdrawA: (tournament, fixture, now) => withdrawTournamentPlayer(tournament, fixture.entryAId, now),
    withdrawB: (tournament, fixture, now) => withdrawTournamentPlayer(tournament, fixture.entryBId, now),
  };

  function hasUnconfirmedMatch({ activityId, result }) {
    return activityId !== null && result?.decidedBy !== 'match';
  }

  function tryAward(tournament, fixture, winnerEntryId) {
    return (
      !getWalkoverErrorCode(tournament, fixture) &&
      awardFixtureWalkover(tournament, fixture.id, winnerEntryId)
    );
  }

  function applyStep(tournament, [operationName, fixtureIndex], now) {
    const fixture = tournament.fixtures[fixtureIndex % tournament.fixtures.length];
    return OPERATIONS[operationName](tournament, fixture, now) || tournament;
  }

  const tournaments = fc
    .tuple(
      fc.integer({ min: 2, max: 9 }),
      fc.constantFrom('single_elimination', 'round_robin'),
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat()), {
        maxLength: 60,
        size: 'max',
      }),
    )
    .map(([entryCount, format, steps]) =>
      steps.reduce(applyStep, buildRunningTournament(entryCount, format)),
    );

  it('the draw can still be played to its end', () => {
    const property = fc.property(tournaments, (tournament) => {
      expect(playRemainingFixtures(tournament).state).toBe('finished');
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });

  it('every fixture with a match or a walkover still has both entries', () => {
    const property = fc.property(tournaments, ({ fixtures }) => {
      const usedFixtures = fixtures.filter(
        ({ activityId, result }) => activityId ?? (result && result.decidedBy !== 'bye'),
      );
      expect(usedFixtures.flatMap(({ entryAId, entryBId }) => [entryAId, entryBId])).not.toContain(null);
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});
