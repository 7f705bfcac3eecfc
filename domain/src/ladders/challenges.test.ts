import { DAY_MS } from '../common';
import { endAwayMode, startAwayMode } from './away';
import { acceptLadderChallenge, declineLadderChallenge, withdrawLadderChallenge } from './challenges';
import { ladderCommands } from './commands';
import { applyChallengeDeadlines, extendChallengeDeadline } from './deadlines';
import {
  addAcceptedChallenge,
  addPendingChallenge,
  buildActor,
  buildTestLadder,
  catchErrorCode,
  findSavedChallenge,
  formatStandings,
} from './testSupport';

function getChallengeError(ladder, userId, entryId, dayIndex) {
  return catchErrorCode(() => addPendingChallenge(ladder, userId, entryId, dayIndex));
}

const pendingLadder = addPendingChallenge(buildTestLadder('abcde'), 'd', 'b');
const acceptedLadder = addAcceptedChallenge(buildTestLadder('abcde'), 'd', 'b');

describe('sending', () => {
  it('allows 8th to challenge 5th to 7th only', () => {
    const ladder = buildTestLadder('abcdefghi');

    expect([...'abcdefghi'].filter((entryId) => getChallengeError(ladder, 'h', entryId) === null)).toEqual([
      'e',
      'f',
      'g',
    ]);
  });

  it.each([
    ['from a challenger', 'd', 'c', 'challenger_busy'],
    ['from a challenged entry', 'b', 'a', 'challenger_busy'],
    ['to a challenger', 'e', 'd', 'opponent_busy'],
    ['to a challenged entry', 'c', 'b', 'opponent_busy'],
  ])('refuses a second challenge %s', (_, userId, entryId, expectedCode) => {
    expect(getChallengeError(pendingLadder, userId, entryId)).toBe(expectedCode);
  });

  it('refuses a challenge from a player without an entry', () => {
    expect(getChallengeError(pendingLadder, 'z', 'e')).toBe('not_on_ladder');
  });
});

describe('answering', () => {
  it('counts playBy from acceptance', () => {
    const update = acceptLadderChallenge(pendingLadder, 'db', buildActor('b', 2));

    expect(findSavedChallenge(update)).toMatchObject({ state: 'accepted', playBy: 9 * DAY_MS });
  });

  it('ignores a repeated acceptance', () => {
    expect(acceptLadderChallenge(acceptedLadder, 'db', buildActor('b', 2)).effects).toEqual([]);
  });

  it('changes no standing on a decline', () => {
    const { ladder } = declineLadderChallenge(pendingLadder, 'db', buildActor('b'));

    expect(formatStandings(ladder)).toBe('a0 b0 c0 d0 e0');
  });

  it('frees both entries on a withdrawal', () => {
    expect(withdrawLadderChallenge(pendingLadder, 'db', buildActor('d')).ladder.openChallenges).toEqual([]);
  });

  it.each([
    ['an acceptance by the challenger', acceptLadderChallenge, 'd'],
    ['a decline by a third player', declineLadderChallenge, 'a'],
    ['a withdrawal by the challenged player', withdrawLadderChallenge, 'b'],
  ])('refuses %s', (_, applyRule, userId) => {
    expect(catchErrorCode(() => applyRule(pendingLadder, 'db', buildActor(userId)))).toBe(
      'permission_denied',
    );
  });

  it('refuses a withdrawal after acceptance', () => {
    expect(catchErrorCode(() => withdrawLadderChallenge(acceptedLadder, 'db', buildActor('d')))).toBe(
      'challenge_already_accepted',
    );
  });
});

describe('deadlines', () => {
  it('leaves a challenge open until respondBy', () => {
    expect(applyChallengeDeadlines(pendingLadder, 3 * DAY_MS - 1).effects).toEqual([]);
  });

  it('gives the challenger only the win points at respondBy', () => {
    expect(formatStandings(applyChallengeDeadlines(pendingLadder, 3 * DAY_MS).ladder)).toBe('a0 b0 c0 d3 e0');
  });

  it('expires an unplayed challenge at playBy with no change', () => {
    const update = applyChallengeDeadlines(acceptedLadder, 7 * DAY_MS);

    expect(findSavedChallenge(update).state).toBe('expired');
    expect(formatStandings(update.ladder)).toBe('a0 b0 c0 d0 e0');
  });

  it('dates a forfeit at its deadline when run late', () => {
    expect(findSavedChallenge(applyChallengeDeadlines(pendingLadder, 30 * DAY_MS)).closedAt).toBe(3 * DAY_MS);
  });

  it.each([
    ['respondBy', pendingLadder],
    ['playBy', acceptedLadder],
  ])('extends %s when it is the current deadline', (field, ladder) => {
    const update = extendChallengeDeadline(
      ladder,
      { challengeId: 'db', deadline: 10 * DAY_MS },
      buildActor('admin'),
    );

    expect(findSavedChallenge(update)[field]).toBe(10 * DAY_MS);
  });

  it('never shortens a deadline', () => {
    const update = extendChallengeDeadline(
      pendingLadder,
      { challengeId: 'db', deadline: DAY_MS },
      buildActor('admin'),
    );

    expect(update.effects).toEqual([]);
  });

  it('refuses an extension of 15 days', () => {
    const input = { challengeId: 'db', deadline: 18 * DAY_MS };

    expect(catchErrorCode(() => extendChallengeDeadline(pendingLadder, input, buildActor('admin')))).toBe(
      'challenge_extension_too_long',
    );
  });
});

describe('strict forfeits', () => {
  const strictLadder = addPendingChallenge(buildTestLadder('abcd', { hasStrictForfeits: true }), 'd', 'b');

  it('costs a declining entry its position', () => {
    expect(formatStandings(declineLadderChallenge(strictLadder, 'db', buildActor('b')).ladder)).toBe(
      'a0 d3 b0 c0',
    );
  });

  it('costs a silent entry its position', () => {
    expect(formatStandings(applyChallengeDeadlines(strictLadder, 3 * DAY_MS).ladder)).toBe('a0 d3 b0 c0');
  });
});

describe('rematch cooldown', () => {
  it.each([
    [0, 'a0 b6'],
    [7, 'a0 b3'],
  ])(
    'of %i days leaves "%s" after a week of challenging a silent player every third day',
    (cooldownDays, expectedStandings) => {
      let ladder = buildTestLadder('ab', { cooldownDays });

      for (const dayIndex of [0, 3, 6]) {
        ladder = applyChallengeDeadlines(ladder, dayIndex * DAY_MS).ladder;
        if (getChallengeError(ladder, 'b', 'a', dayIndex) === null)
          ladder = addPendingChallenge(ladder, 'b', 'a', dayIndex);
      }

      expect(formatStandings(applyChallengeDeadlines(ladder, 7 * DAY_MS).ladder)).toBe(expectedStandings);
    },
  );

  it.each([
    ['refuses a rematch on its last day', 'a', 9, 'rematch_cooldown'],
    ['allows a rematch once it is over', 'a', 10, null],
    ['allows another opponent', 'b', 4, null],
  ])('%s', (_, entryId, dayIndex, expectedCode) => {
    const challengedLadder = addPendingChallenge(buildTestLadder('abc', { cooldownDays: 7 }), 'c', 'a');
    const { ladder } = applyChallengeDeadlines(challengedLadder, 3 * DAY_MS);

    expect(getChallengeError(ladder, 'c', entryId, dayIndex)).toBe(expectedCode);
  });
});

describe('away mode', () => {
  const awayLadder = startAwayMode(buildTestLadder('abc'), 10, buildActor('b')).ladder;

  it('stops challenges to the entry', () => {
    expect(getChallengeError(awayLadder, 'c', 'b', 9)).toBe('opponent_away');
  });

  it('stops challenges from the entry', () => {
    expect(getChallengeError(awayLadder, 'b', 'a', 9)).toBe('challenger_away');
  });

  it('ends on the return date', () => {
    expect(getChallengeError(awayLadder, 'c', 'b', 10)).toBeNull();
  });

  it('can be ended early', () => {
    expect(
      getChallengeError(endAwayMode(awayLadder, 'b', buildActor('admin', 1)).ladder, 'c', 'b', 1),
    ).toBeNull();
  });

  it('cannot start during an open challenge', () => {
    expect(catchErrorCode(() => startAwayMode(pendingLadder, 5, buildActor('b')))).toBe(
      'away_during_challenge',
    );
  });

  it('lasts at most 30 days', () => {
    const results = [30, 31].map((dayCount) =>
      ladderCommands.startLadderAway.input.safeParse({ ladderId: 'ladder', dayCount }),
    );

    expect(results.map(({ success }) => success)).toEqual([true, false]);
  });
});
