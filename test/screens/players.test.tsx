import { findElement, hasElement, pressElement, typeText, waitForRemoval } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { createOpponents, playMatch } from '../support/matches';
import { createCorrespondents } from '../support/messages';
import { createId, createPlayer, readCollection } from '../support/server';

function openProfile(viewer, player) {
  return launchApp({ player: viewer, link: { type: 'profile', id: player.id } });
}

/** Returns a surname that no other test uses. */
function createSurname() {
  return `X${createId().slice(0, 8)}`;
}

it('finds players by an unaccented name within the viewer’s level range', async () => {
  const surname = createSurname();
  const [viewer] = await Promise.all([
    createPlayer('Maya Chen', { tennis: 3.5 }),
    createPlayer(`Zoë ${surname}`, { tennis: 4 }),
    createPlayer(`Zoey ${surname}`, { tennis: 4.01 }),
  ]);
  await launchApp({ player: viewer });
  await pressElement('Find players');

  await typeText('Search by name', `zoe ${surname}`);
  await findElement(`Zoey ${surname}`);
  await pressElement('My level');

  await waitForRemoval(`Zoey ${surname}`);
  expect(await findElement(`Zoë ${surname}`)).toBeOnTheScreen();
  expect(hasElement(`Zoey ${surname}`)).toBe(false);
});

it('shows a found player’s rating in the selected sport', async () => {
  const surname = createSurname();
  await createPlayer(`Ana ${surname}`, { padel: 1.11, pickleball: 1.22, beach_tennis: 1.33 });
  await launchApp({ player: await createPlayer() });
  await pressElement('Find players', 'Tennis');
  await typeText('Search by name', surname);
  await findElement('No players found');

  for (const [sportName, rating] of [
    ['Padel', '1.11'],
    ['Pickleball', '1.22'],
    ['Beach tennis', '1.33'],
  ]) {
    await pressElement(sportName);
    expect(await findElement(rating)).toBeOnTheScreen();
  }
});

it('shows the head-to-head record and the matches together', async () => {
  const { maya, diego } = await createOpponents();
  await playMatch(diego, maya, { score: '6-1 6-2' });

  await openProfile(maya, diego);

  expect(await findElement('Diego leads. Won 0, lost 1.')).toBeOnTheScreen();
  expect(await findElement(/^Lost 1–6 2–6/)).toBeOnTheScreen();
});

it('offers editing instead of messaging on the viewer’s own profile', async () => {
  const maya = await createPlayer('Maya Chen');

  await openProfile(maya, maya);

  await findElement('Edit profile');
  expect(hasElement('Message')).toBe(false);
});

it('says that a deleted player is no longer available', async () => {
  await openProfile(await createPlayer(), { id: createId() });

  expect(await findElement('No longer available')).toBeOnTheScreen();
});

it('blocks a player on their profile and unblocks them in Settings', async () => {
  const { maya, diego } = await createCorrespondents();
  await openProfile(maya, diego);

  await pressElement('Player options', 'Block Diego', 'Block');
  await findElement('You’ve blocked Diego');
  await pressElement('Back', 'Profile and settings', 'Blocked players', 'Unblock Diego');

  expect(await findElement('Nobody is blocked')).toBeOnTheScreen();
});

it('reports a player once a reason is chosen', async () => {
  const { maya, diego } = await createCorrespondents();
  await openProfile(maya, diego);

  await pressElement('Player options', 'Report Diego', 'Send report');
  await findElement('Choose a reason.');
  await pressElement('Spam or a scam', 'Send report');

  await findElement('Report sent. Thank you.');
  expect(await readCollection('reports', { reporterId: maya.id })).toMatchObject([
    { reason: 'spam', reportedUserId: diego.id },
  ]);
});
