import {
  changeValue,
  enterScore,
  findElement,
  pressElement,
  typeText,
  waitUntil,
} from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createAcceptedChallenge, createLadderClub } from '../support/ladders';
import { createOpponents, logMatch } from '../support/matches';
import { createPlayer, readCollection } from '../support/server';

function waitForUploadedActivity(player) {
  return waitUntil(async () => (await readCollection('activities', { ownerId: player.id }))[0]);
}

it('logs a retirement won by the trailing player', async () => {
  const { maya } = await createOpponents();
  await launchApp({ player: maya });

  await pressElement('Log activity', 'Diego Ramos');
  await enterScore('3-2');
  await changeValue('Didn’t finish', true);
  await pressElement('Diego won', 'Save and send to Diego');

  expect((await waitForUploadedActivity(maya)).match).toMatchObject({
    completion: 'retired',
    winner: 'B',
    sets: [{ a: 3, b: 2 }],
  });
});

it('logs a walkover without a score', async () => {
  const { maya } = await createOpponents();
  await launchApp({ player: maya });

  await pressElement('Log activity', 'Diego Ramos');
  await changeValue('Didn’t finish', true);
  await pressElement('Walkover', 'You won', 'Save and send to Diego');

  expect((await waitForUploadedActivity(maya)).match).toMatchObject({ completion: 'walkover', sets: [] });
});

it('shows "Don’t count for rating" to the opponent before they confirm', async () => {
  const { maya, diego } = await createOpponents();
  await launchApp({ player: maya });
  await pressElement('Log activity', 'Diego Ramos');
  await enterScore('11-9');
  await changeValue('Don’t count for rating', true);
  await pressElement('Save and send to Diego');
  await findElement('PENDING');
  await killApp();

  await launchApp({ player: diego });

  expect(await findElement(/You lost 9–11 · Not for rating/)).toBeOnTheScreen();
});

it('saves the notes of a match as a private note on the opponent', async () => {
  const { maya, diego } = await createOpponents();
  await launchApp({ player: maya });

  await pressElement('Log activity', 'Diego Ramos');
  await enterScore('6-4');
  await typeText('Private notes', 'Weak backhand');
  await pressElement('Save and send to Diego');

  const note = await waitUntil(async () => (await readCollection(`users/${maya.id}/notes`))[0]);
  expect(note).toMatchObject({ body: 'Weak backhand', playerId: diego.id });
  expect(JSON.stringify(await waitForUploadedActivity(maya))).not.toContain('Weak backhand');
});

it('confirms a match against a guest at once', async () => {
  await launchApp({ player: await createPlayer() });

  await pressElement('Log activity', 'Search for your opponent');
  await typeText('Search, or name a guest', ' Sam ');
  await pressElement('Add “Sam” as a guest');
  await enterScore('6-4');
  await pressElement('Save');

  expect(await findElement('CONFIRMED')).toBeOnTheScreen();
});

it('keeps both matches when the player says that a duplicate is a different match', async () => {
  const { maya, diego } = await createOpponents();
  await logMatch(diego, maya);
  await launchApp({ player: maya });

  await pressElement('Log activity', 'Diego Ramos');
  await enterScore('6-4');
  await pressElement('Save and send to Diego', 'This is a different match');

  expect(await findElement('Waiting for Diego to confirm')).toBeOnTheScreen();
});

it('moves the note to the existing match when the player keeps that one', async () => {
  const { maya, diego } = await createOpponents();
  const activityId = await logMatch(diego, maya);
  await launchApp({ player: maya });

  await pressElement('Log activity', 'Diego Ramos');
  await enterScore('6-4');
  await typeText('Private notes', 'Lob him');
  await pressElement('Save and send to Diego', 'Use that match');

  const note = await waitUntil(
    async () => (await readCollection(`users/${maya.id}/notes`, { activityId }))[0],
  );
  expect(note.body).toBe('Lob him');
});

it('preselects the accepted challenge between the chosen players', async () => {
  const {
    players: [defender, challenger],
    ladderId,
  } = await createLadderClub(2);
  await createAcceptedChallenge(ladderId, challenger, defender);
  await launchApp({ player: challenger });

  await pressElement('Log activity', 'Search for your opponent', 'Player1 Test');
  await enterScore('6-4');
  await findElement('Counts for Club ladder');
  await pressElement('Save and send to Player1');

  expect((await waitForUploadedActivity(challenger)).ladderId).toBe(ladderId);
});
