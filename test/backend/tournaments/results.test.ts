import { DAY_MS } from '@crosscourt/domain';

import { processMatchDeadlines } from '../../../backend/src/activities/processMatchDeadlines';
import { withdrawFromTournaments } from '../../../backend/src/tournaments/withdrawFromTournaments';
import { buildMatch, readActivity } from '../../support/matches';
import { createTestContext, readCollection, readNotificationKinds, readRating } from '../../support/server';
import {
  createRunningTournament,
  logFixture,
  playFixture,
  readFixture,
  readTournament,
} from '../../support/tournaments';

async function readAnnouncedWinnerIds(groupId) {
  const posts = await readCollection('posts', { groupId });
  return posts.flatMap(({ event }) => event.winnerIds ?? []);
}

describe('a fixture’s match', () => {
  it('is rated like any match', async () => {
    const { maya, diego, tournamentId } = await createRunningTournament(2);

    await playFixture(tournamentId, 'r1-m1', diego, maya);

    expect([await readRating(diego), await readRating(maya)]).toEqual([4.7, 4.8]);
  });

  it('posts the winner when it is the last', async () => {
    const { maya, diego, groupId, tournamentId } = await createRunningTournament(2);

    await playFixture(tournamentId, 'r1-m1', diego, maya);

    expect(await readAnnouncedWinnerIds(groupId)).toEqual([diego.id]);
  });

  it('notifies the next opponent', async () => {
    const { maya, diego, priya, tournamentId } = await createRunningTournament(3);

    await playFixture(tournamentId, 'r1-m2', priya, diego);

    expect(await readNotificationKinds(maya)).toContain('tournament_fixture_ready');
  });

  it('advances the winner of a walkover that the players logged', async () => {
    const { diego, priya, tournamentId } = await createRunningTournament(3);

    await playFixture(tournamentId, 'r1-m2', priya, diego, { match: { sets: [], completion: 'walkover' } });

    expect((await readFixture(tournamentId, 'r2-m1')).entryBId).toBe(priya.id);
  });

  it('fills the final when both semi-finals are confirmed at the same moment', async () => {
    const { maya, diego, priya, tom, tournamentId } = await createRunningTournament(4);
    const firstId = await logFixture(tournamentId, 'r1-m1', tom, maya);
    const secondId = await logFixture(tournamentId, 'r1-m2', diego, priya);

    await Promise.all([
      maya.runCommand('confirmMatch', { activityId: firstId, revision: 1 }),
      priya.runCommand('confirmMatch', { activityId: secondId, revision: 1 }),
    ]);

    expect(await readFixture(tournamentId, 'r2-m1')).toMatchObject({ entryAId: tom.id, entryBId: diego.id });
  });

  it('is the only active result of its fixture', async () => {
    const { maya, diego, tournamentId } = await createRunningTournament(2);
    await logFixture(tournamentId, 'r1-m1', maya, diego);

    await expect(logFixture(tournamentId, 'r1-m1', diego, maya)).rejects.toMatchObject({
      code: 'duplicate_match',
    });
  });

  it('frees its fixture when it becomes void', async () => {
    const { maya, diego, tournamentId } = await createRunningTournament(2);
    const now = Date.now() - 8 * DAY_MS;
    const activityId = await logFixture(tournamentId, 'r1-m1', maya, diego, { now });
    await diego.runCommand('disputeMatch', { activityId, revision: 1 }, { now });

    await processMatchDeadlines(createTestContext());
    await playFixture(tournamentId, 'r1-m1', diego, maya);

    expect((await readTournament(tournamentId)).championEntryId).toBe(diego.id);
  });

  it('cannot be recorded by a member who neither plays nor organises', async () => {
    const { maya, diego, priya, tournamentId } = await createRunningTournament(3);
    const input = buildMatch(diego, priya, { source: { type: 'fixture', tournamentId, fixtureId: 'r1-m2' } });

    await expect(maya.runCommand('saveActivity', input)).rejects.toMatchObject({ code: 'not_group_admin' });
  });

  it('can still be confirmed after the tournament is deleted', async () => {
    const { organiser, maya, diego, tournamentId } = await createRunningTournament(2);
    const activityId = await logFixture(tournamentId, 'r1-m1', maya, diego);
    await organiser.runCommand('deleteTournament', { tournamentId });

    await diego.runCommand('confirmMatch', { activityId, revision: 1 });

    expect((await readActivity(activityId)).status).toBe('confirmed');
  });
});

it('replaces the winner post when the organiser changes the walkover in the final', async () => {
  const { organiser, maya, diego, groupId, tournamentId } = await createRunningTournament(2);
  await organiser.runCommand('awardWalkover', { tournamentId, fixtureId: 'r1-m1', winnerEntryId: maya.id });

  await organiser.runCommand('awardWalkover', { tournamentId, fixtureId: 'r1-m1', winnerEntryId: diego.id });

  expect(await readAnnouncedWinnerIds(groupId)).toEqual([diego.id]);
});

it('gives a walkover when the organiser withdraws an entry', async () => {
  const { organiser, diego, priya, tournamentId } = await createRunningTournament(3);

  await organiser.runCommand('removeTournamentEntry', { tournamentId, entryId: diego.id });

  expect((await readFixture(tournamentId, 'r2-m1')).entryBId).toBe(priya.id);
});

it('announces a walkover once, however often a departed member is withdrawn', async () => {
  const { maya, tom, groupId } = await createRunningTournament(4);

  await withdrawFromTournaments(createTestContext(), groupId, maya.id);
  await withdrawFromTournaments(createTestContext(), groupId, maya.id);

  expect(
    await readCollection(`users/${tom.id}/notifications`, { kind: 'tournament_walkover_won' }),
  ).toHaveLength(1);
});
