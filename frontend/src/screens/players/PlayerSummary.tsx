import { formatCount, type Sport, SPORT_NAMES, type SportRating, type User } from '@crosscourt/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { RatingFigure } from './RatingFigure';
import { AppText } from '../../components/AppText';
import { SportIcon } from '../../components/artwork/SportIcon';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Avatar } from '../../components/players/Avatar';
import { getLevelName } from '../../components/ratings/levelDescriptions';
import { Section } from '../../components/Section';
import { useIsCompact } from '../../hooks/useIsCompact';
import { joinDetails } from '../../utils/joinDetails';

const MAX_LARGE_NAME_LENGTH = 24;

export function PlayerHero({ user: { name, photoUrl, sports, createdAt } }: { user: User }): ReactElement {
  const isCompact = useIsCompact();
  const [mainSport = 'tennis'] = sports;

  return (
    <HeroCard sport={mainSport}>
      <Row gap={isCompact ? 12 : 16}>
        <Avatar name={name} photoUrl={photoUrl} size={isCompact ? 56 : 80} />
        <Column gap={3} isFlexible>
          <AppText variant="label" color="onFillMuted">{`Joined ${format(createdAt, 'MMM yyyy')}`}</AppText>
          <AppText
            role="heading"
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'button' : 'heroTitle'}
            color="onFill"
          >
            {name}
          </AppText>
          <AppText variant="caption" color="onFillMuted">
            {joinDetails(...sports.map((sport) => SPORT_NAMES[sport]))}
          </AppText>
        </Column>
      </Row>
    </HeroCard>
  );
}

function RatingRow({ sport, sportRating }: { sport: Sport; sportRating: SportRating }): ReactElement {
  const { rating, matchesCounted } = sportRating;
  const basis = matchesCounted === 0 ? 'self-rated' : formatCount(matchesCounted, 'match', 'matches');

  return (
    <ListRow
      leading={<SportIcon sport={sport} />}
      title={SPORT_NAMES[sport]}
      subtitle={joinDetails(getLevelName(rating), basis)}
      trailing={<RatingFigure sportRating={sportRating} />}
    />
  );
}

export function PlayerRatingsSection({ user: { sports, ratings } }: { user: User }): ReactElement {
  return (
    <Section label="Ratings">
      <ListCard>
        {sports.map(
          (sport) => ratings[sport] && <RatingRow key={sport} sport={sport} sportRating={ratings[sport]} />,
        )}
      </ListCard>
    </Section>
  );
}
