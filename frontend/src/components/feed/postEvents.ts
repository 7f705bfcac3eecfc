import { formatOrdinal, type PostEvent } from '@crosscourt/domain';

import type { Tone } from '../../theme/colors';
import type { IconName } from '../../theme/icons';

export type RankingEvent = Extract<PostEvent, { type: 'ranking_updated' }>;

/** Plain text, or players whose current names are filled in on display. */
export type SentencePart = string | { userIds: string[] };

export const POST_EVENT_HEADINGS: Record<PostEvent['type'], { title: string; icon: IconName; tone: Tone }> = {
  ranking_updated: { title: 'Ranking updated', icon: 'podium-outline', tone: 'success' },
  own_result_voided: { title: 'Result voided', icon: 'close-circle-outline', tone: 'neutral' },
  tournament_opened: { title: 'New tournament', icon: 'trophy-outline', tone: 'warning' },
  tournament_won: { title: 'Tournament won', icon: 'trophy', tone: 'accent' },
};

function describeRankingEvent({ cause, winnerIds, loserIds, scoreText }: RankingEvent): SentencePart[] {
  switch (cause) {
    case 'result':
      return [{ userIds: winnerIds }, ' beat ', { userIds: loserIds }, ` ${scoreText}.`];
    case 'forfeit':
      return [{ userIds: winnerIds }, ' won by forfeit: ', { userIds: loserIds }, ' didn’t answer in time.'];
    case 'reorder':
      return ['An organiser changed the order.'];
    case 'departure':
      return ['Someone left, so everyone below moves up.'];
  }
}

export function describePostEvent(event: PostEvent): SentencePart[] {
  switch (event.type) {
    case 'ranking_updated':
      return describeRankingEvent(event);
    case 'own_result_voided':
      return [
        { userIds: [event.adminId] },
        ', the group’s only organiser, voided a disputed match they played in.',
      ];
    case 'tournament_opened':
      return [`Entries opened for ${event.tournamentName}.`];
    case 'tournament_won':
      return [{ userIds: event.winnerIds }, ` won ${event.tournamentName}.`];
  }
}

/** The one-line version of `describePostEvent`, which leads with a winner's climb. */
export function summarizePostEvent(event: PostEvent): SentencePart[] {
  const isResult = event.type === 'ranking_updated' && event.cause === 'result';
  const climb = isResult && event.changes.find((change) => change.positionAfter < change.positionBefore);

  return climb
    ? [{ userIds: climb.playerIds }, ` climbed to ${formatOrdinal(climb.positionAfter)}.`]
    : describePostEvent(event);
}
