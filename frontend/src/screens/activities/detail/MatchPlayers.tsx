import { formatRating, getRatingDifference, type MatchActivity } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PlayerRow } from '../../../components/players/PlayerRow';
import { RatingDifferenceTag } from '../../../components/ratings/RatingDifferenceTag';
import { Section } from '../../../components/Section';
import { useUserId } from '../../../context/AccountContext';
import { useOpenLink } from '../../../navigation/useOpenLink';

/** Links to the other players, with their rating changes, and to the ladder or tournament. */
export function MatchPlayers({ activity }: { activity: MatchActivity }): ReactElement | null {
  const { sport, participantIds, match, competitionName, ladderId, tournamentId } = activity;
  const viewerId = useUserId();
  const openLink = useOpenLink();

  const otherIds = participantIds.filter((userId) => userId !== viewerId);
  if (otherIds.length === 0) return null;

  function renderPlayer(userId: string): ReactElement {
    const change = match.ratingChanges[userId];
    return (
      <PlayerRow
        key={userId}
        userId={userId}
        sport={sport}
        subtitle={change && `${formatRating(change.before)} → ${formatRating(change.after)}`}
        trailing={change && <RatingDifferenceTag difference={getRatingDifference(change)} />}
        onPress={() => openLink({ type: 'profile', id: userId })}
      />
    );
  }

  return (
    <Section label="In this match">
      <ListCard>
        {otherIds.map(renderPlayer)}
        {ladderId !== null && (
          <ListRow
            icon="podium-outline"
            tone="success"
            title={competitionName ?? ''}
            subtitle="Ladder"
            onPress={() => openLink({ type: 'ladder', id: ladderId })}
          />
        )}
        {tournamentId !== null && (
          <ListRow
            icon="trophy-outline"
            tone="warning"
            title={competitionName ?? ''}
            subtitle="Tournament"
            onPress={() => openLink({ type: 'tournament', id: tournamentId })}
          />
        )}
      </ListCard>
    </Section>
  );
}
