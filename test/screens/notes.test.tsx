import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { buildNote } from '../../domain/src/notes/testBuilders';
import { storeUploadItem } from '../../frontend/src/offline/uploadItems';
import { findElement, hasElement, pressElement, typeText, waitForRemoval } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { buildPractice, createOpponents, playMatch } from '../support/matches';
import { readNotes, storeNotes } from '../support/notes';
import { createPlayer } from '../support/server';

async function openNotebook(options) {
  const app = await launchApp(options);
  await pressElement('Coach tab', 'Notebook');
  return app;
}

function waitForStoredNotes(owner, expectedNotes) {
  return waitFor(async () => expect(await readNotes(owner)).toMatchObject(expectedNotes));
}

/** The cache is written at most once a second, so the relaunch waits until it holds `expectedText`. */
async function relaunchOffline(player, expectedText) {
  await waitFor(async () => {
    const cacheJson = await AsyncStorage.getItem(`queryCache/${player.id}`);
    expect(cacheJson.includes(expectedText)).toBe(true);
  });
  await killApp();

  const app = await launchApp({ player, isOnline: false });
  await disableNetwork(app.services.firebase.firestore);
  await pressElement('Coach tab', 'Notebook');
}

it('creates a note with tags, a player and an activity', async () => {
  const { maya, diego } = await createOpponents();
  const practice = buildPractice();
  await maya.runCommand('saveActivity', practice);
  await openNotebook({ player: maya });

  await findElement('Start your notebook');
  await pressElement('New note');
  await typeText('Title', 'Backhand');
  await typeText('Note', 'Go high.');
  await typeText('Tags', 'Lob');
  await pressElement(
    '#tactics',
    'Link a player',
    'Diego Ramos',
    'Link an activity',
    'Tennis practice',
    'Save note',
  );

  await waitForStoredNotes(maya, [
    {
      title: 'Backhand',
      body: 'Go high.',
      tags: ['lob', 'tactics'],
      playerId: diego.id,
      activityId: practice.activityId,
    },
  ]);
});

it('names the limit of each field and keeps the text', async () => {
  await openNotebook({ player: await createPlayer() });
  await findElement('Start your notebook');
  await pressElement('New note', 'Save note');
  await findElement('Write something to save this note.');

  await typeText('Note', 'a'.repeat(20_001));
  await typeText('Tags', Array.from({ length: 21 }, (_, index) => index).join());

  expect(await findElement('Use at most 20,000 characters.')).toBeOnTheScreen();
  expect(await findElement('Use at most 20 tags.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note').props.value).toHaveLength(20_001);
});

it('searches the notes beyond the first page', async () => {
  const maya = await createPlayer();
  const recentNotes = Array.from({ length: 110 }, () => ({ title: 'Drill', updatedAt: 2000 }));
  await storeNotes(maya, ...recentNotes, { title: 'Café routine', updatedAt: 1000 });
  await openNotebook({ player: maya });

  await typeText('Search notes', 'CAFE');

  expect(await findElement('Café routine')).toBeOnTheScreen();
  expect(hasElement('Drill')).toBe(false);
});

it('filters the notebook', async () => {
  const { maya, diego } = await createOpponents();
  await storeNotes(maya, { title: 'Routine' }, { title: 'Backhand', playerId: diego.id });
  await openNotebook({ player: maya });
  await findElement('Routine');

  await pressElement('Opponents');

  await waitForRemoval('Routine');
  expect(hasElement('Backhand')).toBe(true);
});

it('deletes a note offline, and on the server after reconnecting', async () => {
  const maya = await createPlayer();
  await storeNotes(maya, { title: 'Routine' });
  const app = await openNotebook({ player: maya });
  await pressElement('Routine');
  app.setOnline(false);

  await pressElement('Delete note', 'Delete');
  await findElement('Start your notebook');
  expect(await readNotes(maya)).toHaveLength(1);

  app.setOnline(true);
  await waitForStoredNotes(maya, []);
});

it('shows a note that was added offline on its match and in the reminder', async () => {
  const { maya, diego } = await createOpponents();
  const app = await launchApp({ player: maya, link: { type: 'match', id: await playMatch(maya, diego) } });
  await pressElement('Add a note');
  app.setOnline(false);

  await typeText('Note', 'Lob him. It works.');
  await pressElement('Save note');

  expect(await findElement('1 note on Diego')).toBeOnTheScreen();
  expect(['Lob him.', 'Lob him. It works.', 'Waiting to upload'].map(hasElement)).toEqual([true, true, true]);
});

it('keeps a rejected note editable, with the reason', async () => {
  const maya = await createPlayer();
  const note = buildNote({ ownerId: maya.id, title: 'a'.repeat(121), body: 'Go high.' });
  const operation = { type: 'saveNote', note };
  await storeUploadItem(maya.id, { formatVersion: 1, id: note.id, operation, queuedAt: 0, rejection: null });
  await openNotebook({ player: maya });

  await pressElement('Not uploaded');
  expect(await findElement('You don’t have access to this.')).toBeOnTheScreen();
  await typeText('Title', 'Backhand');
  await pressElement('Save note');

  await waitForStoredNotes(maya, [{ title: 'Backhand', body: 'Go high.' }]);
});

it('shows an uploaded note on a later launch with no signal', async () => {
  const maya = await createPlayer();
  const app = await openNotebook({ player: maya });
  await findElement('Start your notebook');
  app.setOnline(false);
  await pressElement('New note');
  await typeText('Note', 'Toss higher.');
  await pressElement('Save note', 'Home tab');
  app.setOnline(true);
  await waitForStoredNotes(maya, [{ body: 'Toss higher.' }]);

  await relaunchOffline(maya, 'Toss higher.');

  expect(await findElement('Toss higher.')).toBeOnTheScreen();
  expect(hasElement('Waiting to upload')).toBe(false);
});

it('keeps the newest notes offline when the notebook exceeds the cache', async () => {
  const maya = await createPlayer();
  const longNotes = Array.from({ length: 100 }, (_, index) => ({
    title: `Entry ${index}.`,
    body: 'a'.repeat(20_000),
  }));
  await storeNotes(maya, ...longNotes);
  await openNotebook({ player: maya });
  await typeText('Search notes', 'Entry 99');
  await findElement('Entry 99.');

  await relaunchOffline(maya, 'isSynced');
  await typeText('Search notes', 'Entry 79');

  expect(await findElement('Entry 79.')).toBeOnTheScreen();
});
