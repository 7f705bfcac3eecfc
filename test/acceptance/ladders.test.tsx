import { screen } from '@testing-library/react-native';

import { enterScore, findElement, pressElement } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createAcceptedChallenge, createLadderClub } from '../support/ladders';

it('5. Challenge range', async () => {
  const { players, link } = await createLadderClub(9);

  await launchApp({ player: players[7], link });
  await findElement(/^8th, You/);
  for (const position of [1, 2, 3, 4, 5, 6, 7, 9]) await findElement(`Player${position} Test`);

  const enabledButtons = screen.getAllByRole('button', { name: /^Challenge /, disabled: false });
  expect(enabledButtons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Challenge Player5 Test',
    'Challenge Player6 Test',
    'Challenge Player7 Test',
  ]);
});

it('6. Challenger win', async () => {
  const { players, groupId, ladderId, link } = await createLadderClub(8);
  await createAcceptedChallenge(ladderId, players[7], players[5]);
  await launchApp({ player: players[7], link });
  await pressElement('Record score');
  await enterScore('6-4 6-3');
  await pressElement('Save and send to Player6');
  await findElement('Waiting for Player6 to confirm');
  await killApp();

  const app = await launchApp({ player: players[5] });
  await pressElement('Confirm');
  await findElement('Match confirmed');

  app.openLink(link);
  expect(await findElement(/^6th, Player8 Test, 3 points/)).toBeOnTheScreen();
  expect(await findElement(/^7th, You, 1 point,/)).toBeOnTheScreen();
  expect(await findElement(/^8th, Player7 Test, 0 points/)).toBeOnTheScreen();
  app.openLink({ type: 'group', id: groupId });
  expect(await findElement('Ranking updated')).toBeOnTheScreen();
});
