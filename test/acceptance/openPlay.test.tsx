import { findElement, pressElement } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { createFullSession } from '../support/openPlay';
import { createPlayer } from '../support/server';

it('7. Full session waitlist', async () => {
  const { sessionId, players } = await createFullSession();
  await launchApp({ player: await createPlayer('Maya Chen'), link: { type: 'session', id: sessionId } });

  await pressElement('Join waitlist');

  expect(await findElement('You’re 1st on the waitlist')).toBeOnTheScreen();

  await players[0].runCommand('leaveSession', { sessionId });

  expect(await findElement('YOU’RE IN')).toBeOnTheScreen();
  await pressElement('Back', /^Notifications/);
  expect(await findElement(/A spot opened up\. You’re now playing at Mill Park\./)).toBeOnTheScreen();
});
