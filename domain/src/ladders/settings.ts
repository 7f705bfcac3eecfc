import type { Instant } from '../common';
import { DomainError } from '../errors';
import { cancelLadderChallenge } from './challenges';
import { setInvitations } from './entries';
import type { Ladder, LadderSettings } from './types';
import { type LadderUpdate, saveChallenge, updateEachChallenge } from './updates';

export function buildLadder(
  { ladderId, groupId, settings }: { ladderId: string; groupId: string; settings: LadderSettings },
  now: Instant,
): Ladder {
  return {
    ...settings,
    id: ladderId,
    groupId,
    active: true,
    entries: [],
    openChallenges: [],
    recentMeetings: [],
    invitations: [],
    playerIds: [],
    invitedPlayerIds: [],
    createdAt: now,
  };
}

/** Returns true while the sport and format cannot change, because players entered under them. */
export function isLadderFormatLocked({ entries, invitations }: Ladder): boolean {
  return entries.length > 0 || invitations.length > 0;
}

/** Open challenges take the new name, and keep the rules that they were sent under. */
export function applyLadderSettings(ladder: Ladder, settings: LadderSettings): LadderUpdate {
  if (
    isLadderFormatLocked(ladder) &&
    (settings.sport !== ladder.sport || settings.format !== ladder.format)
  ) {
    throw new DomainError('ladder_format_locked', `ladder ${ladder.id} has entries or invitations`);
  }

  return updateEachChallenge(
    { ...ladder, ...settings },
    ladder.openChallenges.filter(({ ladderName }) => ladderName !== settings.name),
    (currentLadder, challenge) => saveChallenge(currentLadder, { ...challenge, ladderName: settings.name }),
  );
}

/** Cancels invitations and unplayed challenges. A result that awaits confirmation still counts. */
export function closeLadder(ladder: Ladder, now: Instant): LadderUpdate {
  return updateEachChallenge(
    setInvitations({ ...ladder, active: false }, []),
    ladder.openChallenges.filter(({ activityId }) => activityId === null),
    (currentLadder, challenge) => cancelLadderChallenge(currentLadder, challenge, now),
  );
}

export function reopenLadder(ladder: Ladder): LadderUpdate {
  return { ladder: { ...ladder, active: true }, effects: [] };
}
