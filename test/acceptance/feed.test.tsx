import { findElement, hasElement, pressElement } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { createFeedClub } from '../support/feed';
import { createTournament } from '../support/tournaments';

async function launchFeedWithTournament() {
  const { sofia, maya, groupId } = await createFeedClub();
  const tournamentId = await createTournament(sofia, groupId, { name: 'Club Cup' });
  await launchApp({ player: maya, link: { type: 'group', id: groupId } });
  return { sofia, tournamentId };
}

it('11. Feed links', async () => {
  await launchFeedWithTournament();

  await pressElement(/^Club Cup, /);

  expect(await findElement('Enter tournament')).toBeOnTheScreen();
});

it('shows "No longer available" once the linked tournament is deleted', async () => {
  const { sofia, tournamentId } = await launchFeedWithTournament();
  await findElement(/^Club Cup, /);

  await sofia.runCommand('deleteTournament', { tournamentId });

  expect(await findElement('No longer available')).toBeOnTheScreen();
  expect(hasElement(/^Club Cup, /)).toBe(false);
});
