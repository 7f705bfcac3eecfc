import { hasSameIds } from '../common';
import { DomainError } from '../errors';
import { appendLadderEntries, assertTeamsCanEnter, setInvitations } from './entries';
import { findPlayerLadderEntry } from './selectors';
import type { Ladder, LadderActor } from './types';
import { buildNotification, type LadderUpdate } from './updates';

export function hasLadderInvitation({ invitations }: Ladder, inviterId: string, inviteeId: string): boolean {
  return invitations.some(
    (invitation) => invitation.inviterId === inviterId && invitation.inviteeId === inviteeId,
  );
}

/** Asks `inviteeId` to form a pair with the actor, replacing the actor's earlier invitation. */
export function addLadderInvitation(
  ladder: Ladder,
  inviteeId: string,
  { userId }: LadderActor,
): LadderUpdate {
  assertTeamsCanEnter(ladder, [[userId, inviteeId]]);

  const otherInvitations = ladder.invitations.filter(({ inviterId }) => inviterId !== userId);
  return {
    ladder: setInvitations(ladder, [...otherInvitations, { inviterId: userId, inviteeId }]),
    effects: [buildNotification('ladder_partner_invited', [inviteeId], userId)],
  };
}

export function acceptLadderInvitation(ladder: Ladder, inviterId: string, actor: LadderActor): LadderUpdate {
  const { userId } = actor;
  if (findPlayerLadderEntry(ladder, userId)?.playerIds.includes(inviterId)) return { ladder, effects: [] };
  if (!hasLadderInvitation(ladder, inviterId, userId)) {
    throw new DomainError('ladder_invitation_missing', `user ${inviterId} has not invited user ${userId}`);
  }

  return {
    ladder: appendLadderEntries(ladder, [[inviterId, userId]], actor).ladder,
    effects: [buildNotification('ladder_partner_accepted', [inviterId], userId)],
  };
}

/** Removes the invitation between the actor and `partnerId`, whichever of them sent it. */
export function removeLadderInvitation(
  ladder: Ladder,
  partnerId: string,
  { userId }: LadderActor,
): LadderUpdate {
  const isDeclining = hasLadderInvitation(ladder, partnerId, userId);
  const invitations = ladder.invitations.filter(
    ({ inviterId, inviteeId }) => !hasSameIds([inviterId, inviteeId], [userId, partnerId]),
  );
  if (invitations.length === ladder.invitations.length) return { ladder, effects: [] };

  return {
    ladder: setInvitations(ladder, invitations),
    effects: isDeclining ? [buildNotification('ladder_partner_declined', [partnerId], userId)] : [],
  };
}
