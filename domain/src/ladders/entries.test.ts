import { DEFAULT_LADDER_RULES, ladderSettingsSchema } from './commands';
import { appendLadderEntries, removeLadderPlayer } from './entries';
import { acceptLadderInvitation, addLadderInvitation, removeLadderInvitation } from './invitations';
import { applyLadderOrder, getLadderRatingOrder } from './ordering';
import { getLadderOrder } from './selectors';
import { applyLadderSettings, closeLadder } from './settings';
import {
  addPendingChallenge,
  buildActor,
  buildTestLadder,
  catchErrorCode,
  findEffect,
  findSavedChallenge,
  formatOrder,
  formatStandings,
} from './testSupport';

const singlesLadder = buildTestLadder('abc');
const doublesLadder = addTeams(buildTestLadder('', { format: 'doubles' }), ['a', 'b'], ['c', 'd']);

function addTeams(ladder, ...teams) {
  return appendLadderEntries(ladder, teams, buildActor('admin')).ladder;
}

describe('joining', () => {
  it('starts new entries last', () => {
    expect(formatOrder(addTeams(singlesLadder, ['e'], ['d']))).toBe('abced');
  });

  it('skips an entry that is already on the ladder', () => {
    expect(formatOrder(addTeams(singlesLadder, ['a'], ['d']))).toBe('abcd');
  });

  it('refuses the 501st entry', () => {
    const fullLadder = addTeams(singlesLadder, ...Array.from({ length: 497 }, (_, index) => [`p${index}`]));

    expect(catchErrorCode(() => addTeams(fullLadder, ['z']))).toBe('ladder_full');
  });

  it('refuses an entry on a closed ladder', () => {
    expect(catchErrorCode(() => addTeams(closeLadder(singlesLadder, 0).ladder, ['z']))).toBe('ladder_closed');
  });
});

describe('leaving', () => {
  it('cancels the challenge with no points when 6th leaves, so that 8th is 7th and free', () => {
    const update = removeLadderPlayer(
      addPendingChallenge(buildTestLadder('abcdefgh'), 'h', 'f'),
      buildActor('f'),
    );

    expect(findSavedChallenge(update).state).toBe('cancelled');
    expect(formatStandings(update.ladder)).toBe('a0 b0 c0 d0 e0 g0 h0');
    expect(catchErrorCode(() => addPendingChallenge(update.ladder, 'h', 'g'))).toBeNull();
  });

  it('posts the entries that moved up', () => {
    expect(findEffect(removeLadderPlayer(singlesLadder, buildActor('a')), 'post').event).toMatchObject({
      cause: 'departure',
      changeCount: 2,
    });
  });

  it('posts nothing when the last entry leaves', () => {
    expect(findEffect(removeLadderPlayer(singlesLadder, buildActor('c')), 'post')).toBeUndefined();
  });
});

describe('pairs', () => {
  const invitedLadder = addLadderInvitation(doublesLadder, 'f', buildActor('e')).ladder;

  it('enters a pair only once the partner accepts', () => {
    const { ladder } = acceptLadderInvitation(invitedLadder, 'e', buildActor('f'));

    expect([invitedLadder, ladder].map(getLadderOrder)).toEqual([
      ['a_b', 'c_d'],
      ['a_b', 'c_d', 'e_f'],
    ]);
  });

  it('refuses an acceptance by the inviter', () => {
    expect(catchErrorCode(() => acceptLadderInvitation(invitedLadder, 'f', buildActor('e')))).toBe(
      'ladder_invitation_missing',
    );
  });

  it('clears the other invitations of a new pair', () => {
    const twiceInvitedLadder = addLadderInvitation(invitedLadder, 'f', buildActor('g')).ladder;

    expect(acceptLadderInvitation(twiceInvitedLadder, 'e', buildActor('f')).ladder.invitations).toEqual([]);
  });

  it('replaces the earlier invitation of an inviter', () => {
    expect(addLadderInvitation(invitedLadder, 'g', buildActor('e')).ladder.invitedPlayerIds).toEqual(['g']);
  });

  it('notifies the inviter of a decline', () => {
    expect(removeLadderInvitation(invitedLadder, 'e', buildActor('f')).effects).toMatchObject([
      { kind: 'ladder_partner_declined', recipientIds: ['e'] },
    ]);
  });

  it.each([
    ['a player who is in another pair', ['a', 'e'], 'already_on_ladder'],
    ['a single player', ['e'], 'ladder_team_size'],
    ['one player named twice', ['e', 'e'], 'ladder_team_size'],
  ])('refuses an entry with %s', (_, team, expectedCode) => {
    expect(catchErrorCode(() => addTeams(doublesLadder, team))).toBe(expectedCode);
  });

  it('counts a challenge by one partner for both', () => {
    const ladder = addPendingChallenge(doublesLadder, 'd', 'a_b');

    expect(catchErrorCode(() => addPendingChallenge(ladder, 'c', 'a_b'))).toBe('challenger_busy');
  });

  it('removes the pair when either partner leaves', () => {
    expect(removeLadderPlayer(doublesLadder, buildActor('b')).ladder.playerIds).toEqual(['c', 'd']);
  });
});

describe('reordering', () => {
  function reorderEntries(previousOrder, order) {
    return applyLadderOrder(singlesLadder, { previousEntryIds: [...previousOrder], entryIds: [...order] });
  }

  it('applies the new order', () => {
    expect(formatOrder(reorderEntries('abc', 'cab').ladder)).toBe('cab');
  });

  it('refuses an order based on a stale one', () => {
    expect(catchErrorCode(() => reorderEntries('bac', 'cab'))).toBe('ladder_order_outdated');
  });

  it.each(['ca', 'caa', 'caz', 'cabz'])('refuses the order "%s", which is not a permutation', (order) => {
    expect(catchErrorCode(() => reorderEntries('abc', order))).toBe('invalid_input');
  });

  it('orders by descending rating, with unrated players last', () => {
    const users = [
      { id: 'a', ratings: { padel: { rating: 7 } } },
      { id: 'b', ratings: { tennis: { rating: 3 } } },
      { id: 'c', ratings: { tennis: { rating: 4 } } },
    ];

    expect(getLadderRatingOrder(singlesLadder, users)).toEqual(['c', 'b', 'a']);
  });
});

describe('settings', () => {
  const settings = { ...DEFAULT_LADDER_RULES, name: 'Spring', sport: 'tennis', format: 'singles' };

  it('refuses a change of format while there are entries', () => {
    expect(catchErrorCode(() => applyLadderSettings(doublesLadder, settings))).toBe('ladder_format_locked');
  });

  it('renames open challenges with the ladder', () => {
    expect(
      findSavedChallenge(applyLadderSettings(addPendingChallenge(singlesLadder, 'b', 'a'), settings))
        .ladderName,
    ).toBe('Spring');
  });

  it('refuses more points for a loss than for a win', () => {
    expect(ladderSettingsSchema.safeParse({ ...settings, lossPts: 4 }).error.issues).toMatchObject([
      { path: ['lossPts'] },
    ]);
  });
});
