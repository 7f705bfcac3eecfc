import { createDeniedHealthSource } from '../../dev/fakes/fakeHealthSource';
import { findElement, pressElement, waitForRemoval } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createPlayer, readRating } from '../support/server';

it('2. Practice leaves rating unchanged', async () => {
  const maya = await createPlayer('Maya Chen', { padel: 2.5 });
  await launchApp({ player: maya });

  await pressElement('Log activity', 'Padel', 'Practice', 'Save');
  await findElement('Padel · Practice');
  await waitForRemoval('Waiting to upload');
  await pressElement('Back', 'Stats tab');

  expect(await findElement('Practice hours: 1.5')).toBeOnTheScreen();
  expect(await findElement('2.50')).toBeOnTheScreen();
  expect(await readRating(maya, 'padel')).toBe(2.5);
});

it('12. Wearable denied', async () => {
  const source = { ...createDeniedHealthSource(), openSettings: jest.fn(async () => {}) };
  const launchOptions = { player: await createPlayer(), services: { healthSources: [source] } };
  await launchApp(launchOptions);
  await pressElement('Stats tab', 'Wearables', 'Connect: Demo band');
  await findElement('No access');
  await killApp();

  await launchApp(launchOptions);
  await pressElement('Stats tab', 'Wearables');

  expect(await findElement('Access is turned off')).toBeOnTheScreen();
  expect(await findElement('Allow heart rate, calories, steps and distance.')).toBeOnTheScreen();
  await pressElement('Open settings');
  expect(source.openSettings).toHaveBeenCalledTimes(1);
});
