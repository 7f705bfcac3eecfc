import { EMPTY_CONNECTIONS, getContactStatus, getMembershipId } from '@crosscourt/domain';

import { createId, createPlayer, readDocument } from './server';

/** Creates "Test Club" with Sofia as its admin and Maya as a member. Diego is not in it. */
export async function createClub({ name = 'Test Club', isListed = true } = {}) {
  const [admin, member, nonMember] = await Promise.all(
    ['Sofia Marino', 'Maya Chen', 'Diego Ramos'].map((playerName) => createPlayer(playerName)),
  );
  const groupId = createId();
  await admin.runCommand('createGroup', { groupId, name, sport: null, isListed });

  const code = await admin.runCommand('getInviteCode', { groupId });
  await member.runCommand('acceptInvite', { code });
  return { admin, member, nonMember, groupId, code };
}

/** Returns a word that no other test uses, so that a search for it has one result. */
export function createUniqueWord() {
  return `Z${createId().slice(0, 8)}`;
}

/** Returns the role of `player`, or null if they are not a member. */
export async function readRole(groupId, player) {
  return (await readDocument(`memberships/${getMembershipId(groupId, player.id)}`))?.role ?? null;
}

async function readContactStatus(owner, other) {
  const connections = await readDocument(`users/${owner.id}/private/connections`);
  return getContactStatus({ ...EMPTY_CONNECTIONS, ...connections }, other.id);
}

/** Returns the status stored on the side of `first`, then the one on the side of `second`. */
export function readContactStatuses(first, second) {
  return Promise.all([readContactStatus(first, second), readContactStatus(second, first)]);
}
