import { createCommandStep, getDayTime, type SeedStep } from './steps';
import { createFixtureSteps, createNewTournamentStep, getTournamentDates } from './tournamentSteps';

/** A knock-out of seven pairs whose quarter-finals are played. Maya and Kenji meet the top seeds next. */
function createRunningCupSteps(): SeedStep[] {
  const tournamentId = 'new-year-cup';
  const teamsBySeed = [
    ['sofia', 'jonas'],
    ['lena', 'omar'],
    ['diego', 'ana'],
    ['tom', 'priya'],
    ['maya', 'kenji'],
    ['max', 'ines'],
    ['noah', 'zoe'],
  ];
  const results = [
    { teamA: ['maya', 'kenji'], teamB: ['tom', 'priya'], score: '6-4 7-5' },
    { teamA: ['diego', 'ana'], teamB: ['max', 'ines'], score: '6-2 3-6 6-4' },
    { teamA: ['lena', 'omar'], teamB: ['noah', 'zoe'], score: '6-1 6-3' },
  ];

  return [
    createNewTournamentStep(getDayTime(-12, 9), {
      tournamentId,
      settings: {
        name: 'Captain’s Cup',
        sport: 'padel',
        format: 'single_elimination',
        matchFormat: 'doubles',
        ...getTournamentDates(-4, 5),
      },
      teams: teamsBySeed,
      state: 'open',
    }),
    ...teamsBySeed.map((team, index) =>
      createCommandStep(getDayTime(-5, 9, index), 'sofia', 'moveTournamentSeed', {
        tournamentId,
        entryId: team.join('_'),
        seed: index + 1,
      }),
    ),
    createCommandStep(getDayTime(-5, 10), 'sofia', 'startTournament', { tournamentId }),
    ...results.flatMap((result, index) =>
      createFixtureSteps(tournamentId, {
        ...result,
        activityId: `cup-quarter-final-${index + 1}`,
        sport: 'padel',
        start: getDayTime(-4, 10 + index),
      }),
    ),
  ];
}

/** A round robin in which three players finish on two wins, so that game difference decides the title. */
function createFinishedMastersSteps(): SeedStep[] {
  const tournamentId = 'club-masters';
  const results = [
    { teamA: ['lena'], teamB: ['max'], score: '4-6 7-5 6-1' },
    { teamA: ['omar'], teamB: ['jonas'], score: '6-3 3-6 6-2' },
    { teamA: ['lena'], teamB: ['omar'], score: '3-6 6-3 6-1' },
    { teamA: ['jonas'], teamB: ['max'], score: '6-4 3-6 7-6' },
    { teamA: ['omar'], teamB: ['max'], score: '6-3 6-7 7-6' },
    { teamA: ['jonas'], teamB: ['lena'], score: '6-2 6-7 6-3' },
  ];

  return [
    createNewTournamentStep(getDayTime(-30, 9), {
      tournamentId,
      settings: {
        name: 'Club Masters',
        sport: 'tennis',
        format: 'round_robin',
        matchFormat: 'singles',
        ...getTournamentDates(-22, -17),
      },
      teams: [['jonas'], ['lena'], ['omar'], ['max']],
      state: 'open',
    }),
    createCommandStep(getDayTime(-23, 9), 'sofia', 'startTournament', { tournamentId }),
    ...results.flatMap((result, index) =>
      createFixtureSteps(tournamentId, {
        ...result,
        activityId: `masters-${index + 1}`,
        start: getDayTime(-22 + index, 11),
      }),
    ),
  ];
}

export function createTournamentSteps(): SeedStep[] {
  return [
    ...createFinishedMastersSteps(),
    ...createRunningCupSteps(),
    createNewTournamentStep(getDayTime(-1, 10), {
      tournamentId: 'riverside-open',
      settings: {
        name: 'Riverside Open',
        sport: 'pickleball',
        format: 'round_robin',
        matchFormat: 'singles',
        ...getTournamentDates(14, 15),
      },
      teams: [['ravi'], ['omar'], ['priya'], ['tom'], ['ben'], ['noah']],
      state: 'open',
    }),
    createNewTournamentStep(getDayTime(-8, 18), {
      tournamentId: 'mixed-doubles',
      settings: {
        name: 'Mixed Doubles Day',
        sport: 'tennis',
        format: 'single_elimination',
        matchFormat: 'doubles',
        ...getTournamentDates(21, 21),
      },
      teams: [
        ['lena', 'tom'],
        ['max', 'ravi'],
      ],
      state: 'open',
    }),
    createCommandStep(getDayTime(-2, 19), 'ben', 'inviteTournamentPartner', {
      tournamentId: 'mixed-doubles',
      partnerId: 'sofia',
    }),
    createNewTournamentStep(getDayTime(-2, 20), {
      tournamentId: 'beach-classic',
      settings: {
        name: 'Beach Classic',
        sport: 'beach_tennis',
        format: 'single_elimination',
        matchFormat: 'doubles',
        ...getTournamentDates(42, 43),
      },
      teams: [],
      state: 'draft',
    }),
  ];
}
