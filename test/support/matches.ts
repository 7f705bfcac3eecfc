import { HOUR_MS } from '@crosscourt/domain';

import { connectPlayers, createId, createPlayer, readDocument } from './server';
import { buildMatchInput } from '../../dev/seed/matchInput';

/** Returns two 3.5 tennis players who are contacts. */
export async function createOpponents() {
  const [maya, diego] = await Promise.all([createPlayer('Maya Chen'), createPlayer('Diego Ramos')]);
  await connectPlayers(maya, diego);
  return { maya, diego };
}

function getPlayerIds(team) {
  return [team].flat().map((player) => player.id);
}

/** Returns a `saveActivity` input. Each team is a player or a pair; `match` overrides fields of the result. */
export function buildMatch(
  teamA,
  teamB,
  { now = Date.now(), score = '6-4 6-4', match = {}, ...fields } = {},
) {
  const input = buildMatchInput({
    activityId: createId(),
    start: now - 2 * HOUR_MS,
    teamA: getPlayerIds(teamA),
    teamB: getPlayerIds(teamB),
    score,
  });
  return { ...input, editedAt: now, ...fields, match: { ...input.match, ...match } };
}

/** Logs a match as the first player of `teamA`, and returns its id. */
export async function logMatch(teamA, teamB, { now = Date.now(), ...options } = {}) {
  const input = buildMatch(teamA, teamB, { now, ...options });
  await [teamA].flat()[0].runCommand('saveActivity', input, { now });
  return input.activityId;
}

/** Logs a match, confirms it as the first player of `teamB`, and returns its id. */
export async function playMatch(teamA, teamB, { now = Date.now(), ...options } = {}) {
  const activityId = await logMatch(teamA, teamB, { now, ...options });
  await [teamB].flat()[0].runCommand('confirmMatch', { activityId, revision: 1 }, { now });
  return activityId;
}

export function buildPractice(fields = {}) {
  const now = Date.now();
  return {
    activityId: createId(),
    editedAt: now,
    sport: 'tennis',
    type: 'practice',
    start: now - 2 * HOUR_MS,
    durationMin: 60,
    location: '',
    match: null,
    source: null,
    isDistinctMatch: false,
    ...fields,
  };
}

export function readActivity(activityId) {
  return readDocument(`activities/${activityId}`);
}
