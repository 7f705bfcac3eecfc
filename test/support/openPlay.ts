import { DAY_MS } from '@crosscourt/domain';

import { createId, createPlayers, readDocument } from './server';

const DEFAULT_START = Date.now() + DAY_MS;

export function buildSessionDetails(overrides = {}) {
  return {
    sport: 'tennis',
    start: DEFAULT_START,
    place: 'Mill Park',
    coordinates: null,
    slots: 4,
    minLevel: 3,
    maxLevel: 4,
    ...overrides,
  };
}

/** Creates a session, has `joiners` join it in order, and returns its id. */
export async function createSession(
  creator,
  { joiners = [], weekCount = 1, now = Date.now(), ...overrides } = {},
) {
  const sessionId = createId();
  const details = buildSessionDetails(overrides);
  await creator.runCommand('createSession', { sessionId, details, weekCount, timeZone: 'UTC' }, { now });
  for (const joiner of joiners) await joiner.runCommand('joinSession', { sessionId }, { now });
  return sessionId;
}

/** Creates a four-slot session with four players and `waitlistLength` more waiting. */
export async function createFullSession(waitlistLength = 0) {
  const [creator, ...joiners] = await createPlayers(4 + waitlistLength);
  const sessionId = await createSession(creator, { joiners });
  return { sessionId, creator, players: joiners.slice(0, 3), waitlist: joiners.slice(3) };
}

export function readSession(sessionId) {
  return readDocument(`openSessions/${sessionId}`);
}

/** Tests share one database, so each searches around its own point in the southern hemisphere. */
export function createRandomCoordinates() {
  return { lat: -10 - Math.random() * 40, lng: Math.random() * 340 - 170 };
}
