import { findElement, pressElement, typeText, waitUntil } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { createDisputedLadderMatch } from '../support/ladders';
import { createOpponents, logMatch, readActivity } from '../support/matches';
import { connectPlayers, createPlayer } from '../support/server';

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

it('shows the confirmed match when a correction arrives too late', async () => {
  const { maya, diego } = await createOpponents();
  const activityId = await logMatch(maya, diego);
  await launchApp({ player: maya, link: { type: 'match', id: activityId } });
  await pressElement('Correct score');
  await typeText('Diego, set 2', '1');

  await diego.runCommand('confirmMatch', { activityId, revision: 1 });
  await pressElement('Save and send to Diego');

  await findElement('Your correction came too late');
  expect(await findElement('Maya Chen won 6–4 6–4')).toBeOnTheScreen();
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
