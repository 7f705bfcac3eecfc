import { COACH_STALL_TIMEOUT_MS, DAY_MS } from '@crosscourt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { closeOpenBold, formatReplyAsPlainText } from '../../frontend/src/screens/coach/replyBlocks';
import { createRecordingCoachClient } from '../fakes/recordingCoachClient';
import { findElement, hasElement, pressElement, typeText, waitForRemoval } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { launchAppWithCoach } from '../support/app/launchAppWithCoach';
import { askCoachAs, createCoachedPlayer, grantCoachConsent, readCoachMessages } from '../support/coach';
import { createOpponents, playMatch } from '../support/matches';
import { readNotes, storeNotes } from '../support/notes';
import { createPlayer, createTestContext, readCollection } from '../support/server';

// The failures in this file are intended, so they are not printed.
jest.mock('../../backend/src/core/logging');

const setRealTimeout = setTimeout;

afterEach(() => {
  globalThis.setTimeout = setRealTimeout;
});

/** Fake timers would also stop the Firebase SDK, so only this one timeout is changed. */
function shortenStallTimeout() {
  globalThis.setTimeout = (callback, delayMs, ...args) =>
    setRealTimeout(callback, delayMs === COACH_STALL_TIMEOUT_MS ? 1000 : delayMs, ...args);
}

async function sendQuestion(text) {
  await typeText('Ask your coach', text);
  await pressElement('Send');
}

async function openChat(player, coach) {
  const app = await launchAppWithCoach(coach, { player });
  await pressElement('Coach tab');
  await findElement('Meet your AI coach');
  return app;
}

it('sends nothing until the player agrees, and asks only once', async () => {
  const coach = createRecordingCoachClient(['First answer'], ['Second answer']);
  await openChat(await createPlayer(), coach);

  await sendQuestion('How do I serve?');
  await pressElement('Not now');
  expect(coach.requests).toEqual([]);

  await pressElement('Send', 'Agree and continue');
  await findElement('Save as note');
  await sendQuestion('And return?');
  expect(await findElement('Second answer')).toBeOnTheScreen();
});

it('starts one plan from the reminder on a match, through the Functions emulator', async () => {
  const { maya, diego } = await createOpponents();
  await grantCoachConsent(maya);
  await storeNotes(maya, { body: 'Lob him early. He closes too tight.', playerId: diego.id });
  await launchApp({ player: maya, link: { type: 'match', id: await playMatch(maya, diego) } });

  await findElement('Lob him early.');
  await pressElement('Plan against Diego');

  await findElement('From 1 note and 1 activity');
  expect(await findElement('Tennis 3.35 · you lead 1–0')).toBeOnTheScreen();
  expect(await findElement('61%')).toBeOnTheScreen();
  expect(await findElement(/This is a demo reply/)).toBeOnTheScreen();
  expect(await readCoachMessages(maya, { role: 'user' })).toHaveLength(1);
});

it('keeps a follow-up on the opponent until the player starts a new topic', async () => {
  const { maya, diego } = await createOpponents();
  await grantCoachConsent(maya);
  const coach = createRecordingCoachClient(['Plan'], ['Follow-up'], ['General']);
  await openChat(maya, coach);
  await pressElement('Plan against …', diego.name);
  await findElement('Save as note');

  await sendQuestion('And his serve?');
  await findElement('Follow-up');
  expect(coach.getLatestPrompt().context.opponent.firstName).toBe('Diego');

  await waitForRemoval('Coach is typing…');
  await pressElement('New topic');
  await sendQuestion('And mine?');
  await findElement('General');
  expect(coach.getLatestPrompt().context.opponent).toBeNull();
});

it('retries a reply that was cut off, without doubling the question', async () => {
  const maya = await createCoachedPlayer();
  let resumeReply;
  const pause = new Promise((resolve) => (resumeReply = resolve));
  await openChat(
    maya,
    createRecordingCoachClient(['**Half an', () => pause, new Error('cut off')], ['Whole answer']),
  );

  await pressElement('Review my last 10 matches');
  expect(await findElement('Half an')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
  expect(hasElement('Coach is typing…')).toBe(true);

  resumeReply();
  await findElement('Coach needs a connection');
  await pressElement('Retry');

  expect(await findElement('Whole answer')).toBeOnTheScreen();
  expect(await readCoachMessages(maya, { role: 'user' })).toMatchObject([{ kind: 'review' }]);
});

it('stops typing when the reply stalls', async () => {
  await openChat(await createCoachedPlayer(), createRecordingCoachClient([() => new Promise(() => {})]));
  shortenStallTimeout();
  await sendQuestion('How do I serve?');

  expect(await findElement('Coach needs a connection')).toBeOnTheScreen();
  expect(hasElement('Coach is typing…')).toBe(false);
});

it('keeps a question that was asked offline, and answers it on retry', async () => {
  const app = await openChat(await createCoachedPlayer(), createRecordingCoachClient(['Toss higher']));
  app.setOnline(false);

  await sendQuestion('How do I serve?');
  expect(await findElement('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(hasElement('Coach needs a connection')).toBe(true);

  app.setOnline(true);
  await pressElement('Retry');
  await findElement('Save as note');
  expect(screen.getAllByText('How do I serve?')).toHaveLength(1);
});

it('keeps an unsent question through a restart', async () => {
  const maya = await createCoachedPlayer();
  const app = await openChat(maya, createRecordingCoachClient());
  app.setOnline(false);
  await sendQuestion('How do I serve?');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`queryCache/${maya.id}`)).toContain('How do I serve?'),
  );
  await killApp();

  await launchApp({ player: maya });
  await pressElement('Coach tab', 'Retry');

  await findElement('Save as note');
  expect(await readCoachMessages(maya, { role: 'user' })).toMatchObject([{ text: 'How do I serve?' }]);
});

it('names the daily limit and keeps the question', async () => {
  const maya = await createCoachedPlayer();
  const { firestore, now } = createTestContext();
  await firestore
    .doc(`users/${maya.id}/dailyUsage/coach_question_${Math.floor(now / DAY_MS)}`)
    .set({ count: 50 });
  await openChat(maya, createRecordingCoachClient());

  await sendQuestion('One more?');

  expect(await findElement(/asked the coach 50 questions today/)).toBeOnTheScreen();
  expect(hasElement('One more?')).toBe(true);
});

it('saves a reply as a note', async () => {
  const maya = await createCoachedPlayer();
  await askCoachAs(maya, createRecordingCoachClient(), { text: 'Any tips?' });
  await launchApp({ player: maya });

  await pressElement('Coach tab', 'Save as note');
  await findElement('Open note');

  await waitFor(async () =>
    expect(await readNotes(maya)).toMatchObject([
      { title: 'Any tips?', body: '1. Go high. He drops it short.', tags: ['coach'] },
    ]),
  );
});

it('reports a reply', async () => {
  const maya = await createCoachedPlayer();
  await askCoachAs(maya, createRecordingCoachClient(), { id: 'question' });
  await launchApp({ player: maya });

  await pressElement('Coach tab', 'Report this reply', 'Wrong or unsafe advice', 'Send report');

  await waitFor(async () =>
    expect(await readCollection('reports', { reporterId: maya.id })).toMatchObject([
      { target: { type: 'coach_reply', id: 'question_reply' } },
    ]),
  );
});

it('loads older turns at the end of the conversation', async () => {
  const maya = await createCoachedPlayer();
  for (let index = 0; index < 11; index++) await askCoachAs(maya, createRecordingCoachClient());
  await launchApp({ player: maya });
  await pressElement('Coach tab');
  const list = await findElement('Coach conversation');
  expect(list.props.data).toHaveLength(10);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(11));
});

describe('reply formatting', () => {
  it.each([
    ['nested lists', '3. One\n   - Two\n4. Three', '3. One\n  • Two\n4. Three'],
    [
      'a link as its label',
      'See [this](https://example.test) ![drill](https://example.test/a.png)',
      'See this drill',
    ],
    ['HTML as literal text', 'Go <b>high</b> & deep', 'Go <b>high</b> & deep'],
    ['a table as a list', '| Shot | Aim |\n|---|---|\n| Lob | Deep |', '• Shot · Aim\n• Lob · Deep'],
    ['headings and quotes as paragraphs', '# Plan\n\n---\n\n> Stay *calm*', 'Plan\nStay calm'],
  ])('keeps %s', (_, markdown, expectedText) => {
    expect(formatReplyAsPlainText(markdown)).toBe(expectedText);
  });

  it.each([
    ['**Go hi', '**Go hi**'],
    ['**Go high.*', '**Go high.**'],
    ['**Go high.** Then **', '**Go high.** Then'],
  ])('completes the partial reply %s', (partialMarkdown, expectedMarkdown) => {
    expect(closeOpenBold(partialMarkdown)).toBe(expectedMarkdown);
  });
});
