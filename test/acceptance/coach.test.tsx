import { createRecordingCoachClient } from '../fakes/recordingCoachClient';
import { findElement, hasElement, pressElement, typeText, waitForRemoval } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { launchAppWithCoach } from '../support/app/launchAppWithCoach';
import { createOpponents } from '../support/matches';
import { readNotes, storeNotes } from '../support/notes';
import { createPlayer } from '../support/server';

async function askForPlan(player, opponent) {
  const coach = createRecordingCoachClient();
  await launchAppWithCoach(coach, { player });
  await pressElement('Coach tab', 'Plan against …', opponent.name, 'Agree and continue');
  await findElement('Save as note');
  return coach;
}

it('8. Private notes', async () => {
  const { maya, diego } = await createOpponents();
  await launchApp({ player: maya, link: { type: 'profile', id: diego.id } });
  await pressElement('Add a note');
  await typeText('Note', 'Weak second serve.');
  await pressElement('Save note');
  await findElement('Weak second serve.');
  await waitForRemoval('Waiting to upload');
  expect(await readNotes(maya)).toMatchObject([{ body: 'Weak second serve.', playerId: diego.id }]);
  await killApp();

  await launchApp({ player: diego, link: { type: 'profile', id: maya.id } });

  expect(await findElement(/What works against Maya\?/)).toBeOnTheScreen();
  expect(hasElement(/Weak second serve/)).toBe(false);
});

it('9. AI plan uses notes', async () => {
  const { maya, diego } = await createOpponents();
  await storeNotes(
    maya,
    { body: 'Weak backhand.', playerId: diego.id },
    { body: 'Serves wide.', playerId: diego.id },
  );

  const coach = await askForPlan(maya, diego);

  expect(await findElement('Go high. He drops it short.')).toBeOnTheScreen();
  expect(coach.getLatestPrompt().context.opponent.notes).toMatchObject([
    { body: 'Weak backhand.' },
    { body: 'Serves wide.' },
  ]);
});

it('With notes on two opponents, a plan sends only the player’s own notes on the chosen one', async () => {
  const [{ maya, diego }, priya] = await Promise.all([createOpponents(), createPlayer('Priya Nair')]);
  await storeNotes(
    maya,
    { body: 'Maya on Diego', playerId: diego.id },
    { body: 'Maya on Priya', playerId: priya.id },
  );
  await storeNotes(priya, { body: 'Priya on Diego', playerId: diego.id });
  await storeNotes(diego, { body: 'Diego on Maya', playerId: maya.id });

  const coach = await askForPlan(maya, diego);

  expect(JSON.stringify(coach.requests).match(/(Maya|Diego|Priya) on \w+/g)).toEqual(['Maya on Diego']);
});
