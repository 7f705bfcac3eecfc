import { getYearSummaryId, HOUR_MS } from '@crosscourt/domain';

import { createPlayerWithPractice, readHealthRecordings, saveHealthValues } from '../../support/health';
import { buildMatch, createOpponents } from '../../support/matches';
import { createPlayer, readDocument } from '../../support/server';

async function readHealthSummary(player, { activityId, start }) {
  const year = await readDocument(`users/${player.id}/activitySummaries/${getYearSummaryId(start)}`);
  return year.health?.[activityId] ?? null;
}

async function createSyncedPractice() {
  const { player, practice } = await createPlayerWithPractice();
  await saveHealthValues(player, practice, { heart_rate: 140, calories: 500 });
  return { player, practice };
}

function editPractice(player, practice, changes) {
  return player.runCommand('saveActivity', { ...practice, ...changes, editedAt: practice.editedAt + 1 });
}

it('writes the figures of the activity to the year summary', async () => {
  const { player, practice } = await createSyncedPractice();

  expect(await readHealthSummary(player, practice)).toEqual({ averageHeartRate: 140, calories: 500 });
});

it('changes nothing when the same samples are synced twice', async () => {
  const { player, practice } = await createSyncedPractice();
  const firstRecordings = await readHealthRecordings(player);

  await saveHealthValues(player, practice, { heart_rate: 140, calories: 500 });

  expect(await readHealthRecordings(player)).toEqual(firstRecordings);
  expect(await readHealthSummary(player, practice)).toEqual({ averageHeartRate: 140, calories: 500 });
});

it('replaces the samples of the same source', async () => {
  const { player, practice } = await createSyncedPractice();

  await saveHealthValues(player, practice, { calories: 450 });

  expect(await readHealthRecordings(player)).toMatchObject([{ samples: [{ kind: 'calories', value: 450 }] }]);
});

it('keeps the samples of another source without adding them up', async () => {
  const { player, practice } = await createSyncedPractice();

  await saveHealthValues(player, practice, { calories: 480 }, 'com.example/phone');

  expect(await readHealthRecordings(player)).toHaveLength(2);
  expect(await readHealthSummary(player, practice)).toEqual({ averageHeartRate: 140, calories: 500 });
});

it('stores the samples of a match for the caller only', async () => {
  const { maya, diego } = await createOpponents();
  const match = buildMatch(maya, diego);
  await maya.runCommand('saveActivity', match);

  await saveHealthValues(diego, match, { calories: 700 });

  expect(await readHealthSummary(diego, match)).toEqual({ averageHeartRate: null, calories: 700 });
  expect(await readHealthSummary(maya, match)).toBeNull();
});

it('refuses a player who did not take part', async () => {
  const { practice } = await createPlayerWithPractice();

  const request = saveHealthValues(await createPlayer(), practice, { calories: 700 });

  await expect(request).rejects.toMatchObject({ code: 'permission_denied' });
});

it('clears the samples when the activity is deleted', async () => {
  const { player, practice } = await createSyncedPractice();

  await player.runCommand('deleteActivity', { activityId: practice.activityId });

  expect(await readHealthRecordings(player)).toEqual([]);
  expect(await readHealthSummary(player, practice)).toBeNull();
});

it('clears the samples when the time of the activity changes', async () => {
  const { player, practice } = await createSyncedPractice();

  await editPractice(player, practice, { durationMin: 45 });

  expect(await readHealthRecordings(player)).toEqual([]);
  expect(await readHealthSummary(player, practice)).toBeNull();
});

it('keeps the samples when only the location changes', async () => {
  const { player, practice } = await createSyncedPractice();

  await editPractice(player, practice, { location: 'Court 2' });

  expect(await readHealthSummary(player, practice)).toEqual({ averageHeartRate: 140, calories: 500 });
});

it('ignores samples that were read for an earlier time of the activity', async () => {
  const { player, practice } = await createPlayerWithPractice();
  await editPractice(player, practice, { start: practice.start - HOUR_MS });

  await saveHealthValues(player, practice, { calories: 500 });

  expect(await readHealthRecordings(player)).toEqual([]);
});
