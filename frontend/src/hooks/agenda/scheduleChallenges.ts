import { getMatchSourceKey } from '@crosscourt/domain';

import type { UpcomingMatch } from './types';

/**
 * Gives each challenge the time and place of the accepted proposal that schedules it. Such a proposal is
 * not a match of its own, so it also disappears when its challenge closes.
 */
export function scheduleChallenges(challenges: UpcomingMatch[], proposals: UpcomingMatch[]): UpcomingMatch[] {
  const scheduledChallenges = challenges.map((challenge) => {
    const proposal = proposals.find(
      ({ source }) => getMatchSourceKey(source) === getMatchSourceKey(challenge.source),
    );
    return proposal ? { ...challenge, start: proposal.start, place: proposal.place } : challenge;
  });
  return [...scheduledChallenges, ...proposals.filter(({ source }) => source.type === 'proposal')];
}
