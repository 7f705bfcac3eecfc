import { addSessionInvitation, isSessionInvitationNeeded } from './invitations';
import { addLevelRequest, approveLevelRequest, removeLevelRequest } from './levelRequests';
import { getSessionStanding } from './status';
import { buildFullSession, buildSession, NOW } from './testBuilders';

describe('level requests', () => {
  it('leaves a requester waiting for an answer', () => {
    expect(getSessionStanding(addLevelRequest(buildSession(), 'x', NOW), 'x', 4.01)).toBe('requested');
  });

  it('gives an approved requester an open slot', () => {
    const session = approveLevelRequest(buildSession({ requesterIds: ['x'] }), 'x', NOW);

    expect(session).toMatchObject({ players: ['host', 'x'], requesterIds: [] });
  });

  it('never exceeds the slots for an approved requester', () => {
    const session = approveLevelRequest(buildFullSession({ requesterIds: ['x'] }), 'x', NOW);

    expect(session).toMatchObject({ players: ['host', 'a', 'b', 'c'], waitlist: ['x'] });
  });

  it('refuses to approve a player who has not asked', () => {
    expect(() => approveLevelRequest(buildSession(), 'x', NOW)).toThrow('user x has no request');
  });

  it('keeps a declined requester out', () => {
    const session = removeLevelRequest(buildSession({ requesterIds: ['x'] }), 'x');

    expect(getSessionStanding(session, 'x', 4.01)).toBe('can_request');
  });
});

describe('invitations', () => {
  const session = buildSession({ players: ['host', 'a'] });

  it('counts the invitation of the creator as approval', () => {
    const invitedSession = addSessionInvitation(session, { userId: 'x', inviterId: 'host' }, NOW);

    expect(getSessionStanding(invitedSession, 'x', 5)).toBe('can_join');
  });

  it('does not count the invitation of another player as approval', () => {
    const invitedSession = addSessionInvitation(session, { userId: 'x', inviterId: 'a' }, NOW);

    expect(getSessionStanding(invitedSession, 'x', 5)).toBe('can_request');
  });

  it('refuses an inviter who is not on the roster', () => {
    expect(() => addSessionInvitation(session, { userId: 'x', inviterId: 'y' }, NOW)).toThrow(
      'not on the roster',
    );
  });

  it.each([
    ['a', false],
    ['host', true],
  ])(
    'after a player has invited someone, a second invitation from %s is needed: %s',
    (inviterId, expected) => {
      const invitedSession = { ...session, invitations: [{ userId: 'x', inviterId: 'a' }] };

      expect(isSessionInvitationNeeded(invitedSession, { userId: 'x', inviterId })).toBe(expected);
    },
  );
});
