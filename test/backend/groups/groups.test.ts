import { createClub, readRole } from '../../support/groups';
import { createTestContext, readCollection, readDocument, readNotificationKinds } from '../../support/server';

const NEW_FIELDS = { name: 'Ace', sport: 'padel', isListed: false };

describe('creating and editing', () => {
  it('keeps the creator and the code out of the public document', async () => {
    const { groupId } = await createClub({ name: 'Ace' });

    expect(await readDocument(`groups/${groupId}`)).toEqual({
      id: groupId,
      name: 'Ace',
      searchPrefixes: ['a', 'ac', 'ace'],
      sport: null,
      isListed: true,
      memberCount: 2,
    });
  });

  it('stores the creator and the code in a private document', async () => {
    const { admin, groupId, code } = await createClub();

    expect(await readDocument(`groups/${groupId}/private/invite`)).toEqual({
      createdBy: admin.id,
      inviteCode: code,
    });
  });

  it.each(['updateGroup', 'createGroup'])(
    'applies %s from an admin to the existing group',
    async (commandName) => {
      const { admin, groupId } = await createClub();

      await admin.runCommand(commandName, { groupId, ...NEW_FIELDS });

      expect(await readDocument(`groups/${groupId}`)).toMatchObject({
        ...NEW_FIELDS,
        searchPrefixes: ['a', 'ac', 'ace'],
        memberCount: 2,
      });
    },
  );
});

describe('a member without the admin role', () => {
  let club;
  beforeAll(async () => {
    club = await createClub();
  });

  it.each(['createGroup', 'updateGroup', 'removeGroupMember', 'allowGroupRejoin', 'replaceInviteCode'])(
    'cannot run %s on the group',
    async (commandName) => {
      const input = { groupId: club.groupId, userId: club.admin.id, ...NEW_FIELDS };

      await expect(club.member.runCommand(commandName, input)).rejects.toMatchObject({
        code: 'not_group_admin',
      });
    },
  );

  it('cannot promote themselves', async () => {
    const input = { groupId: club.groupId, userId: club.member.id, role: 'admin' };

    await expect(club.member.runCommand('setGroupRole', input)).rejects.toMatchObject({
      code: 'not_group_admin',
    });
  });
});

describe('joining', () => {
  it('counts a repeated join once', async () => {
    const { nonMember, groupId } = await createClub();

    await nonMember.runCommand('joinGroup', { groupId });
    await nonMember.runCommand('joinGroup', { groupId });

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({ memberCount: 3 });
  });

  it('refuses an invite-only group without its code', async () => {
    const { nonMember, groupId } = await createClub({ isListed: false });

    await expect(nonMember.runCommand('joinGroup', { groupId })).rejects.toMatchObject({
      code: 'group_invite_only',
    });
  });

  it('refuses the code of a group with 2,000 members', async () => {
    const { nonMember, groupId, code } = await createClub();
    await createTestContext().collections.groups.doc(groupId).update({ memberCount: 2000 });

    await expect(nonMember.runCommand('acceptInvite', { code })).rejects.toMatchObject({
      code: 'group_full',
    });
  });
});

describe('roles', () => {
  it('notifies a promoted member once', async () => {
    const { admin, member, groupId } = await createClub();

    await admin.runCommand('setGroupRole', { groupId, userId: member.id, role: 'admin' });
    await admin.runCommand('setGroupRole', { groupId, userId: member.id, role: 'admin' });

    expect(await readNotificationKinds(member)).toEqual(['group_admin_granted']);
  });

  it('lets a promoted member demote the creator', async () => {
    const { admin, member, groupId } = await createClub();
    await admin.runCommand('setGroupRole', { groupId, userId: member.id, role: 'admin' });

    await member.runCommand('setGroupRole', { groupId, userId: admin.id, role: 'member' });

    expect(await readRole(groupId, admin)).toBe('member');
  });

  it('keeps one admin when both step down at once', async () => {
    const { admin, member, groupId } = await createClub();
    await admin.runCommand('setGroupRole', { groupId, userId: member.id, role: 'admin' });

    await Promise.allSettled(
      [admin, member].map((player) =>
        player.runCommand('setGroupRole', { groupId, userId: player.id, role: 'member' }),
      ),
    );

    expect(await readCollection('memberships', { groupId, role: 'admin' })).toHaveLength(1);
  });

  it('refuses to demote the only admin', async () => {
    const { admin, groupId } = await createClub();

    const demotion = admin.runCommand('setGroupRole', { groupId, userId: admin.id, role: 'member' });

    await expect(demotion).rejects.toMatchObject({ code: 'group_needs_admin' });
  });
});

describe('removal', () => {
  async function createClubWithRemovedMember() {
    const club = await createClub();
    const removal = { groupId: club.groupId, userId: club.member.id };
    await club.admin.runCommand('removeGroupMember', removal);
    return { ...club, removal };
  }

  it('counts a repeated removal once', async () => {
    const { admin, groupId, removal } = await createClubWithRemovedMember();

    await admin.runCommand('removeGroupMember', removal);

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({ memberCount: 1 });
  });

  it('notifies the removed member', async () => {
    const { member } = await createClubWithRemovedMember();

    expect(await readNotificationKinds(member)).toEqual(['group_member_removed']);
  });

  it.each(['joinGroup', 'acceptInvite'])('refuses %s from the removed member', async (commandName) => {
    const { member, groupId, code } = await createClubWithRemovedMember();

    await expect(member.runCommand(commandName, { groupId, code })).rejects.toMatchObject({
      code: 'removed_from_group',
    });
  });

  it('lets the removed member rejoin once an admin allows it', async () => {
    const { admin, member, groupId, removal } = await createClubWithRemovedMember();

    await admin.runCommand('allowGroupRejoin', removal);
    await member.runCommand('joinGroup', { groupId });

    expect(await readRole(groupId, member)).toBe('member');
  });
});
