import { DomainError } from '@crosscourt/domain';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { UploadQueue } from '../../frontend/src/offline/UploadQueue';
import { buildPractice } from '../support/matches';
import { createId, createPlayer, readCollection } from '../support/server';

const startedQueues = [];

async function startQueue(userId, uploadOperation) {
  const queue = new UploadQueue(userId, uploadOperation);
  startedQueues.push(queue);
  await queue.startUploading();
  return queue;
}

function buildSave(fields) {
  return { type: 'saveActivity', input: buildPractice(fields) };
}

function waitUntilEmpty(queue) {
  return waitFor(() => expect(queue.getItems()).toEqual([]), { timeout: 15_000 });
}

afterEach(() => {
  for (const queue of startedQueues.splice(0)) queue.stopUploading();
  onlineManager.setOnline(true);
});

it('delivers exactly three activities across a restart, a lost reply and a save during the upload', async () => {
  const player = await createPlayer();
  onlineManager.setOnline(false);
  const killedQueue = await startQueue(player.id, jest.fn());
  await killedQueue.enqueueOperation(buildSave({ durationMin: 10 }));
  await killedQueue.enqueueOperation(buildSave({ durationMin: 20 }));
  killedQueue.stopUploading();

  let requestCount = 0;
  const queue = await startQueue(player.id, async ({ input }) => {
    await player.runCommand('saveActivity', input);
    if (++requestCount > 1) return;
    await queue.enqueueOperation(buildSave({ durationMin: 30 }));
    throw new DomainError('unreachable', 'reply was lost');
  });
  onlineManager.setOnline(true);
  await waitUntilEmpty(queue);

  const activities = await readCollection('activities', { ownerId: player.id });
  expect(activities.map((activity) => activity.durationMin).sort()).toEqual([10, 20, 30]);
});

it('uploads an edit that was saved while its earlier version was in flight', async () => {
  const uploadedDurations = [];
  const queue = await startQueue(createId(), async ({ input }) => {
    uploadedDurations.push(input.durationMin);
    if (input.durationMin === 10) await queue.enqueueOperation(buildSave({ ...input, durationMin: 20 }));
  });

  await queue.enqueueOperation(buildSave({ durationMin: 10 }));
  await waitUntilEmpty(queue);

  expect(uploadedDurations).toEqual([10, 20]);
});

it('keeps a rejected item with its reason and uploads the next', async () => {
  const uploadOperation = jest.fn().mockRejectedValueOnce(new DomainError('player_not_eligible', 'refused'));
  const queue = await startQueue(createId(), uploadOperation);

  await queue.enqueueOperation(buildSave({ activityId: 'first' }));
  await queue.enqueueOperation(buildSave({ activityId: 'second' }));

  await waitFor(() =>
    expect(queue.getItems()).toMatchObject([{ id: 'first', rejection: { code: 'player_not_eligible' } }]),
  );
});

it('hides the items of another account', async () => {
  onlineManager.setOnline(false);
  await (await startQueue(createId(), jest.fn())).enqueueOperation(buildSave());

  const otherQueue = await startQueue(createId(), jest.fn());

  expect(otherQueue.getItems()).toEqual([]);
});
