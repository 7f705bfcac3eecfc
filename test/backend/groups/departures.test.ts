import { runTransaction } from '../../../backend/src/core/context';
import { resumeGroupDepartures } from '../../../backend/src/groups/departures';
import { leaveAllGroups } from '../../../backend/src/groups/leaveAllGroups';
import { resignMembership } from '../../../backend/src/groups/leaveGroup';
import { createClub, readRole } from '../../support/groups';
import { createLadder, sendChallenge } from '../../support/ladders';
import {
  createGroup,
  createId,
  createPlayer,
  createTestContext,
  readCollection,
  readDocument,
} from '../../support/server';
import { createTournament, readTournament } from '../../support/tournaments';

async function createClubWithLadder() {
  const club = await createClub();
  return { ...club, ladderId: await createLadder(club.admin, club.groupId, [club.member, club.admin]) };
}

async function readLadderPlayerIds(ladderId) {
  return (await readDocument(`ladders/${ladderId}`)).playerIds;
}

/** Commits the first transaction of `leaveGroup` and nothing after it. */
function startInterruptedDeparture(groupId, player) {
  return runTransaction(createTestContext(), (context) =>
    resignMembership(context, { groupId, userId: player.id }, null),
  );
}

describe('cleanup', () => {
  it('takes a removed member off the ladders', async () => {
    const { admin, member, groupId, ladderId } = await createClubWithLadder();

    await admin.runCommand('removeGroupMember', { groupId, userId: member.id });

    expect(await readLadderPlayerIds(ladderId)).toEqual([admin.id]);
  });

  it('withdraws a leaving member from the tournaments', async () => {
    const { admin, member, groupId } = await createClub();
    const tournamentId = await createTournament(admin, groupId, { entries: [admin, member] });

    await member.runCommand('leaveGroup', { groupId });

    expect((await readTournament(tournamentId)).entrants).toEqual([admin.id]);
  });

  it('completes an interrupted departure', async () => {
    const { admin, member, groupId, ladderId } = await createClubWithLadder();
    await startInterruptedDeparture(groupId, member);

    await resumeGroupDepartures(createTestContext());

    expect(await readLadderPlayerIds(ladderId)).toEqual([admin.id]);
  });

  it('discards the interrupted departure of a player who has rejoined', async () => {
    const { admin, member, groupId, ladderId } = await createClubWithLadder();
    await startInterruptedDeparture(groupId, member);
    await member.runCommand('joinGroup', { groupId });

    await resumeGroupDepartures(createTestContext());

    expect(await readLadderPlayerIds(ladderId)).toEqual([member.id, admin.id]);
  });
});

describe('the only admin', () => {
  it('cannot leave without a successor', async () => {
    const { admin, groupId } = await createClub();

    await expect(admin.runCommand('leaveGroup', { groupId })).rejects.toMatchObject({
      code: 'group_needs_admin',
    });
  });

  it('cannot name a non-member as successor', async () => {
    const { admin, nonMember, groupId } = await createClub();

    const departure = admin.runCommand('leaveGroup', { groupId, successorId: nonMember.id });

    await expect(departure).rejects.toMatchObject({ code: 'group_member_not_found' });
  });
});

describe('after the last member has left', () => {
  let club;

  beforeAll(async () => {
    club = await createClubWithLadder();
    const { admin, member, groupId, ladderId } = club;
    const postId = createId();
    await admin.runCommand('createPost', { postId, groupId, text: 'Hello', links: [], isPinned: false });
    await member.runCommand('createComment', { commentId: createId(), postId, text: 'Hi' });
    await sendChallenge(ladderId, admin, member);
    await createTournament(admin, groupId);
    await admin.runCommand('removeGroupMember', { groupId, userId: member.id });

    await admin.runCommand('leaveGroup', { groupId });
  });

  it('the group is deleted', async () => {
    expect(await readDocument(`groups/${club.groupId}`)).toBeNull();
  });

  it('its code is deleted', async () => {
    expect(await readDocument(`inviteCodes/${club.code}`)).toBeNull();
  });

  it.each(['memberships', 'posts', 'comments', 'ladders', 'challenges', 'tournaments', 'groupDepartures'])(
    'none of its %s remain',
    async (collectionName) => {
      expect(await readCollection(collectionName, { groupId: club.groupId })).toEqual([]);
    },
  );

  it.each(['private', 'removedMembers'])('its subcollection %s is empty', async (collectionName) => {
    expect(await readCollection(`groups/${club.groupId}/${collectionName}`)).toEqual([]);
  });

  it('its id cannot be reused', async () => {
    const input = { groupId: club.groupId, name: 'Copy', sport: null, isListed: true };

    await expect(club.member.runCommand('createGroup', input)).rejects.toMatchObject({
      code: 'not_group_admin',
    });
  });
});

describe('leaveAllGroups', () => {
  it('passes the only admin role to the longest-standing member', async () => {
    const { admin, member, nonMember: newestMember, groupId } = await createClub();
    await newestMember.runCommand('joinGroup', { groupId });

    await leaveAllGroups(createTestContext(), admin.id);

    const roles = await Promise.all([admin, member, newestMember].map((player) => readRole(groupId, player)));
    expect(roles).toEqual([null, 'admin', 'member']);
  });

  it('deletes a group that has no other member', async () => {
    const admin = await createPlayer();
    const groupId = await createGroup(admin);

    await leaveAllGroups(createTestContext(), admin.id);

    expect(await readDocument(`groups/${groupId}`)).toBeNull();
  });

  it('counts the departure once when it is repeated', async () => {
    const { member, groupId } = await createClub();

    await leaveAllGroups(createTestContext(), member.id);
    await leaveAllGroups(createTestContext(), member.id);

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({ memberCount: 1 });
  });

  it('takes the player off the lists of removed members', async () => {
    const { admin, member, groupId } = await createClub();
    await admin.runCommand('removeGroupMember', { groupId, userId: member.id });

    await leaveAllGroups(createTestContext(), member.id);

    expect(await readCollection(`groups/${groupId}/removedMembers`)).toEqual([]);
  });
});
