import { createCommandStep, getDayTime, type SeedStep } from './steps';

export function createContactSteps(): SeedStep[] {
  return ['diego', 'priya', 'tom', 'lena', 'kenji', 'sofia', 'max'].flatMap((userId) => [
    createCommandStep(getDayTime(-205, 9), 'maya', 'addContact', { userId }),
    createCommandStep(getDayTime(-205, 10), userId, 'addContact', { userId: 'maya' }),
  ]);
}
