import { DAY_MS, HOUR_MS } from '@crosscourt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { interceptCommand, pauseCommand } from '../support/app/commandInterception';
import {
  enterScore,
  findElement,
  hasElement,
  pressElement,
  typeText,
  waitForRemoval,
} from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createAcceptedChallenge, createLadderClub } from '../support/ladders';
import {
  agreeMatch,
  createCorrespondents,
  createSessionThread,
  proposeMatch,
  readMessageTexts,
  sendMessage,
} from '../support/messages';
import { createPlayer, readCollection } from '../support/server';

function openThread(player, threadId) {
  return launchApp({ player, link: { type: 'thread', id: threadId } });
}

async function writeMessage(text) {
  await findElement('Send');
  await typeText('Message', text);
  await pressElement('Send');
}

function dropConnection() {
  return Promise.reject(new TypeError('Network request failed'));
}

it('shows a first message at once, and finishes sending it after the screen is left', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await launchApp({ player: maya, link: { type: 'profile', id: diego.id } });
  const resumeSending = pauseCommand('sendMessage');
  await pressElement('Message');
  await writeMessage('Saturday?');
  await findElement('Sending…');

  await pressElement('Back');
  resumeSending();

  await waitFor(async () => expect(await readMessageTexts(threadId)).toEqual(['Saturday?']));
});

it('shows the first message of a thread that is created while it is open', async () => {
  const { maya, diego } = await createCorrespondents();
  await launchApp({ player: maya, link: { type: 'profile', id: diego.id } });
  await pressElement('Message');
  await findElement('Say hello');

  await sendMessage(diego, maya, 'Saturday?');

  expect(await findElement('Diego: Saturday?')).toBeOnTheScreen();
});

it('clears the unread counts when the thread is opened', async () => {
  const { maya, diego } = await createCorrespondents();
  await sendMessage(diego, maya, 'Hello');
  await sendMessage(diego, maya, 'Saturday?');
  await launchApp({ player: maya });

  await pressElement('Messages (1 unread)', /^Diego Ramos · 2 unread messages · Saturday\?/);
  await findElement('Diego: Hello');
  await pressElement('Back');

  expect(await findElement(/^Diego Ramos · Saturday\?/)).toBeOnTheScreen();
});

it('keeps the text in the composer while offline', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await sendMessage(maya, diego);
  const app = await openThread(maya, threadId);
  await findElement('You: Hello');

  app.setOnline(false);
  await writeMessage('Running late');

  await findElement('You’re offline. Send your message when you’re back online.');
  expect(await findElement('Message')).toHaveDisplayValue('Running late');
});

it('keeps a failed message across a restart, and sends it once on Retry', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await launchApp({ player: maya, link: { type: 'profile', id: diego.id } });
  const interruption = interceptCommand('sendMessage', dropConnection);
  await pressElement('Message');
  await writeMessage('Running late');
  await findElement('Not sent');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`queryCache/${maya.id}`)).toContain('Running late'),
  );
  await killApp();
  interruption.mockRestore();

  await launchApp({ player: maya });
  await pressElement('Messages', /^Diego Ramos · Message not sent/, 'Retry');

  await waitForRemoval(/^(Not sent|Sending…)$/);
  expect(await readMessageTexts(threadId)).toEqual(['Running late']);
});

it('shows a message once, as sent, when only the server’s reply was lost', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await sendMessage(maya, diego);
  await openThread(maya, threadId);
  interceptCommand('sendMessage', (deliverRequest) => deliverRequest().then(dropConnection));

  await writeMessage('Running late');
  await findElement('You: Running late');

  await waitForRemoval(/^(Not sent|Sending…)$/);
  expect(screen.getAllByLabelText('You: Running late')).toHaveLength(1);
});

it('deletes the viewer’s own message', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await sendMessage(maya, diego, 'Wrong chat');
  await openThread(maya, threadId);

  await pressElement('You: Wrong chat', 'Delete message', 'Delete');

  expect(await findElement('Message deleted')).toBeOnTheScreen();
});

it('turns a pasted link into a card that opens in the app', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  const ana = await createPlayer('Ana Ferreira');
  await sendMessage(maya, diego);
  await openThread(maya, threadId);

  await writeMessage(`Ask her crosscourt://profile/${ana.id}`);
  await pressElement(/Ana Ferreira/);

  expect(await findElement('Head to head')).toBeOnTheScreen();
});

it('pages back past a blocked player’s hidden messages in a session’s thread', async () => {
  const { maya, diego } = await createCorrespondents();
  const { threadId } = await createSessionThread(maya, [diego]);
  await sendMessage(maya, threadId, 'Court is booked');
  await maya.runCommand('blockPlayer', { userId: diego.id });
  for (let count = 0; count < 20; count += 1) await sendMessage(diego, threadId, 'Spam');
  await launchApp({ player: maya });

  await pressElement('Messages', /You: Court is booked/, 'Earlier messages');

  await findElement('You: Court is booked');
  expect(hasElement(/Spam/)).toBe(false);
});

it('adds an accepted proposal to the calendar', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await proposeMatch(diego, maya);
  const { services } = await openThread(maya, threadId);
  await findElement('Decline');

  await pressElement('Accept', 'Add to calendar');

  expect(services.calendar.openEventDialog).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Tennis vs Diego Ramos', location: 'Court 4' }),
  );
});

it('shows a proposal accepted on Home as the next match', async () => {
  const { maya, diego } = await createCorrespondents();
  await proposeMatch(diego, maya);
  await launchApp({ player: maya });

  await pressElement('Accept');

  expect(await findElement('vs Diego Ramos')).toBeOnTheScreen();
});

it('gives a challenge on Home the time and place proposed for it', async () => {
  const { ladderId, players } = await createLadderClub(2);
  const [defender, challenger] = players;
  const challengeId = await createAcceptedChallenge(ladderId, challenger, defender);
  await launchApp({ player: challenger });

  await pressElement('vs Player1 Test', 'Agree a time');
  await typeText('Where', 'Court 7');
  await pressElement('Send to Player1');
  await findElement('Waiting for an answer');
  const [{ id: proposalId }] = await readCollection('proposals', { challengeId });
  await defender.runCommand('answerProposal', { proposalId, answer: 'accepted' });
  await pressElement('Back');

  expect(await findElement('Tomorrow, 18:00 · Court 7')).toBeOnTheScreen();
});

it('records the score of a proposal whose time has come', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await agreeMatch(diego, maya, { now: Date.now() - DAY_MS - 2 * HOUR_MS });
  await openThread(maya, threadId);

  await pressElement('Record score');
  await enterScore('6-4 6-3');
  await pressElement('Save and send to Diego');
  await findElement('Waiting for Diego to confirm');
  await pressElement('Back');

  expect(await findElement('Score recorded')).toBeOnTheScreen();
});
