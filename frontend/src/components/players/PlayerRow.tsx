import { formatRating, type Sport, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { getPlayerName, type LoadableUser, useUser } from '../../hooks/users';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow, type ListRowProps } from '../ListRow';
import { PlayerAvatar } from './Avatar';

const MAX_LISTED_SPORT_COUNT = 2;

/** "Tennis 4.02 · Padel 3.50", or the rating in `sport` alone. */
export function formatPlayerRatings(user: LoadableUser, sport?: Sport): string {
  if (!user) return '';

  const sports = sport ? [sport] : user.sports.slice(0, MAX_LISTED_SPORT_COUNT);
  return joinDetails(
    ...sports.map((listedSport) => {
      const sportRating = user.ratings[listedSport];
      return `${SPORT_NAMES[listedSport]} ${sportRating ? formatRating(sportRating.rating) : 'not rated yet'}`;
    }),
  );
}

interface PlayerRowProps extends Omit<ListRowProps, 'title' | 'icon' | 'leading'> {
  userId: string;
  sport?: Sport;
}

/** A player's photo and name over their ratings, unless `subtitle` replaces them. */
export function PlayerRow({ userId, sport, subtitle, ...rowProps }: PlayerRowProps): ReactElement {
  const user = useUser(userId);
  return (
    <ListRow
      leading={<PlayerAvatar userId={userId} />}
      title={getPlayerName(user)}
      subtitle={subtitle ?? formatPlayerRatings(user, sport)}
      {...rowProps}
    />
  );
}
