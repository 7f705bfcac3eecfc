import { DAY_MS } from '@crosscourt/domain';

import { createDisputedLadderMatch, readChallenge, readStandings } from '../../support/ladders';
import { readActivity } from '../../support/matches';

function resolveDispute(player, activityId, resolution) {
  return player.runCommand('resolveDispute', { activityId, revision: 1, resolution });
}

it('gives a disputed ladder match no deadline', async () => {
  const { activityId } = await createDisputedLadderMatch();

  expect((await readActivity(activityId)).deadline).toBeNull();
});

it('applies the corrected score to the ladder', async () => {
  const { admin, defender, challenger, activityId, ladderId } = await createDisputedLadderMatch();

  await resolveDispute(admin, activityId, {
    type: 'correct',
    outcome: { sets: [{ a: 4, b: 6 }], completion: 'completed', winner: 'B' },
  });

  expect(await readStandings(ladderId)).toEqual([
    [defender.id, 3],
    [challenger.id, 1],
  ]);
});

it('reopens the challenge when the admin voids the match', async () => {
  const { admin, activityId, challengeId } = await createDisputedLadderMatch();

  await resolveDispute(admin, activityId, { type: 'void' });

  expect(await readChallenge(challengeId)).toMatchObject({ state: 'accepted', activityId: null });
});

it('refuses a member', async () => {
  const { challenger, activityId } = await createDisputedLadderMatch();

  await expect(resolveDispute(challenger, activityId, { type: 'uphold' })).rejects.toMatchObject({
    code: 'not_group_admin',
  });
});

it('refuses an admin who played if the group has another admin', async () => {
  const { admin, challenger, activityId, groupId } = await createDisputedLadderMatch();
  await admin.runCommand('setGroupRole', { groupId, userId: challenger.id, role: 'admin' });

  await expect(resolveDispute(challenger, activityId, { type: 'uphold' })).rejects.toMatchObject({
    code: 'dispute_needs_other_admin',
  });
});

it('lets the dispute expire after seven days once its group is deleted', async () => {
  const { admin, defender, challenger, activityId, groupId } = await createDisputedLadderMatch();
  const now = Date.now();

  for (const member of [defender, challenger, admin])
    await member.runCommand('leaveGroup', { groupId }, { now });

  expect((await readActivity(activityId)).deadline - now).toBe(7 * DAY_MS);
});
