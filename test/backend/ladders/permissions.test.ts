import { DAY_MS } from '@crosscourt/domain';

import { buildLadderSettings, createAcceptedChallenge, createLadderClub } from '../../support/ladders';
import { buildMatch } from '../../support/matches';
import { createGroup, createId, createPlayer } from '../../support/server';

let club, input, outsider;

beforeAll(async () => {
  [club, outsider] = await Promise.all([createLadderClub(4), createPlayer()]);
  const { groupId, ladderId, players } = club;
  const order = players.map(({ id }) => id);
  input = {
    groupId,
    ladderId,
    challengeId: await createAcceptedChallenge(ladderId, players[1], players[0]),
    settings: buildLadderSettings(),
    active: false,
    teams: [[outsider.id]],
    entryId: order[2],
    previousEntryIds: order,
    entryIds: [...order].reverse(),
    deadline: Date.now() + 9 * DAY_MS,
  };
});

it.each([
  'createLadder',
  'editLadder',
  'setLadderActive',
  'addLadderEntries',
  'removeLadderEntry',
  'reorderLadder',
  'orderLadderByRating',
  'endLadderAway',
  'extendChallenge',
])('refuses %s from a member', async (commandName) => {
  await expect(club.players[3].runCommand(commandName, input)).rejects.toMatchObject({
    code: 'not_group_admin',
  });
});

it('refuses a result that a member records for others', async () => {
  const [defender, challenger, member] = club.players;
  const match = buildMatch(challenger, defender, {
    source: { type: 'challenge', challengeId: input.challengeId },
  });

  await expect(member.runCommand('saveActivity', match)).rejects.toMatchObject({ code: 'not_group_admin' });
});

it('refuses joinLadder from outside the group', async () => {
  await expect(outsider.runCommand('joinLadder', input)).rejects.toMatchObject({
    code: 'not_group_member',
  });
});

it('refuses to add a player from outside the group', async () => {
  await expect(club.admin.runCommand('addLadderEntries', input)).rejects.toMatchObject({
    code: 'not_group_member',
  });
});

it('refuses the challengeId of other players', async () => {
  await expect(club.players[3].runCommand('sendChallenge', input)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

it('refuses the ladderId of another group', async () => {
  const groupId = await createGroup(outsider);

  await expect(outsider.runCommand('createLadder', { ...input, groupId })).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

it('refuses a challenge from a member without an entry', async () => {
  await expect(
    club.admin.runCommand('sendChallenge', { ...input, challengeId: createId() }),
  ).rejects.toMatchObject({ code: 'not_on_ladder' });
});
