import { DEFAULT_LADDER_RULES, getLadderEntryId } from '@crosscourt/domain';

import { logMatch } from './matches';
import { createGroup, createId, createPlayer, createPlayers, readDocument } from './server';

export function buildLadderSettings(overrides = {}) {
  return { ...DEFAULT_LADDER_RULES, name: 'Club ladder', sport: 'tennis', format: 'singles', ...overrides };
}

function getTeamIds(team) {
  return [team].flat().map(({ id }) => id);
}

/** Creates a ladder and returns its id. Each of `entries` is a player or a pair, from the top down. */
export async function createLadder(admin, groupId, entries = [], settings = {}) {
  const ladderId = createId();
  await admin.runCommand('createLadder', { ladderId, groupId, settings: buildLadderSettings(settings) });
  if (entries.length > 0)
    await admin.runCommand('addLadderEntries', { ladderId, teams: entries.map(getTeamIds) });
  return ladderId;
}

/**
 * Creates a group of `playerCount` members and an admin who does not play. Its ladder holds the first
 * `entryCount` members, with "Player1 Test" at the top.
 */
export async function createLadderClub(playerCount, { entryCount = playerCount, ...settings } = {}) {
  const [admin, players] = await Promise.all([createPlayer('Sofia Marino'), createPlayers(playerCount)]);
  const groupId = await createGroup(admin, players);
  const ladderId = await createLadder(admin, groupId, players.slice(0, entryCount), settings);
  return { admin, players, groupId, ladderId, link: { type: 'ladder', id: ladderId } };
}

/** Sends a challenge and returns its id. `opponent` is a player or a pair. */
export async function sendChallenge(ladderId, challenger, opponent, { now = Date.now() } = {}) {
  const challengeId = createId();
  const entryId = getLadderEntryId(getTeamIds(opponent));
  await challenger.runCommand('sendChallenge', { ladderId, challengeId, entryId }, { now });
  return challengeId;
}

export async function createAcceptedChallenge(ladderId, challenger, opponent, { now = Date.now() } = {}) {
  const challengeId = await sendChallenge(ladderId, challenger, opponent, { now });
  await [opponent].flat()[0].runCommand('acceptChallenge', { challengeId }, { now });
  return challengeId;
}

export function readChallenge(challengeId) {
  return readDocument(`challenges/${challengeId}`);
}

/** Returns `[entry id, points]` for each entry, from the top down. A singles entry has its player's id. */
export async function readStandings(ladderId) {
  const { entries } = await readDocument(`ladders/${ladderId}`);
  return entries.map(({ id, points }) => [id, points]);
}

/** Creates a two-entry ladder on which the defender has disputed the challenger's win. */
export async function createDisputedLadderMatch() {
  const club = await createLadderClub(2);
  const [defender, challenger] = club.players;
  const challengeId = await createAcceptedChallenge(club.ladderId, challenger, defender);
  const activityId = await logMatch(challenger, defender, { source: { type: 'challenge', challengeId } });

  await defender.runCommand('disputeMatch', { activityId, revision: 1 });
  return { ...club, defender, challenger, challengeId, activityId };
}
