import { buildSourceRecordings, DAY_MS, getHealthWindow } from '@crosscourt/domain';

import { getHoursAgo, runCommandAs, type SeedStep } from './steps';
import type { ServerContext } from '../../backend/src/core/context';
import { generateDemoSamples } from '../fakes/fakeHealthSource';

/** Maya's earlier activities have no samples. */
const RECORDED_DAY_COUNT = 120;

/** Reads Maya's summaries, so that her ladder and tournament matches get samples too. */
async function attachDemoSamples(context: ServerContext): Promise<void> {
  const years = await context.collections.getActivitySummaries('maya').get();
  const summaries = years.docs
    .flatMap((year) => Object.values(year.data().activities ?? {}))
    .filter(({ start }) => start >= context.now - RECORDED_DAY_COUNT * DAY_MS);

  for (const { id: activityId, start, durationMin } of summaries) {
    const window = getHealthWindow({ start, durationMin });
    const recordings = buildSourceRecordings(generateDemoSamples(window.start, window.end), window);
    await runCommandAs(context, 'maya', 'saveHealthRecordings', {
      activityId,
      start,
      durationMin,
      recordings,
    });
  }
}

export function createHealthSteps(): SeedStep[] {
  return [{ time: getHoursAgo(0), run: attachDemoSamples }];
}
