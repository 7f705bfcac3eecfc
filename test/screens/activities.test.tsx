import {
  changeValue,
  enterScore,
  findElement,
  pressElement,
  typeText,
  waitUntil,
} from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createAcceptedChallenge, createDisputedLadderMatch, createLadderClub } from '../support/ladders';
import { createOpponents, logMatch, readActivity } from '../support/matches';
import { connectPlayers, createPlayer, readCollection } from '../support/server';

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
  await typeText('Search, or type a guest’s name', ' Sam ');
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

it('disputes a score with a reason', async () => {
  const { maya, diego } = await createOpponents();
  await launchApp({ player: diego, link: { type: 'match', id: await logMatch(maya, diego) } });

  await pressElement('Dispute');
  await typeText('What’s wrong? (optional)', 'It was 7–5');
  await pressElement('Dispute score');

  expect(await findElement(/“It was 7–5”/)).toBeOnTheScreen();
});

it('lets the organiser uphold a disputed ladder match', async () => {
  const { admin, activityId } = await createDisputedLadderMatch();
  await launchApp({ player: admin, link: { type: 'match', id: activityId } });

  await pressElement('Settle dispute', 'Uphold the score');

  expect(await findElement('CONFIRMED')).toBeOnTheScreen();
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

it('corrects an unconfirmed score', async () => {
  const { maya, diego } = await createOpponents();
  const activityId = await logMatch(maya, diego);
  await launchApp({ player: maya, link: { type: 'match', id: activityId } });

  await pressElement('Correct score');
  await typeText('Diego, set 2', '1');
  await pressElement('Save and send to Diego');

  await waitUntil(async () => (await readActivity(activityId)).revision === 2);
  expect(await findElement('Maya Chen won 6–4 6–1')).toBeOnTheScreen();
});

it('deletes an unconfirmed match', async () => {
  const { maya, diego } = await createOpponents();
  const activityId = await logMatch(maya, diego);
  await launchApp({ player: maya, link: { type: 'match', id: activityId } });

  await pressElement('More actions', 'Delete', 'Delete');

  expect(await waitUntil(async () => (await readActivity(activityId)) === null)).toBe(true);
});

it('asks for a level before confirming a match in an unrated sport', async () => {
  const [maya, diego] = await Promise.all([
    createPlayer('Maya Chen', { tennis: 3 }),
    createPlayer('Diego Ramos', { padel: 3 }),
  ]);
  await connectPlayers(maya, diego);
  await logMatch(maya, diego);
  await launchApp({ player: diego });

  await pressElement('Confirm', 'Save and continue');

  expect(await findElement(/Tennis rating 2\.85/)).toBeOnTheScreen();
});

it('passes a new notification to the push service', async () => {
  const { maya, diego } = await createOpponents();
  const { services } = await launchApp({ player: diego });

  const activityId = await logMatch(maya, diego);

  expect(await waitUntil(() => services.push.sentMessages[0])).toMatchObject({
    userId: diego.id,
    payload: { link: { type: 'match', id: activityId } },
  });
});

it('schedules a reminder for a score that awaits an answer', async () => {
  const { maya, diego } = await createOpponents();
  await logMatch(maya, diego);

  const { services } = await launchApp({ player: diego });

  expect(await waitUntil(() => services.push.reminders[0])).toMatchObject({
    title: '12 hours left to answer',
  });
});

it('marks every notification read', async () => {
  const { diego } = await createOpponents();
  await launchApp({ player: diego });

  await pressElement('Notifications (1 unread)', 'Mark all read');

  expect(await findElement(/^Maya Chen wants to add you as a contact\. Just now/)).toBeOnTheScreen();
});
