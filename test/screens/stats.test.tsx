import { DAY_MS } from '@crosscourt/domain';
import { act, fireEvent } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { AppState } from 'react-native';

import { createFakeHealthSource } from '../../dev/fakes/fakeHealthSource';
import { HealthAccessError } from '../../frontend/src/device/health/HealthAccessError';
import { findElement, hasElement, pressElement, waitForRemoval } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import {
  buildHealthSamples,
  createPlayerWithPractice,
  readHealthRecordings,
  saveHealthValues,
} from '../support/health';
import { buildPractice, createOpponents, playMatch } from '../support/matches';
import { createPlayer, createTestContext } from '../support/server';

describe('Stats', () => {
  async function openStatsAfterWinAndLoss() {
    const { maya, diego } = await createOpponents();
    await playMatch(maya, diego, { now: Date.now() - 60 * DAY_MS, score: '6-1 6-2' });
    await playMatch(maya, diego, { score: '4-6 4-6' });
    await launchApp({ player: maya });
    await pressElement('Stats tab');
  }

  it('leads a new player to Log activity', async () => {
    await launchApp({ player: await createPlayer() });

    await pressElement('Stats tab');
    await findElement('Log your first activity');
    await pressElement('Log activity');

    expect(await findElement('Duration')).toBeOnTheScreen();
  });

  it('limits the figures to the chosen period', async () => {
    await openStatsAfterWinAndLoss();
    await findElement('Win rate: 50%, won 1, lost 1');

    await pressElement('30 days');

    expect(await findElement('Win rate: 0%, won 0, lost 1')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the rating chart', async () => {
    await openStatsAfterWinAndLoss();
    const chart = await findElement('Rating chart. From 3.50 to 3.47 over 2 matches, highest 3.65.');
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(await findElement('Beat Diego')).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('shows the activities of a day in an earlier month', async () => {
    const today = new Date();
    const start = new Date(today.getFullYear(), today.getMonth() - 1, 10, 12).getTime();
    const { player } = await createPlayerWithPractice({ start });
    await player.runCommand('saveActivity', buildPractice({ type: 'lesson', start: start + 5 * DAY_MS }));
    await launchApp({ player });

    await pressElement(
      'History',
      'Previous month',
      new RegExp(`^${format(start, 'EEEE d MMMM')}: 1 activity`),
    );

    expect(await findElement('Tennis practice')).toBeOnTheScreen();
    expect(hasElement('Tennis lesson')).toBe(false);
  });

  it('filters the list by sport and type', async () => {
    const player = await createPlayer('Maya Chen', { tennis: 3.5, padel: 3 });
    for (const fields of [{ type: 'lesson' }, { sport: 'padel' }, { sport: 'padel', type: 'lesson' }]) {
      await player.runCommand('saveActivity', buildPractice(fields));
    }
    await launchApp({ player });

    await pressElement('History', 'List', 'Padel', 'Lesson');

    expect(['Padel lesson', 'Padel practice', 'Tennis lesson'].filter(hasElement)).toEqual(['Padel lesson']);
  });
});

describe('Wearables', () => {
  /** Launches the app and connects a source whose `readSamples` is a Jest mock. */
  async function connectSource(player) {
    const readSamples = jest.fn(async (start, end) =>
      buildHealthSamples({ start, end }, { heart_rate: 140, calories: 500 }),
    );
    await launchApp({ player, services: { healthSources: [createFakeHealthSource({ readSamples })] } });
    await pressElement('Stats tab', 'Wearables', 'Connect: Demo watch');
    await findElement(/^(1 activity synced|Ready for your next activity)$/);
    return readSamples;
  }

  function returnToForeground() {
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    for (const state of ['background', 'active']) act(() => listeners.forEach((listener) => listener(state)));
  }

  it('syncs earlier activities into Stats on connecting', async () => {
    const { player } = await createPlayerWithPractice();
    await connectSource(player);
    await findElement(/^Last sync: /);

    await pressElement('Back');

    expect(await findElement('Average heart rate: 140 beats per minute')).toBeOnTheScreen();
  });

  it('syncs an activity once it has uploaded', async () => {
    await connectSource(await createPlayer());

    await pressElement('Back', 'Log activity', 'Practice', 'Save');

    expect(await findElement('500 kcal')).toBeOnTheScreen();
  });

  it.each([
    ['an empty', async () => [], 'No health data found'],
    ['a failed', () => Promise.reject(new Error('health store is locked')), 'Not everything synced'],
  ])('keeps the stored samples after %s read', async (_, readImplementation, expectedTitle) => {
    const { player } = await createPlayerWithPractice();
    const readSamples = await connectSource(player);
    readSamples.mockImplementation(readImplementation);

    await pressElement('Sync now: Demo watch');

    expect(await findElement(expectedTitle)).toBeOnTheScreen();
    expect(await readHealthRecordings(player)).toMatchObject([{ heartRate: { average: 140 } }]);
  });

  it('shows the settings guidance when a refusal is hidden and there is no activity yet', async () => {
    const healthSources = [createFakeHealthSource({ readSamples: async () => [] })];
    await launchApp({ player: await createPlayer(), services: { healthSources } });

    await pressElement('Stats tab', 'Wearables', 'Connect: Demo watch');

    expect(await findElement('Open settings')).toBeOnTheScreen();
  });

  it('follows changes of access on return to the foreground', async () => {
    const { player } = await createPlayerWithPractice();
    const readSamples = await connectSource(player);

    readSamples.mockRejectedValueOnce(new HealthAccessError('demo_watch'));
    returnToForeground();
    await findElement('Access is turned off');
    returnToForeground();

    expect(await findElement('Connected')).toBeOnTheScreen();
  });

  it('reads nothing after Disconnect', async () => {
    const readSamples = await connectSource(await createPlayer());
    await pressElement('Disconnect: Demo watch');
    await findElement('Disconnect Demo watch?');
    await pressElement('Disconnect');
    await findElement('Not connected');
    readSamples.mockClear();

    await pressElement('Back', 'Log activity', 'Practice', 'Save');
    await findElement('Connect a wearable');
    await waitForRemoval('Waiting to upload');

    expect(readSamples).not.toHaveBeenCalled();
  });

  it('shows the distance of an activity in the player’s unit', async () => {
    const { player, practice } = await createPlayerWithPractice();
    await saveHealthValues(player, practice, { distance_m: 3219 });
    await createTestContext().collections.getSettingsRef(player.id).set({ distanceUnit: 'mi' });

    await launchApp({ player, link: { type: 'match', id: practice.activityId } });

    expect(await findElement('2.0 mi')).toBeOnTheScreen();
  });
});
