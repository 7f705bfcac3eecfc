import fc from 'fast-check';

import { formatSessionDistance, getCoveringCells } from './geography';
import { filterSessions, getSessionQueryFields } from './search';
import { buildSession, NOW } from './testBuilders';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const NO_CRITERIA = { sport: null, area: null, level: 'any', viewerRatings: {}, blockedIds: [] };

/** The spherical law of cosines, independent of the haversine formula under test. */
function calculateReferenceDistanceKm(from, to) {
  const [fromLat, toLat, lngDifference] = [from.lat, to.lat, to.lng - from.lng].map(
    (degrees) => degrees * RADIANS_PER_DEGREE,
  );
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lngDifference);
  return EARTH_RADIUS_KM * Math.acos(Math.min(1, cosine));
}

/** Returns 1,000 seeded sessions, spread evenly over three times the radius of `area` on each side. */
function buildScatteredSessions({ center, radiusKm }) {
  const offset = fc.integer({ min: -1e6, max: 1e6 }).map((value) => (value / 1e6) * 3 * (radiusKm / 111));
  const offsets = fc.sample(fc.tuple(offset, offset), { seed: 180, numRuns: 1000, unbiased: true });

  return offsets.map(([latOffset, lngOffset], index) => {
    const lng = center.lng + lngOffset / Math.cos(center.lat * RADIANS_PER_DEGREE);
    return buildSession({
      id: String(index),
      lat: Math.min(90, center.lat + latOffset),
      lng: lng - 360 * Math.round(lng / 360),
    });
  });
}

/** Applies the `array-contains-any` filter of the Firestore query. */
function selectByCells(sessions, area) {
  const cells = getCoveringCells(area);
  return sessions.filter((session) =>
    getSessionQueryFields(session).geohashCells.some((cell) => cells.includes(cell)),
  );
}

describe('search by distance', () => {
  it.each([
    ['in London', 51.47, -0.22, 25],
    ['where the equator meets the prime meridian', 0, 0, 5],
    ['west of the 180th meridian', -16.8, 179.98, 10],
    ['east of the 180th meridian', 65, -179.9, 161],
    ['on the 180th meridian', 0, 180, 50],
    ['across the north pole', 89.5, 20, 100],
  ])('equals a brute-force search %s', (_description, lat, lng, radiusKm) => {
    const area = { center: { lat, lng }, radiusKm };
    const sessions = buildScatteredSessions(area);
    const expectedSessions = sessions.filter(
      (session) => calculateReferenceDistanceKm(area.center, session) <= radiusKm,
    );

    const candidates = selectByCells(sessions, area);

    expect(expectedSessions.length).toBeGreaterThan(30);
    expect(filterSessions(candidates, { ...NO_CRITERIA, area }, NOW)).toEqual(expectedSessions);
  });

  it('selects only the 30 nearby sessions when 9,970 others are at least 100 km away', () => {
    const nearbyLatitudes = Array.from({ length: 30 }, (_, index) => 51.47 + index * 0.007);
    const distantLatitudes = Array.from({ length: 9970 }, (_, index) => 50.57 - index * 0.001);
    const sessions = [...nearbyLatitudes, ...distantLatitudes].map((lat) => buildSession({ lat }));

    expect(selectByCells(sessions, { center: { lat: 51.47, lng: -0.22 }, radiusKm: 25 })).toHaveLength(30);
  });

  it('covers any area with at most 25 cells', () => {
    const center = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const areas = fc.record({ center, radiusKm: fc.integer({ min: 1, max: 200 }) });

    fc.assert(
      fc.property(areas, (area) => getCoveringCells(area).length <= 25),
      { seed: 25 },
    );
  });
});

describe('filterSessions', () => {
  it.each([
    ['the same sport', { sport: 'tennis' }, 1],
    ['another sport', { sport: 'padel' }, 0],
    ['a level range that touches its own', { level: { minLevel: 4, maxLevel: 5 } }, 1],
    ['a level range above its own', { level: { minLevel: 4.5, maxLevel: 5 } }, 0],
    ['a viewer within its range', { level: 'own', viewerRatings: { tennis: { rating: 4 } } }, 1],
    ['a viewer above its range', { level: 'own', viewerRatings: { tennis: { rating: 4.01 } } }, 0],
    ['a viewer who has blocked its creator', { blockedIds: ['host'] }, 0],
  ])('filters a 3.0 to 4.0 tennis session for %s', (_description, criteria, expectedCount) => {
    expect(filterSessions([buildSession()], { ...NO_CRITERIA, ...criteria }, NOW)).toHaveLength(
      expectedCount,
    );
  });

  it.each([{ start: NOW }, { isCancelled: true }])('omits a session with %j', (overrides) => {
    expect(filterSessions([buildSession(overrides)], NO_CRITERIA, NOW)).toEqual([]);
  });
});

it.each([
  [1.24, 'km', '1.2 km'],
  [24.6, 'km', '25 km'],
  [8.05, 'mi', '5.0 mi'],
])('formats %d km in %s as %s', (distanceKm, unit, expectedText) => {
  expect(formatSessionDistance(distanceKm, unit)).toBe(expectedText);
});
