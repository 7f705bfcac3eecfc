import type { SessionDetails } from '@crosscourt/domain';

import { DEMO_HOME_AREA, type DemoPlayerId } from './demoClub';
import { createCommandStep, getDayTime, getHoursAgo, type SeedStep } from './steps';

interface DemoSession extends SessionDetails {
  sessionId: string;
  creatorId: DemoPlayerId;
  /** In order of joining. Those beyond the slots form the waitlist. */
  joinerIds: DemoPlayerId[];
  weekCount?: number;
}

const ANY_LEVEL = { minLevel: 1, maxLevel: 7 };

function createVenue(
  place: string,
  latOffset: number,
  lngOffset: number,
): Pick<SessionDetails, 'place' | 'coordinates'> {
  return { place, coordinates: { lat: DEMO_HOME_AREA.lat + latOffset, lng: DEMO_HOME_AREA.lng + lngOffset } };
}

const VENUES = {
  riverside: createVenue('Riverside, court 4', -0.004, 0.005),
  millPark: createVenue('Mill Park courts', 0.012, -0.021),
  glasshouse: createVenue('Glasshouse Club', 0.026, 0.036),
  southBeach: createVenue('South Beach, net 2', -0.036, 0.03),
  oakCommon: createVenue('Oak Common', -0.024, -0.043),
  wharf: createVenue('Wharf Padel', 0.001, 0.055),
};

function getDemoSessions(): DemoSession[] {
  const daysUntilSunday = 7 - new Date().getDay();

  return [
    {
      ...VENUES.millPark,
      sessionId: 'evening-pickleball',
      creatorId: 'tom',
      joinerIds: ['priya', 'kenji'],
      sport: 'pickleball',
      start: new Date(getHoursAgo(-5)).setMinutes(0, 0, 0),
      slots: 4,
      minLevel: 2.5,
      maxLevel: 4.5,
    },
    {
      ...VENUES.glasshouse,
      sessionId: 'full-padel',
      creatorId: 'lena',
      joinerIds: ['omar', 'max', 'jonas', 'ben', 'ines'],
      sport: 'padel',
      start: new Date(getHoursAgo(-6)).setMinutes(30, 0, 0),
      slots: 4,
      minLevel: 1.5,
      maxLevel: 4.5,
    },
    {
      ...VENUES.riverside,
      sessionId: 'sunday-doubles',
      creatorId: 'tom',
      joinerIds: ['maya', 'priya', 'kenji'],
      sport: 'tennis',
      start: getDayTime(daysUntilSunday, 10),
      slots: 4,
      minLevel: 2.5,
      maxLevel: 5,
    },
    {
      ...VENUES.southBeach,
      ...ANY_LEVEL,
      sessionId: 'beach-social',
      creatorId: 'ana',
      joinerIds: ['diego', 'zoe'],
      sport: 'beach_tennis',
      start: getDayTime(1, 15),
      slots: 8,
    },
    {
      ...VENUES.wharf,
      sessionId: 'advanced-padel',
      creatorId: 'sofia',
      joinerIds: [],
      sport: 'padel',
      start: getDayTime(2, 19, 30),
      slots: 4,
      minLevel: 4,
      maxLevel: 5.5,
      weekCount: 3,
    },
    {
      ...VENUES.glasshouse,
      sessionId: 'after-work-padel',
      creatorId: 'kenji',
      joinerIds: ['ravi'],
      sport: 'padel',
      start: getDayTime(3, 18),
      slots: 4,
      minLevel: 1.5,
      maxLevel: 3.5,
    },
    {
      ...VENUES.oakCommon,
      ...ANY_LEVEL,
      sessionId: 'club-night',
      creatorId: 'sofia',
      joinerIds: ['jonas', 'noah', 'max', 'ben', 'zoe'],
      sport: 'tennis',
      start: getDayTime(5, 19),
      slots: 12,
    },
  ];
}

function createSessionSteps({
  sessionId,
  creatorId,
  joinerIds,
  weekCount = 1,
  ...details
}: DemoSession): SeedStep[] {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  return [
    createCommandStep(getHoursAgo(72), creatorId, 'createSession', {
      sessionId,
      details,
      weekCount,
      timeZone,
    }),
    ...joinerIds.map((userId, index) =>
      createCommandStep(getHoursAgo(60) + index, userId, 'joinSession', { sessionId }),
    ),
  ];
}

export function createOpenPlaySteps(): SeedStep[] {
  return [
    ...getDemoSessions().flatMap(createSessionSteps),
    createCommandStep(getHoursAgo(30), 'sofia', 'inviteToSession', {
      sessionId: 'advanced-padel',
      userId: 'diego',
    }),
    createCommandStep(getHoursAgo(29), 'sofia', 'inviteToSession', {
      sessionId: 'advanced-padel',
      userId: 'ana',
    }),
    createCommandStep(getHoursAgo(28), 'diego', 'joinSession', { sessionId: 'advanced-padel' }),
    createCommandStep(getHoursAgo(27), 'sofia', 'cancelSession', {
      sessionId: 'advanced-padel-week2',
      scope: 'this_date',
    }),
    createCommandStep(getHoursAgo(6), 'max', 'requestToJoinSession', { sessionId: 'advanced-padel' }),
    createCommandStep(getHoursAgo(4), 'kenji', 'inviteToSession', {
      sessionId: 'after-work-padel',
      userId: 'maya',
    }),
  ];
}
