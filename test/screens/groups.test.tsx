import { formatInviteCode } from '@crosscourt/domain';
import { screen } from '@testing-library/react-native';

import { QrCode } from '../../frontend/src/components/QrCode';
import { findElement, hasElement, pressElement, typeText } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { createClub, createUniqueWord, readContactStatuses, readRole } from '../support/groups';
import { connectPlayers, createPlayer, readCollection } from '../support/server';

async function openMembersTab(player, groupId) {
  await launchApp({ player, link: { type: 'group', id: groupId } });
  await pressElement('Members');
  await findElement('Maya Chen');
}

describe('groups', () => {
  it('creates a group only after the choice of who can join', async () => {
    const name = createUniqueWord();
    await launchApp({ player: await createPlayer() });
    await pressElement('Groups tab', 'New group');
    await typeText('Group name', name);

    await pressElement('Padel', 'Create group');
    await findElement('Choose who can join.');
    await pressElement('Invite-only', 'Create group');

    await findElement('Group options');
    expect(await readCollection('groups', { name })).toMatchObject([{ sport: 'padel', isListed: false }]);
  });

  it('joins a listed group that a search found', async () => {
    const name = createUniqueWord();
    const { nonMember, groupId } = await createClub({ name });
    await launchApp({ player: nonMember });

    await pressElement('Groups tab', 'Discover');
    await typeText('Search groups', name.toLowerCase());
    await pressElement(name, 'Join group');

    await findElement('Ladders');
    expect(await readRole(groupId, nonMember)).toBe('member');
  });

  it('joins by a typed code after a wrong one is corrected', async () => {
    const { nonMember, groupId, code } = await createClub({ isListed: false });
    await launchApp({ player: nonMember });
    await pressElement('Groups tab', 'Join with a code');

    await typeText('Invite code', '0000-0000');
    await pressElement('Continue');
    await findElement(/That code isn’t right/);
    await typeText('Invite code', formatInviteCode(code).toLowerCase());
    await pressElement('Continue', 'Join group');

    await findElement('Ladders');
    expect(await readRole(groupId, nonMember)).toBe('member');
  });

  it('puts the HTTPS link in the QR code and the shared message', async () => {
    const { member, code } = await createClub();
    const app = await launchApp({ player: member });

    await pressElement('Groups tab', 'Test Club', 'Invite players', 'Share invite');

    const expectedUrl = `https://crosscourt.test/link/invite/${code}`;
    expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(expectedUrl);
    expect(app.services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(expectedUrl));
  });

  it('shows the new code after an organiser replaces it', async () => {
    const { admin, groupId } = await createClub();
    await launchApp({ player: admin, link: { type: 'group', id: groupId } });

    await pressElement('Invite players', 'New code', 'Replace code');
    await findElement('New code ready');

    const currentCode = await admin.runCommand('getInviteCode', { groupId });
    expect(await findElement(formatInviteCode(currentCode))).toBeOnTheScreen();
  });

  it('finds a member by name', async () => {
    const { admin, groupId } = await createClub();
    const newMember = await createPlayer(createUniqueWord());
    await newMember.runCommand('joinGroup', { groupId });
    await openMembersTab(admin, groupId);

    await typeText('Search members', newMember.name);

    await findElement(newMember.name);
    expect(hasElement('Maya Chen')).toBe(false);
  });

  it('finds a member by their new name', async () => {
    const { admin, groupId } = await createClub();
    await admin.runCommand('saveProfile', {
      name: 'Zoë Østby',
      sportLevels: [{ sport: 'tennis', level: 3.5 }],
    });
    await openMembersTab(admin, groupId);

    await typeText('Search members', 'nobody');
    await findElement('No member by that name');
    await typeText('Search members', ' OSTBY zoe');

    expect(await findElement('Zoë Østby')).toBeOnTheScreen();
  });

  it('finds a member behind a full page of namesakes', async () => {
    const { admin, groupId } = await createClub();
    const namesakes = await Promise.all(
      Array.from({ length: 21 }, (_, index) => createPlayer(`Maria N${index}x`)),
    );
    for (const namesake of namesakes) await namesake.runCommand('joinGroup', { groupId });
    const lastNamesake = namesakes.sort((first, second) => (first.id < second.id ? -1 : 1)).at(-1);
    await openMembersTab(admin, groupId);

    await typeText('Search members', lastNamesake.name);

    expect(await findElement(lastNamesake.name)).toBeOnTheScreen();
  });

  it('closes an invite-only group to a member who is removed while viewing it', async () => {
    const { admin, member, groupId } = await createClub({ isListed: false });
    await openMembersTab(member, groupId);

    await admin.runCommand('removeGroupMember', { groupId, userId: member.id });

    expect(await findElement('Members only')).toBeOnTheScreen();
  });

  it('allows a removed member back', async () => {
    const { admin, groupId } = await createClub();
    await openMembersTab(admin, groupId);
    await pressElement('Manage Maya Chen', 'Remove from group', 'Remove');
    await findElement('Maya was removed');

    await pressElement('Group options', 'Removed players', 'Allow Maya Chen back');

    expect(await findElement('Nobody to allow back')).toBeOnTheScreen();
  });

  it('has the only organiser name a successor before leaving', async () => {
    const { admin, member, groupId } = await createClub();
    await openMembersTab(admin, groupId);

    await pressElement('Group options', 'Leave group', 'Choose an organiser');
    await findElement('Who takes over?');
    await pressElement('Maya Chen', 'Hand over and leave');

    await findElement('Find a group');
    expect(await readRole(groupId, member)).toBe('admin');
  });
});

describe('contacts', () => {
  it('sends a request to a player that a search found', async () => {
    const [viewer, other] = await Promise.all([createPlayer(), createPlayer(createUniqueWord())]);
    await launchApp({ player: viewer });

    await pressElement('Groups tab', 'Contacts');
    await typeText('Find a player by name', other.name);
    await pressElement(`Add: ${other.name}`);

    await findElement('Request sent');
    expect(await readContactStatuses(viewer, other)).toEqual(['outgoing', 'incoming']);
  });

  it('adds a contact at once from their invite link', async () => {
    const [viewer, owner] = await Promise.all([createPlayer(), createPlayer('Diego Ramos')]);
    const code = await owner.runCommand('getInviteCode', { groupId: null });
    await launchApp({ player: viewer, link: { type: 'invite', id: code } });

    await findElement('Add Diego?');
    await pressElement('Add contact');

    await findElement('You and Diego are contacts');
    expect(await readContactStatuses(viewer, owner)).toEqual(['contact', 'contact']);
  });

  it('removes a contact from their profile', async () => {
    const [viewer, contact] = await Promise.all([createPlayer(), createPlayer('Diego Ramos')]);
    await connectPlayers(viewer, contact);
    await launchApp({ player: viewer, link: { type: 'profile', id: contact.id } });

    await pressElement('Remove: Diego Ramos', 'Remove contact');

    await findElement('Add as a contact');
    expect(await readContactStatuses(viewer, contact)).toEqual(['none', 'none']);
  });
});
