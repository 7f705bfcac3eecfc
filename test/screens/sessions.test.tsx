import { getSessionThreadId, HOUR_MS } from '@crosscourt/domain';

import { fetchList } from '../../frontend/src/api/firestore';
import { enterScore, findElement, pressElement, typeText } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createSession, readSession } from '../support/openPlay';
import { connectPlayers, createPlayer, readCollection, readNotificationKinds } from '../support/server';

let tom;
let maya;

beforeEach(async () => {
  [tom, maya] = await Promise.all([createPlayer('Tom Becker'), createPlayer('Maya Chen')]);
});

function openSession(player, sessionId) {
  return launchApp({ player, link: { type: 'session', id: sessionId } });
}

it('shows an error toast for a join while offline', async () => {
  const app = await openSession(maya, await createSession(tom));
  await findElement('Join');
  app.setOnline(false);

  await pressElement('Join');

  expect(await findElement('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('asks for a level before a join in an unrated sport', async () => {
  await openSession(maya, await createSession(tom, { sport: 'padel' }));

  await pressElement('Join', 'Save and continue');

  expect(await findElement('YOU’RE IN')).toBeOnTheScreen();
});

it('frees the slot of a player who leaves', async () => {
  await openSession(maya, await createSession(tom, { joiners: [maya] }));

  await pressElement('Leave session', 'Leave');

  expect(await findElement('3 open spots')).toBeOnTheScreen();
});

it('lets the creator approve a level request from Home', async () => {
  const sessionId = await createSession(tom, { minLevel: 4 });
  await openSession(maya, sessionId);
  await pressElement('Ask to join');
  await findElement('Waiting for Tom');
  await killApp();
  await launchApp({ player: tom });

  await pressElement('Approve');

  await findElement('Request approved');
  expect((await readSession(sessionId)).players).toEqual([tom.id, maya.id]);
});

it('makes an invitation accepted on Home the next match', async () => {
  await connectPlayers(tom, maya);
  await openSession(tom, await createSession(tom));
  await pressElement('Invite', 'Maya Chen');
  await findElement('Invitation sent');
  await killApp();
  await launchApp({ player: maya });
  await findElement('Tom invited you');

  await pressElement('Join');

  expect(await findElement('Tennis session')).toBeOnTheScreen();
});

it('invites a player from their profile', async () => {
  await createSession(tom);
  await launchApp({ player: tom, link: { type: 'profile', id: maya.id } });

  await pressElement('Invite to play');
  await findElement('Mill Park · 3 spots left');
  await pressElement('Invite');

  await findElement('Invited');
  expect(await readNotificationKinds(maya)).toEqual(['session_invitation']);
});

it('shows an edit on the session', async () => {
  await openSession(tom, await createSession(tom));
  await pressElement('Manage session', 'Edit session');

  await typeText('Place', 'Glasshouse');
  await pressElement('Save changes');

  await findElement('Manage session');
  expect(await findElement('Glasshouse')).toBeOnTheScreen();
});

it('cancels a weekly date together with those after it', async () => {
  const seriesId = await createSession(tom, { weekCount: 3 });
  await openSession(tom, `${seriesId}-week2`);

  await pressElement('Manage session', 'Cancel session', 'This and later dates', 'Cancel sessions');

  await findElement('This session is cancelled');
  const series = await readCollection('openSessions', { seriesId });
  expect(series.filter((session) => !session.isCancelled)).toMatchObject([{ id: seriesId }]);
});

it('opens the calendar dialog with the time and place', async () => {
  const start = Date.now() + 5 * HOUR_MS;
  const { services } = await openSession(tom, await createSession(tom, { start }));

  await pressElement('Add to calendar');

  expect(services.calendar.openEventDialog).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Tennis session', start, location: 'Mill Park' }),
  );
});

it('logs a match against a stranger on the roster', async () => {
  const start = Date.now() - 2 * HOUR_MS;
  const sessionId = await createSession(tom, { joiners: [maya], start, now: start - HOUR_MS });
  await openSession(maya, sessionId);

  await pressElement('Log a match');
  await findElement('Singles');
  await pressElement('Tom Becker');
  await enterScore('6-4 6-3');
  await pressElement('Save and send to Tom');

  await findElement('Waiting for Tom to confirm');
  expect(await readCollection('activities', { ownerId: maya.id })).toMatchObject([
    { start, source: { type: 'session', sessionId } },
  ]);
});

it('stops a player who has left from reading the chat', async () => {
  const sessionId = await createSession(tom, { joiners: [maya] });
  const messagesSpec = { path: `threads/${getSessionThreadId(sessionId)}/messages`, limit: 1 };
  const { firebase } = (await launchApp({ player: maya })).services;
  await fetchList(firebase, messagesSpec);

  await maya.runCommand('leaveSession', { sessionId });

  await expect(fetchList(firebase, messagesSpec)).rejects.toMatchObject({ code: 'permission_denied' });
});
