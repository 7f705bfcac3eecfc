import {
  getGuests,
  getTeam,
  type MatchFormat,
  type MatchLineup,
  type Side,
  TEAM_SIZES,
} from '@crosscourt/domain';

export type Participant = { userId: string; guestName?: never } | { guestName: string; userId?: never };

/** Returns the players chosen for `side`. The first player of team A is the viewer, who is not a choice. */
export function getChosenParticipants(lineup: MatchLineup, side: Side): Participant[] {
  const userIds = getTeam(lineup, side).slice(side === 'A' ? 1 : 0);
  return [
    ...userIds.map((userId) => ({ userId })),
    ...getGuests(lineup, side).map((guestName) => ({ guestName })),
  ];
}

/** Keeps the last of `participants` that fit on `side`. */
function setChosenParticipants(lineup: MatchLineup, side: Side, participants: Participant[]): MatchLineup {
  const capacity = TEAM_SIZES[lineup.format] - (side === 'A' ? 1 : 0);
  const keptParticipants = participants.slice(Math.max(0, participants.length - capacity));
  const userIds = keptParticipants.flatMap(({ userId }) => userId ?? []);
  const guests = keptParticipants.flatMap(({ guestName }) => guestName ?? []);

  return side === 'A'
    ? { ...lineup, teamA: [...lineup.teamA.slice(0, 1), ...userIds], guestsA: guests }
    : { ...lineup, teamB: userIds, guestsB: guests };
}

export function isSameParticipant(first: Participant, second: Participant): boolean {
  return first.userId === second.userId && first.guestName === second.guestName;
}

export function removeParticipant(lineup: MatchLineup, side: Side, participant: Participant): MatchLineup {
  const remainingParticipants = getChosenParticipants(lineup, side).filter(
    (chosen) => !isSameParticipant(chosen, participant),
  );
  return setChosenParticipants(lineup, side, remainingParticipants);
}

/** Puts `participant` on `side`, taking them off the other side and replacing the earliest choice if it is full. */
export function addParticipant(lineup: MatchLineup, side: Side, participant: Participant): MatchLineup {
  const clearedLineup = removeParticipant(removeParticipant(lineup, 'A', participant), 'B', participant);
  return setChosenParticipants(clearedLineup, side, [
    ...getChosenParticipants(clearedLineup, side),
    participant,
  ]);
}

export function changeFormat(lineup: MatchLineup, format: MatchFormat): MatchLineup {
  const withTeamA = setChosenParticipants({ ...lineup, format }, 'A', getChosenParticipants(lineup, 'A'));
  return setChosenParticipants(withTeamA, 'B', getChosenParticipants(lineup, 'B'));
}
