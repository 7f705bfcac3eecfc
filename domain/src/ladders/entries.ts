import { LIMITS, removeDuplicates, TEAM_SIZES } from '../common';
import { DomainError } from '../errors';
import { cancelLadderChallenge } from './challenges';
import {
  assertLadderActive,
  findOpenChallenge,
  findPlayerLadderEntry,
  getLadderEntryId,
  getLadderOrder,
} from './selectors';
import { buildRankingPost, listPositionChanges } from './standings';
import type { Ladder, LadderActor, LadderEntry, LadderInvitation } from './types';
import { addEffects, buildNotification, type LadderUpdate } from './updates';

function setEntries(ladder: Ladder, entries: LadderEntry[]): Ladder {
  return { ...ladder, entries, playerIds: entries.flatMap((entry) => entry.playerIds) };
}

export function setInvitations(ladder: Ladder, invitations: LadderInvitation[]): Ladder {
  return {
    ...ladder,
    invitations,
    invitedPlayerIds: removeDuplicates(invitations.map(({ inviteeId }) => inviteeId)),
  };
}

/** Removes every invitation that one of `userIds` sent or received. */
function clearInvitations(ladder: Ladder, userIds: readonly string[]): Ladder {
  const invitations = ladder.invitations.filter(
    ({ inviterId, inviteeId }) => !userIds.includes(inviterId) && !userIds.includes(inviteeId),
  );
  return invitations.length === ladder.invitations.length ? ladder : setInvitations(ladder, invitations);
}

function buildEntry(playerIds: string[]): LadderEntry {
  return {
    id: getLadderEntryId(playerIds),
    playerIds,
    points: 0,
    winCount: 0,
    lossCount: 0,
    movement: null,
    awayUntil: null,
  };
}

export function assertTeamsCanEnter(ladder: Ladder, teams: readonly string[][]): void {
  assertLadderActive(ladder);

  const teamSize = TEAM_SIZES[ladder.format];
  if (teams.some((team) => removeDuplicates(team).length !== teamSize)) {
    throw new DomainError(
      'ladder_team_size',
      `each entry of ladder ${ladder.id} needs ${teamSize} distinct players`,
    );
  }
  const playerIds = [...ladder.playerIds, ...teams.flat()];
  if (removeDuplicates(playerIds).length < playerIds.length) {
    throw new DomainError('already_on_ladder', `a player would have two entries in ladder ${ladder.id}`);
  }
  if (ladder.entries.length + teams.length > LIMITS.ladderEntryCount) {
    throw new DomainError('ladder_full', `ladder ${ladder.id} has no room for ${teams.length} more entries`);
  }
}

/** Adds one entry for each of `teams` at the bottom, in order. A team that is already entered is skipped. */
export function appendLadderEntries(
  ladder: Ladder,
  teams: readonly string[][],
  { userId }: LadderActor,
): LadderUpdate {
  const entryIds = getLadderOrder(ladder);
  const newTeams = teams.filter((team) => !entryIds.includes(getLadderEntryId(team)));
  if (newTeams.length === 0) return { ladder, effects: [] };
  assertTeamsCanEnter(ladder, newTeams);

  const newPlayerIds = newTeams.flat();
  return {
    ladder: setEntries(clearInvitations(ladder, newPlayerIds), [
      ...ladder.entries,
      ...newTeams.map(buildEntry),
    ]),
    effects: [buildNotification('ladder_entry_added', newPlayerIds, userId)],
  };
}

/** Removes an entry, cancels its open challenge and moves the entries below it up one. */
export function deleteLadderEntry(
  ladder: Ladder,
  entryId: string,
  { userId, now }: LadderActor,
): LadderUpdate {
  const entry = ladder.entries.find(({ id }) => id === entryId);
  if (!entry) return { ladder, effects: [] };

  const remainingLadder = setEntries(
    ladder,
    ladder.entries.filter(({ id }) => id !== entryId),
  );
  const challenge = findOpenChallenge(ladder, entryId);
  const kind = entry.playerIds.includes(userId) ? 'ladder_partner_left' : 'ladder_entry_removed';
  const update = addEffects(
    challenge
      ? cancelLadderChallenge(remainingLadder, challenge, now)
      : { ladder: remainingLadder, effects: [] },
    buildNotification(kind, entry.playerIds, userId),
  );

  const hasRankingChanged = ladder.active && listPositionChanges(ladder, remainingLadder).length > 0;
  return hasRankingChanged
    ? addEffects(update, buildRankingPost(ladder, remainingLadder, { cause: 'departure' }))
    : update;
}

/** Removes the actor's entry, if there is one, and their invitations. */
export function removeLadderPlayer(ladder: Ladder, actor: LadderActor): LadderUpdate {
  const entry = findPlayerLadderEntry(ladder, actor.userId);
  return entry
    ? deleteLadderEntry(ladder, entry.id, actor)
    : { ladder: clearInvitations(ladder, [actor.userId]), effects: [] };
}
