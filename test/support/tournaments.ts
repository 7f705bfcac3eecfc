import { logMatch, playMatch } from './matches';
import { createGroup, createId, createPlayer, readDocument } from './server';

const PLAYER_NAMES = ['Maya Chen', 'Diego Ramos', 'Priya Nair', 'Tom Becker', 'Lena Fischer', 'Omar Haddad'];

export const TOURNAMENT_SETTINGS = {
  name: 'Club Cup',
  sport: 'tennis',
  startDate: '2030-06-01',
  endDate: '2030-06-02',
  format: 'single_elimination',
  matchFormat: 'singles',
};

/** Returns a group with an organiser and up to six members, whose tennis levels fall from 5.0 in steps of 0.5. */
export async function createTournamentClub(playerCount) {
  const [organiser, ...players] = await Promise.all([
    createPlayer('Sofia Marino'),
    ...PLAYER_NAMES.slice(0, playerCount).map((name, index) => createPlayer(name, { tennis: 5 - index / 2 })),
  ]);
  const [maya, diego, priya, tom] = players;
  return { organiser, players, maya, diego, priya, tom, groupId: await createGroup(organiser, players) };
}

/** Creates an open singles knock-out named "Club Cup", and returns its id. Each entry is a player or a pair. */
export async function createTournament(
  organiser,
  groupId,
  { entries = [], state = 'open', ...settings } = {},
) {
  const tournamentId = createId();
  await organiser.runCommand('createTournament', {
    tournamentId,
    groupId,
    settings: { ...TOURNAMENT_SETTINGS, ...settings },
    teams: entries.map((entry) => [entry].flat().map((player) => player.id)),
    state: state === 'draft' ? 'draft' : 'open',
  });
  if (state === 'running') await organiser.runCommand('startTournament', { tournamentId });
  return tournamentId;
}

/** Returns a new club whose `players`, in seed order, are all in a tournament that has started. */
export async function createRunningTournament(playerCount, settings = {}) {
  const club = await createTournamentClub(playerCount);
  const options = { entries: club.players, state: 'running', ...settings };
  return { ...club, tournamentId: await createTournament(club.organiser, club.groupId, options) };
}

/** Logs a result as `winner`, and returns the id of the match. `fixtureId` is such as "r1-m2": round 1, match 2. */
export function logFixture(tournamentId, fixtureId, winner, loser, options = {}) {
  return logMatch(winner, loser, { source: { type: 'fixture', tournamentId, fixtureId }, ...options });
}

/** Like `logFixture`, and `loser` confirms. */
export function playFixture(tournamentId, fixtureId, winner, loser, options = {}) {
  return playMatch(winner, loser, { source: { type: 'fixture', tournamentId, fixtureId }, ...options });
}

export function readTournament(tournamentId) {
  return readDocument(`tournaments/${tournamentId}`);
}

export async function readFixture(tournamentId, fixtureId) {
  return (await readTournament(tournamentId)).fixtures.find(({ id }) => id === fixtureId);
}
