import {
  degreesToRadians,
  distanceBetween,
  geohashForLocation,
  geohashQuery,
  wrapLongitude,
} from 'geofire-common';

import { removeDuplicates } from '../common';
import type { DistanceUnit } from '../users';
import type { Coordinates, OpenSession } from './types';

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** Slightly below the true 111.19, so that a bounding box is never too small. */
const KM_PER_DEGREE = 111;

/** A cell at depth `d` spans 360 / 2^d degrees on both axes: 90 degrees at depth 2, about 2.4 km at 14. */
const MIN_CELL_DEPTH = 2;
const MAX_CELL_DEPTH = 14;

/** Keeps a search within Firestore's limits on the disjunctions and filters of one query. */
const MAX_SEARCH_CELL_COUNT = 25;

export interface SearchArea {
  center: Coordinates;
  radiusKm: number;
}

export function getSessionCoordinates({ lat, lng }: Pick<OpenSession, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Returns null if `origin` is null or `session` has no coordinates. */
export function getSessionDistanceKm(session: OpenSession, origin: Coordinates | null): number | null {
  const coordinates = getSessionCoordinates(session);
  return origin && coordinates ? calculateDistanceKm(origin, coordinates) : null;
}

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return distance * KM_PER_UNIT[unit];
}

/** "1.2 km" or "14 mi". */
export function formatSessionDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = distanceKm / KM_PER_UNIT[unit];
  return `${distance < 10 ? distance.toFixed(1) : Math.round(distance).toLocaleString('en')} ${unit}`;
}

/** A cell is identified by the range of geohashes that it holds, such as "gcpu0-gcpu8". */
function getCellId({ lat, lng }: Coordinates, depth: number): string {
  const bitCount = 2 * depth - 1;
  return geohashQuery(geohashForLocation([lat, lng]), bitCount).join('-');
}

/** Returns the cell that contains `coordinates` at each depth. */
export function getContainingCells(coordinates: Coordinates): string[] {
  const depthCount = MAX_CELL_DEPTH - MIN_CELL_DEPTH + 1;
  return Array.from({ length: depthCount }, (_, index) => getCellId(coordinates, MIN_CELL_DEPTH + index));
}

/** Returns the midpoints, along one axis, of the cells that overlap `minDegrees` to `maxDegrees`. */
function getCellMidpoints(minDegrees: number, maxDegrees: number, depth: number): number[] {
  const cellSize = 360 / 2 ** depth;
  const firstIndex = Math.floor(minDegrees / cellSize);
  const cellCount = Math.ceil(maxDegrees / cellSize) - firstIndex;
  return Array.from({ length: cellCount }, (_, index) => (firstIndex + index + 0.5) * cellSize);
}

/** Returns how many degrees `area` extends from its centre on each axis. */
export function getAreaExtent({ center, radiusKm }: SearchArea): Coordinates {
  const lat = radiusKm / KM_PER_DEGREE;
  const polewardLatitude = Math.min(90, Math.abs(center.lat) + lat);
  return { lat, lng: Math.min(180, lat / Math.cos(degreesToRadians(polewardLatitude))) };
}

/** Returns the smallest cells that cover `area` and still fit in one query. */
export function getCoveringCells(area: SearchArea, depth = MAX_CELL_DEPTH): string[] {
  const { center } = area;
  const extent = getAreaExtent(area);
  const south = Math.max(-90, center.lat - extent.lat);
  const north = Math.min(90, center.lat + extent.lat);

  const latitudes = getCellMidpoints(south, north, depth);
  const longitudes = getCellMidpoints(center.lng - extent.lng, center.lng + extent.lng, depth);
  if (latitudes.length * longitudes.length > MAX_SEARCH_CELL_COUNT) return getCoveringCells(area, depth - 1);

  return removeDuplicates(
    latitudes.flatMap((lat) => longitudes.map((lng) => getCellId({ lat, lng: wrapLongitude(lng) }, depth))),
  );
}
