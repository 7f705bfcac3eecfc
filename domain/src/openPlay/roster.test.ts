import fc from 'fast-check';

import { addToSession, removeAccountFromSession, removeFromSession } from './roster';
import { buildFullSession, buildSession, NOW } from './testBuilders';

describe('addToSession', () => {
  it.each([3, 4])('admits rating %d to a 3.0 to 4.0 session', (rating) => {
    expect(addToSession(buildSession(), 'x', rating, NOW).players).toEqual(['host', 'x']);
  });

  it.each([
    ['rating 2.99', {}, 2.99, 'session_level_out_of_range'],
    ['rating 4.01', {}, 4.01, 'session_level_out_of_range'],
    ['an unrated player', {}, null, 'level_required'],
    ['a join at the start time', { start: NOW }, 3.5, 'session_started'],
    ['a cancelled session', { isCancelled: true }, 3.5, 'session_cancelled'],
    ['a waitlist of 100', { waitlist: [...Array(100).keys()].map(String) }, 3.5, 'session_waitlist_full'],
  ])('refuses %s', (_description, overrides, rating, code) => {
    const session = buildFullSession(overrides);

    expect(() => addToSession(session, 'x', rating, NOW)).toThrow(expect.objectContaining({ code }));
  });

  it('appends to the waitlist of a full session', () => {
    expect(addToSession(buildFullSession({ waitlist: ['x'] }), 'y', 3.5, NOW).waitlist).toEqual(['x', 'y']);
  });

  it('keeps the waitlist position of a player who joins twice', () => {
    expect(addToSession(buildFullSession({ waitlist: ['x', 'y'] }), 'x', 3.5, NOW).waitlist).toEqual([
      'x',
      'y',
    ]);
  });
});

describe('removeFromSession', () => {
  it('promotes the first player on the waitlist', () => {
    const session = removeFromSession(buildFullSession({ waitlist: ['x', 'y'] }), 'a', NOW);

    expect(session).toMatchObject({ players: ['host', 'b', 'c', 'x'], waitlist: ['y'] });
  });

  it('promotes nobody from the start time on', () => {
    const session = removeFromSession(buildFullSession({ waitlist: ['x'], start: NOW }), 'a', NOW);

    expect(session).toMatchObject({ players: ['host', 'b', 'c'], waitlist: ['x'] });
  });

  it('refuses the creator', () => {
    expect(() => removeFromSession(buildSession(), 'host', NOW)).toThrow('user host is the creator');
  });
});

describe('removeAccountFromSession', () => {
  it('passes the session to the player who joined first', () => {
    expect(removeAccountFromSession(buildFullSession(), 'host', NOW).creatorId).toBe('a');
  });

  it('cancels a session that has no other player', () => {
    expect(removeAccountFromSession(buildSession(), 'host', NOW).isCancelled).toBe(true);
  });

  it('withdraws the invitations that the account sent', () => {
    const session = buildFullSession({ invitations: [{ userId: 'x', inviterId: 'a' }] });

    expect(removeAccountFromSession(session, 'a', NOW).invitations).toEqual([]);
  });
});

it('gives the slots to the earliest arrivals after any sequence of joins and departures', () => {
  const events = fc.array(fc.record({ userId: fc.constantFrom(...'abcdefgh'), isJoining: fc.boolean() }), {
    minLength: 30,
  });

  fc.assert(
    fc.property(events, (eventList) => {
      let session = buildSession();
      const arrivals = new Set(['host']);

      for (const { userId, isJoining } of eventList) {
        session = isJoining
          ? addToSession(session, userId, 3.5, NOW)
          : removeFromSession(session, userId, NOW);
        if (isJoining) arrivals.add(userId);
        else arrivals.delete(userId);
      }

      expect(session).toMatchObject({ players: [...arrivals].slice(0, 4), waitlist: [...arrivals].slice(4) });
    }),
    { seed: 7 },
  );
});
