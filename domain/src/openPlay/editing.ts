import type { Instant } from '../common';
import { DomainError } from '../errors';
import { getSessionCoordinates } from './geography';
import { getWeeklyStarts } from './recurrence';
import { promoteFromWaitlist } from './roster';
import type { SessionDetails } from './schemas';
import { assertSessionUpcoming } from './status';
import type { OpenSession } from './types';

const EDITABLE_FIELDS = ['sport', 'start', 'place', 'lat', 'lng', 'slots', 'minLevel', 'maxLevel'] as const;

type EditableFields = Pick<OpenSession, (typeof EDITABLE_FIELDS)[number]>;

interface NewSession {
  sessionId: string;
  details: SessionDetails;
  weekCount: number;
  timeZone: string;
}

function buildEditableFields({ coordinates, ...details }: SessionDetails, now: Instant): EditableFields {
  if (details.start <= now) {
    throw new DomainError('session_start_in_past', `start ${details.start} is not after now ${now}`);
  }
  return { ...details, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null };
}

/** Returns one session per week, each with its own roster. The first has the id `sessionId`. */
export function buildSessions(
  { sessionId, details, weekCount, timeZone }: NewSession,
  creatorId: string,
  now: Instant,
): OpenSession[] {
  const fields = buildEditableFields(details, now);

  return getWeeklyStarts(details.start, weekCount, timeZone).map((start, weekIndex) => ({
    ...fields,
    id: weekIndex === 0 ? sessionId : `${sessionId}-week${weekIndex + 1}`,
    creatorId,
    start,
    players: [creatorId],
    waitlist: [],
    invitations: [],
    requesterIds: [],
    approvedIds: [],
    seriesId: weekCount > 1 ? sessionId : null,
    isCancelled: false,
  }));
}

export function getSessionDetails(session: OpenSession): SessionDetails {
  const { sport, start, place, slots, minLevel, maxLevel } = session;
  return { sport, start, place, coordinates: getSessionCoordinates(session), slots, minLevel, maxLevel };
}

/** An edit never removes a player. Added slots are filled from the waitlist. */
export function applySessionDetails(
  session: OpenSession,
  details: SessionDetails,
  now: Instant,
): OpenSession {
  assertSessionUpcoming(session, now);
  if (details.slots < session.players.length) {
    throw new DomainError(
      'session_slots_below_roster',
      `slots ${details.slots} is below the ${session.players.length} players of session ${session.id}`,
    );
  }
  return promoteFromWaitlist({ ...session, ...buildEditableFields(details, now) }, now);
}

export function hasSameSessionDetails(first: OpenSession, second: OpenSession): boolean {
  return EDITABLE_FIELDS.every((field) => first[field] === second[field]);
}
