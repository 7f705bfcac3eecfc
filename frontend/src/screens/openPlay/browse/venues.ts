import {
  calculateDistanceKm,
  type Coordinates,
  getSessionCoordinates,
  type OpenSession,
  type SearchArea,
} from '@crosscourt/domain';

/** Pins closer than this would cover each other at any useful zoom. */
const SAME_VENUE_DISTANCE_KM = 0.05;

const MIN_MAP_RADIUS_KM = 1;
const MAX_MAP_RADIUS_KM = 200;

/** Leaves room for the pin image above the farthest coordinate. */
const MAP_MARGIN_FACTOR = 1.35;

export interface Venue {
  /** The id of its first session. */
  id: string;
  coordinates: Coordinates;
  sessions: [OpenSession, ...OpenSession[]];
}

/** Groups the sessions that share a pin, in their original order. Those without coordinates are omitted. */
export function groupByVenue(sessions: readonly OpenSession[]): Venue[] {
  const venues: Venue[] = [];

  for (const session of sessions) {
    const coordinates = getSessionCoordinates(session);
    if (!coordinates) continue;

    const venue = venues.find(
      (other) => calculateDistanceKm(other.coordinates, coordinates) < SAME_VENUE_DISTANCE_KM,
    );
    if (venue) venue.sessions.push(session);
    else venues.push({ id: session.id, coordinates, sessions: [session] });
  }
  return venues;
}

/** Returns an area around `center` that shows `venues`. */
export function getVenuesArea(center: Coordinates, venues: readonly Venue[]): SearchArea {
  const distancesKm = venues.map(({ coordinates }) => calculateDistanceKm(center, coordinates));
  const radiusKm = Math.max(MIN_MAP_RADIUS_KM, ...distancesKm) * MAP_MARGIN_FACTOR;
  return { center, radiusKm: Math.min(MAX_MAP_RADIUS_KM, radiusKm) };
}
