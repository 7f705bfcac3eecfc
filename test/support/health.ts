import { buildSourceRecordings, getHealthWindow } from '@crosscourt/domain';

import { buildPractice } from './matches';
import { createPlayer, readCollection } from './server';

/** Returns one sample that covers `window` for each entry of `values`, such as `{ steps: 12_500 }`. */
export function buildHealthSamples(window, values, source = 'Watch') {
  return Object.entries(values).map(([kind, value]) => ({
    ...window,
    kind,
    value,
    source,
    sourceName: source,
  }));
}

/** Saves `values` as the recording of `source` for the activity that the `saveActivity` input describes. */
export function saveHealthValues(player, { activityId, start, durationMin }, values, source) {
  const window = getHealthWindow({ start, durationMin });
  const recordings = buildSourceRecordings(buildHealthSamples(window, values, source), window);
  return player.runCommand('saveHealthRecordings', { activityId, start, durationMin, recordings });
}

export function readHealthRecordings(player) {
  return readCollection(`users/${player.id}/healthSamples`);
}

export async function createPlayerWithPractice(practiceFields) {
  const player = await createPlayer('Maya Chen');
  const practice = buildPractice(practiceFields);
  await player.runCommand('saveActivity', practice);
  return { player, practice };
}
