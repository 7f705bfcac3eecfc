import { sortByKey } from '@crosscourt/domain';

import { createActivitySteps } from './activities';
import { createCoachSteps } from './coach';
import { createContactSteps } from './contacts';
import { createFeedSteps } from './feed';
import { createGroupSteps } from './groups';
import { createHealthSteps } from './health';
import { createLadderSteps } from './ladders';
import { createMessageSteps } from './messages';
import { createNoteSteps } from './notes';
import { createNotificationSteps } from './notifications';
import { createOpenPlaySteps } from './openPlay';
import { createPlayerSteps } from './players';
import { createTournamentSteps } from './tournaments';
import { createServerContext } from '../../backend/src/core/createServerContext';
import { devBackendServices } from '../functions/services';

/** Replays the demo club's history through the real commands, in chronological order. */
export async function seedDemoData(): Promise<void> {
  const steps = [
    ...createPlayerSteps(),
    ...createContactSteps(),
    ...createGroupSteps(),
    ...createActivitySteps(),
    ...createLadderSteps(),
    ...createTournamentSteps(),
    ...createFeedSteps(),
    ...createOpenPlaySteps(),
    ...createMessageSteps(),
    ...createHealthSteps(),
    ...createNoteSteps(),
    ...createCoachSteps(),
    ...createNotificationSteps(),
  ];

  for (const step of sortByKey(steps, ({ time }) => time)) {
    await step.run(createServerContext(devBackendServices, step.time));
  }
}
