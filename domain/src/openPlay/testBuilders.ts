import { DAY_MS } from '../common';
import type { OpenSession } from './types';

export const NOW = Date.UTC(2027, 0, 9, 12);

/** Returns a four-slot tennis session for levels 3.0 to 4.0, a day after `NOW`, that holds only its creator. */
export function buildSession(overrides: Partial<OpenSession> = {}): OpenSession {
  return {
    id: 'session',
    creatorId: 'host',
    sport: 'tennis',
    start: NOW + DAY_MS,
    place: 'Mill Park',
    lat: 51.47,
    lng: -0.22,
    slots: 4,
    minLevel: 3,
    maxLevel: 4,
    players: ['host'],
    waitlist: [],
    invitations: [],
    requesterIds: [],
    approvedIds: [],
    seriesId: null,
    isCancelled: false,
    ...overrides,
  };
}

export function buildFullSession(overrides: Partial<OpenSession> = {}): OpenSession {
  return buildSession({ players: ['host', 'a', 'b', 'c'], ...overrides });
}
