import {
  type AppLink,
  getDirectThreadId,
  getSessionThreadId,
  HOUR_MS,
  type MessageTarget,
  MINUTE_MS,
} from '@crosscourt/domain';

import type { DemoPlayerId } from './demoClub';
import { createCommandStep, getDayTime, getHoursAgo, type SeedStep } from './steps';

const HALF_HOUR_MS = 30 * MINUTE_MS;

type DemoMessage = [hoursAgo: number, senderId: DemoPlayerId, text: string, link?: AppLink];

function createSendStep(
  [hoursAgo, senderId, text, link]: DemoMessage,
  index: number,
  target: MessageTarget,
): SeedStep {
  const input = { messageId: `message-${index}`, target, text, links: link ? [link] : [] };
  return createCommandStep(getHoursAgo(hoursAgo), senderId, 'sendMessage', input);
}

/** Returns the steps of Maya's thread with `otherId`. */
function createDirectSteps(otherId: DemoPlayerId, messages: DemoMessage[]): SeedStep[] {
  return messages.map((message, index) => {
    const [, senderId] = message;
    return createSendStep(message, index, { type: 'player', userId: senderId === 'maya' ? otherId : 'maya' });
  });
}

function createReadStep(hoursAgo: number, threadId: string): SeedStep {
  return createCommandStep(getHoursAgo(hoursAgo), 'maya', 'markThreadRead', { threadId });
}

function createChallengeThreadSteps(): SeedStep[] {
  const proposalId = 'maya-diego-time';
  return [
    ...createDirectSteps('diego', [
      [49.9, 'maya', 'Challenge sent! When are you free?'],
      [45.9, 'diego', 'Accepted. I’ve got a court, if this suits you.'],
      [45.8, 'diego', 'I’ll bring new balls.'],
      [45.4, 'maya', 'Perfect, see you there.'],
    ]),
    createCommandStep(getHoursAgo(45.85), 'diego', 'proposeMatch', {
      proposalId,
      userId: 'maya',
      sport: 'tennis',
      start: Math.round((Date.now() + 3 * HOUR_MS) / HALF_HOUR_MS) * HALF_HOUR_MS,
      place: 'Riverside, court 4',
      challengeId: 'maya-diego',
    }),
    createCommandStep(getHoursAgo(45.5), 'maya', 'answerProposal', { proposalId, answer: 'accepted' }),
    createReadStep(45, getDirectThreadId('maya', 'diego')),
  ];
}

function createPendingProposalSteps(): SeedStep[] {
  return [
    ...createDirectSteps('lena', [
      [3.2, 'maya', 'Fancy some padel for a change?'],
      [1.3, 'lena', 'Yes! I’m away tomorrow, but free any evening after that.'],
      [1.2, 'lena', 'Loser buys the coffee.'],
    ]),
    createCommandStep(getHoursAgo(1.25), 'lena', 'proposeMatch', {
      proposalId: 'lena-padel',
      userId: 'maya',
      sport: 'padel',
      start: getDayTime(3, 18, 30),
      place: 'Glasshouse Club',
      challengeId: null,
    }),
  ];
}

function createSessionThreadSteps(): SeedStep[] {
  const threadId = getSessionThreadId('sunday-doubles');
  const messages: DemoMessage[] = [
    [27, 'tom', 'Court 4 is booked for two hours.'],
    [26.95, 'tom', 'Shall we swap partners after each set?'],
    [26.5, 'maya', 'Good idea. I’ll be there early to warm up.'],
    [5.5, 'priya', 'Has anyone got a spare racket? Mine’s being restrung.'],
    [5.2, 'kenji', 'I’ll bring one for you.'],
  ];
  return [
    ...messages.map((message, index) => createSendStep(message, index, { type: 'thread', threadId })),
    createReadStep(26, threadId),
  ];
}

export function createMessageSteps(): SeedStep[] {
  return [
    ...createChallengeThreadSteps(),
    ...createPendingProposalSteps(),
    ...createSessionThreadSteps(),
    ...createDirectSteps('sofia', [
      [
        76,
        'sofia',
        'You’re climbing nicely. Have you seen the table?',
        { type: 'ladder', id: 'winter-ladder' },
      ],
      [75, 'maya', 'Top five by spring, that’s the plan.'],
    ]),
    createReadStep(74, getDirectThreadId('maya', 'sofia')),
    ...createDirectSteps('max', [
      [130, 'max', 'Do you know anyone who plays beach tennis? I’d love to try it in the summer.'],
      [129, 'maya', '', { type: 'profile', id: 'ana' }],
      [128.5, 'max', 'Brilliant, thank you. I’ll write to her tonight.'],
    ]),
    createReadStep(128, getDirectThreadId('maya', 'max')),
    createSendStep([0.2, 'max', 'Want to buy a racket? Hardly used.'], 0, { type: 'player', userId: 'ben' }),
    createCommandStep(getHoursAgo(0.1), 'ben', 'blockPlayer', { userId: 'max' }),
  ];
}
