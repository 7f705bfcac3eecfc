import type { DemoPlayerId } from './demoClub';
import { createCommandStep, getDayTime, getHoursAgo, type SeedStep } from './steps';

function createAcceptedRequestSteps(senderId: DemoPlayerId, recipientIds: DemoPlayerId[]): SeedStep[] {
  return recipientIds.flatMap((recipientId) => [
    createCommandStep(getDayTime(-205, 9), senderId, 'addContact', { userId: recipientId }),
    createCommandStep(getDayTime(-205, 10), recipientId, 'addContact', { userId: senderId }),
  ]);
}

export function createContactSteps(): SeedStep[] {
  return [
    ...createAcceptedRequestSteps('maya', ['diego', 'priya', 'tom', 'lena', 'kenji', 'sofia', 'max']),
    ...createAcceptedRequestSteps('sofia', ['jonas', 'omar']),
    createCommandStep(getHoursAgo(50), 'maya', 'addContact', { userId: 'ana' }),
    createCommandStep(getHoursAgo(20), 'ravi', 'addContact', { userId: 'maya' }),
  ];
}
