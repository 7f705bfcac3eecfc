import { buildSessions, DAY_MS, getSessionQueryFields, HOUR_MS } from '@crosscourt/domain';

import { FakeSessionMap } from '../fakes/FakeSessionMap';
import { changeValue, findElement, hasElement, pressElement, typeText } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { buildSessionDetails, createRandomCoordinates, createSession } from '../support/openPlay';
import { createId, createPlayer, createPlayers, createTestContext, readCollection } from '../support/server';

const DEGREES_PER_KM = 1 / 111.195;

function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm * DEGREES_PER_KM, lng };
}

async function openPlayTab(player, coordinates, SessionMap = FakeSessionMap) {
  const location = { getPosition: async () => ({ status: 'available', coordinates }) };
  await launchApp({ player, services: { location, SessionMap } });
  await pressElement('Play tab');
}

describe('with tennis 2 km away, padel 8 km away and tennis 40 km away', () => {
  const center = createRandomCoordinates();
  let viewer;

  beforeAll(async () => {
    const creator = await createPlayer();
    viewer = await createPlayer();
    await createSession(creator, { place: 'Mill Park', coordinates: moveNorth(center, 2) });
    await createSession(creator, { place: 'Far Field', coordinates: moveNorth(center, 40) });
    await createSession(creator, {
      place: 'Glasshouse',
      coordinates: moveNorth(center, 8),
      sport: 'padel',
      start: Date.now() + 10 * DAY_MS,
    });
  });

  it.each([
    ['Sport: All sports', 'Tennis'],
    ['Date: Next 30 days', 'Next 7 days'],
    ['Distance: 25 km', '5 km'],
    ['Level: Any level', 'My level'],
  ])('hides the padel session when "%s" becomes "%s"', async (chipLabel, choice) => {
    await openPlayTab(viewer, center);
    await findElement('Glasshouse · 8.0 km');

    await pressElement(chipLabel, choice);

    await findElement('Mill Park · 2.0 km');
    expect(hasElement(/Glasshouse|Far Field/)).toBe(false);
  });

  it('opens the card of a session from its pin', async () => {
    await openPlayTab(viewer, center);

    await pressElement('Map', 'Glasshouse, 1 session');

    expect(await findElement('Glasshouse · 8.0 km')).toBeOnTheScreen();
    expect(hasElement('Mill Park · 2.0 km')).toBe(false);
  });

  it('measures from the home area, in the viewer’s unit, when location is denied', async () => {
    const player = await createPlayer();
    const settings = { homeLat: center.lat, homeLng: center.lng, distanceUnit: 'mi' };
    await createTestContext().collections.getSettingsRef(player.id).set(settings);
    await launchApp({ player });

    await pressElement('Play tab');

    expect(await findElement('Glasshouse · 5.0 mi')).toBeOnTheScreen();
  });

  it('lists by date, and says why, with neither a position nor home coordinates', async () => {
    const { services } = await launchApp({ player: viewer });
    expect(services.location.getPosition).not.toHaveBeenCalled();

    await pressElement('Play tab');

    expect(await findElement(/listed by date, without distances/)).toBeOnTheScreen();
    expect(await findElement(/, level 3\.0–4\.0$/)).toBeOnTheScreen();
  });
});

it('finds a nearby session beyond the first page of the query', async () => {
  const coordinates = createRandomCoordinates();
  const [creator, viewer] = await createPlayers(2);
  const { firestore, collections, now } = createTestContext();
  const details = buildSessionDetails({
    coordinates: moveNorth(coordinates, 25.02),
    start: now + 20 * DAY_MS,
  });
  const [outOfRangeSession] = buildSessions(
    { sessionId: 'template', details, weekCount: 1, timeZone: 'UTC' },
    creator.id,
    now,
  );
  const batch = firestore.batch();
  for (const id of Array.from({ length: 130 }, createId)) {
    batch.set(collections.openSessions.doc(id), {
      ...outOfRangeSession,
      ...getSessionQueryFields(outOfRangeSession),
      id,
    });
  }
  await batch.commit();
  await createSession(creator, { coordinates, start: details.start + HOUR_MS });

  await openPlayTab(viewer, coordinates);

  expect(await findElement('Mill Park · 0.0 km')).toBeOnTheScreen();
});

describe('creating a session', () => {
  let creator;
  let position;

  beforeEach(async () => {
    creator = await createPlayer();
    position = createRandomCoordinates();
  });

  async function submitForm() {
    await pressElement('Create session');
    await findElement('Manage session');
    return readCollection('openSessions', { creatorId: creator.id });
  }

  it('asks for a place', async () => {
    await openPlayTab(creator, position);
    await pressElement('Create session');
    await findElement('New session');

    await pressElement('Create session');

    expect(await findElement('Say where you’re playing.')).toBeOnTheScreen();
  });

  it('stores a weekly session at the pin, once for each week', async () => {
    const pin = moveNorth(position, 1);
    await openPlayTab(creator, position);
    await pressElement('Create session');

    await typeText('Place', 'Oak Common');
    await changeValue('Map surface', pin);
    await changeValue('Repeat weekly', true);
    await pressElement('Decrease Weeks', 'Increase Players', 'Increase Highest level');

    const expectedSession = { ...pin, place: 'Oak Common', slots: 5, minLevel: 3, maxLevel: 4.5 };
    expect(await submitForm()).toMatchObject([expectedSession, expectedSession, expectedSession]);
  });

  it('rounds the position of the host if the pin is not moved', async () => {
    await openPlayTab(creator, { lat: -60.12345, lng: 20.6789 });
    await pressElement('Create session');

    await typeText('Place', 'Oak Common');

    expect(await submitForm()).toMatchObject([{ lat: -60.12, lng: 20.68 }]);
  });

  it('reuses the pin of an earlier place', async () => {
    const pin = moveNorth(position, 3);
    await createSession(creator, { coordinates: pin });
    await openPlayTab(creator, position);

    await pressElement('Create session', 'Use Mill Park');

    expect(await submitForm()).toMatchObject([pin, pin]);
  });

  it('stores a rounded position in a build without a map', async () => {
    await openPlayTab(creator, { lat: 48.85837, lng: 2.29448 }, null);
    await pressElement('Create session');

    await typeText('Place', 'Oak Common');

    expect(await submitForm()).toMatchObject([{ lat: 48.86, lng: 2.29 }]);
  });

  it('stores no coordinates with neither a map nor a position', async () => {
    await launchApp({ player: creator });
    await pressElement('Play tab', 'Create session');

    await typeText('Place', 'Oak Common');

    expect(await submitForm()).toMatchObject([{ lat: null, lng: null }]);
  });
});
