import { DAY_MS } from '@crosscourt/domain';

import { deleteContactData } from '../../../backend/src/contacts/deleteContactData';
import { runTransaction } from '../../../backend/src/core/context';
import { checkDailyLimit } from '../../../backend/src/core/dailyLimits';
import { createClub, readContactStatuses, readRole } from '../../support/groups';
import {
  connectPlayers,
  createPlayers,
  createTestContext,
  readDocument,
  readNotificationKinds,
} from '../../support/server';

/** Well-formed, and made of characters that no generated code contains. */
const WRONG_CODE = '00000000';

function getPersonalCode(player) {
  return player.runCommand('getInviteCode', { groupId: null });
}

async function createRequest() {
  const [sender, recipient] = await createPlayers(2);
  await sender.runCommand('addContact', { userId: recipient.id });
  return { sender, recipient };
}

describe('contact requests', () => {
  it('keeps a repeated request unanswered', async () => {
    const { sender, recipient } = await createRequest();

    await sender.runCommand('addContact', { userId: recipient.id });

    expect(await readContactStatuses(sender, recipient)).toEqual(['outgoing', 'incoming']);
  });

  it('makes an accepted request mutual', async () => {
    const { sender, recipient } = await createRequest();

    await recipient.runCommand('addContact', { userId: sender.id });

    expect(await readContactStatuses(sender, recipient)).toEqual(['contact', 'contact']);
  });

  it('clears a declined request on both sides', async () => {
    const { sender, recipient } = await createRequest();

    await recipient.runCommand('removeContact', { userId: sender.id });

    expect(await readContactStatuses(sender, recipient)).toEqual(['none', 'none']);
  });

  it('leaves one notification for a request that is cancelled and sent again', async () => {
    const { sender, recipient } = await createRequest();

    await sender.runCommand('removeContact', { userId: recipient.id });
    await sender.runCommand('addContact', { userId: recipient.id });

    expect(await readNotificationKinds(recipient)).toEqual(['contact_requested']);
  });

  it('refuses request 101 of a day', async () => {
    const [sender, recipient] = await createPlayers(2);
    const now = Date.now();
    await runTransaction(createTestContext({ now }), async (context) => {
      const recordUses = await checkDailyLimit(context, sender.id, 'outreach', 100);
      recordUses();
    });

    const request = sender.runCommand('addContact', { userId: recipient.id }, { now });

    await expect(request).rejects.toMatchObject({ code: 'daily_limit_outreach' });
  });
});

describe('personal codes', () => {
  it('returns the same code each time', async () => {
    const [owner] = await createPlayers(1);
    const firstCode = await getPersonalCode(owner);

    expect(await getPersonalCode(owner)).toBe(firstCode);
  });

  it('refuses the owner of the code', async () => {
    const [owner] = await createPlayers(1);
    const code = await getPersonalCode(owner);

    await expect(owner.runCommand('acceptInvite', { code })).rejects.toMatchObject({
      code: 'contact_is_self',
    });
  });

  it('refuses a player whom the owner has blocked', async () => {
    const [owner, holder] = await createPlayers(2);
    const code = await getPersonalCode(owner);
    await owner.runCommand('blockPlayer', { userId: holder.id });

    await expect(holder.runCommand('acceptInvite', { code })).rejects.toMatchObject({
      code: 'player_unavailable',
    });
  });
});

describe('group codes', () => {
  it('withholds the code from a non-member', async () => {
    const { nonMember, groupId } = await createClub();

    await expect(nonMember.runCommand('getInviteCode', { groupId })).rejects.toMatchObject({
      code: 'not_group_member',
    });
  });

  it('does not join on a preview', async () => {
    const { nonMember, groupId, code } = await createClub();

    await nonMember.runCommand('previewInvite', { code });

    expect(await readRole(groupId, nonMember)).toBeNull();
  });

  it('refuses a replaced code', async () => {
    const { admin, nonMember, groupId, code } = await createClub();

    await admin.runCommand('replaceInviteCode', { groupId });

    await expect(nonMember.runCommand('acceptInvite', { code })).rejects.toMatchObject({
      code: 'wrong_invite_code',
    });
  });

  it('accepts the replacement code', async () => {
    const { admin, nonMember, groupId } = await createClub({ isListed: false });
    const code = await admin.runCommand('replaceInviteCode', { groupId });

    await nonMember.runCommand('acceptInvite', { code });

    expect(await readRole(groupId, nonMember)).toBe('member');
  });
});

describe('after 30 wrong codes in a day', () => {
  const now = Date.now();
  const errorCodes = [];
  let club;

  beforeAll(async () => {
    club = await createClub();
    for (let attemptIndex = 0; attemptIndex < 30; attemptIndex++) {
      const commandName = attemptIndex % 2 === 0 ? 'previewInvite' : 'acceptInvite';
      await club.nonMember
        .runCommand(commandName, { code: WRONG_CODE }, { now })
        .catch((error) => errorCodes.push(error.code));
    }
  });

  it('each of the 30 was reported as wrong', () => {
    expect(errorCodes).toEqual(Array(30).fill('wrong_invite_code'));
  });

  it('a correct code is refused too', async () => {
    const preview = club.nonMember.runCommand('previewInvite', { code: club.code }, { now });

    await expect(preview).rejects.toMatchObject({ code: 'daily_limit_wrong_invite_code' });
  });

  it('a correct code works on the next day', async () => {
    const preview = await club.nonMember.runCommand(
      'previewInvite',
      { code: club.code },
      { now: now + DAY_MS },
    );

    expect(preview).toMatchObject({ type: 'group', group: { name: 'Test Club', memberCount: 2 } });
  });
});

describe('deleteContactData', () => {
  it('clears contacts and requests on both sides', async () => {
    const [player, contact, sender, recipient] = await createPlayers(4);
    await connectPlayers(player, contact);
    await sender.runCommand('addContact', { userId: player.id });
    await player.runCommand('addContact', { userId: recipient.id });

    await deleteContactData(createTestContext(), player.id);

    const statuses = await Promise.all(
      [contact, sender, recipient].map((other) => readContactStatuses(player, other)),
    );
    expect(statuses.flat()).toEqual(['none', 'none', 'none', 'none', 'none', 'none']);
  });

  it('deletes the personal code, and can be repeated', async () => {
    const [player] = await createPlayers(1);
    const code = await getPersonalCode(player);

    await deleteContactData(createTestContext(), player.id);
    await deleteContactData(createTestContext(), player.id);

    expect(await readDocument(`inviteCodes/${code}`)).toBeNull();
  });
});
