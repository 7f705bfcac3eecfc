import { HOUR_MS } from '@crosscourt/domain';

import { processDeadlines } from '../../backend/src/processDeadlines';
import { enterScore, findElement, pressElement, waitForRemoval } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createOpponents, logMatch } from '../support/matches';
import { createPlayer, createTestContext, readCollection } from '../support/server';

it('1. Rating update', async () => {
  const { maya, diego } = await createOpponents();
  await launchApp({ player: maya });
  await pressElement('Log activity', 'Diego Ramos');
  await enterScore('6-4 6-3');
  await pressElement('Save and send to Diego');
  await findElement('Waiting for Diego to confirm');
  await killApp();

  await launchApp({ player: diego });
  await pressElement('Confirm');
  expect(await findElement(/Tennis rating 3\.35/)).toBeOnTheScreen();
  await killApp();

  await launchApp({ player: maya });
  expect(await findElement(/Tennis rating 3\.65/)).toBeOnTheScreen();
});

it('3. Invalid score', async () => {
  const { maya } = await createOpponents();
  await launchApp({ player: maya });

  await pressElement('Log activity', 'Diego Ramos');
  await enterScore('6-6');
  await pressElement('Save and send to Diego');

  expect(await findElement('Set 1 is tied. Every set needs a winner.')).toBeOnTheScreen();
  expect(await readCollection('activities', { ownerId: maya.id })).toEqual([]);
});

it('4. Auto-confirm', async () => {
  const { maya, diego } = await createOpponents();
  const activityId = await logMatch(maya, diego, { now: Date.now() - 72 * HOUR_MS });
  await launchApp({ player: maya, link: { type: 'match', id: activityId } });

  await processDeadlines(createTestContext());

  expect(await findElement('CONFIRMED')).toBeOnTheScreen();
});

it('10. Offline logging', async () => {
  const maya = await createPlayer('Maya Chen');
  const app = await launchApp({ player: maya });
  app.setOnline(false);

  await pressElement('Log activity', 'Practice', 'Save');
  expect(await findElement('Offline · 1 activity waiting to upload')).toBeOnTheScreen();
  expect(await readCollection('activities', { ownerId: maya.id })).toEqual([]);

  await findElement('Waiting to upload');
  app.setOnline(true);
  await waitForRemoval('Waiting to upload');
  expect(await readCollection('activities', { ownerId: maya.id })).toMatchObject([{ type: 'practice' }]);
});
