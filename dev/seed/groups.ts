import { DEMO_GROUP_ID, DEMO_PLAYER_IDS } from './demoClub';
import { createCommandStep, getDayTime, type SeedStep } from './steps';

export function createGroupSteps(): SeedStep[] {
  return [
    createCommandStep(getDayTime(-202, 9), 'sofia', 'createGroup', {
      groupId: DEMO_GROUP_ID,
      name: 'Riverside Racket Club',
      sport: null,
      isListed: true,
    }),
    ...DEMO_PLAYER_IDS.map((playerId, index) =>
      createCommandStep(getDayTime(-201, 9, index), playerId, 'joinGroup', { groupId: DEMO_GROUP_ID }),
    ),
  ];
}
