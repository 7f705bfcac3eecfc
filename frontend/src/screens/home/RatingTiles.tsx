import { formatRating, isProvisional, type Sport, SPORT_NAMES, type SportRating } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SportIcon } from '../../components/artwork/SportIcon';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { AnimatedRating } from '../../components/ratings/AnimatedRating';
import {
  describeRatingDifference,
  formatRatingDifference,
} from '../../components/ratings/RatingDifferenceTag';
import { useViewer } from '../../context/ViewerContext';

function RatingTile({ sport, sportRating }: { sport: Sport; sportRating: SportRating }): ReactElement {
  const navigation = useNavigation();
  const { rating, lastChange } = sportRating;
  const label = clsx(
    `${SPORT_NAMES[sport]} rating ${formatRating(rating)}`,
    lastChange !== 0 && describeRatingDifference(lastChange),
    isProvisional(sportRating) && 'provisional',
  );

  return (
    <Card
      accessibilityLabel={label}
      style={styles.tile}
      onPress={() => navigation.navigate('Tabs', { screen: 'Stats', params: { sport } })}
    >
      <SportIcon sport={sport} />
      <Column gap={0} isFlexible>
        <AppText variant="caption" color="textMuted">
          {SPORT_NAMES[sport]}
        </AppText>
        <Row gap={5} align="baseline" canWrap style={styles.figures}>
          <AnimatedRating rating={rating} variant="figure" />
          {lastChange !== 0 && (
            <AppText variant="tag" color={lastChange < 0 ? 'danger' : 'success'}>
              {formatRatingDifference(lastChange)}
            </AppText>
          )}
        </Row>
        {isProvisional(sportRating) && (
          <AppText variant="footnote" color="textMuted">
            Provisional
          </AppText>
        )}
      </Column>
    </Card>
  );
}

export function RatingTiles(): ReactElement {
  const { sports, ratings } = useViewer();

  return (
    <Row canWrap align="stretch">
      {sports.map(
        (sport) => ratings[sport] && <RatingTile key={sport} sport={sport} sportRating={ratings[sport]} />,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '40%',
    flexGrow: 1,
    gap: 10,
    padding: 12,
    paddingRight: 4,
  },
  figures: { rowGap: 0 },
});
