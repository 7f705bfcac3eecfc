import { type Coordinates, formatCount, type OpenSession } from '@crosscourt/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SessionCard } from './SessionCard';
import { getVenuesArea, groupByVenue, type Venue } from './venues';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import type { MapPin } from '../../../device/map/types';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme/layout';
import { formatDay } from '../../../utils/formatDates';
import { MapCard, WORLD_MAP_AREA } from '../MapCard';
import { useDistanceFormatter } from '../useDistanceFormatter';

const CARD_GAP = 8;

function buildPin({ id, coordinates, sessions }: Venue, isSelected: boolean): MapPin {
  const [{ sport, place }] = sessions;
  return {
    id,
    coordinates,
    sport,
    isSelected,
    label: `${place}, ${formatCount(sessions.length, 'session')}`,
  };
}

function SessionCarousel({ sessions }: { sessions: OpenSession[] }): ReactElement {
  const now = useNow();
  const formatDistance = useDistanceFormatter();
  const cardWidth = useWindowDimensions().width - 2 * SPACING.gutter;

  function renderSession({ item: session, index }: { item: OpenSession; index: number }): ReactElement {
    return (
      <Column gap={8} style={{ width: cardWidth }}>
        <Row style={styles.heading}>
          <AppText role="heading" variant="label" color="textMuted" isFlexible>
            {formatDay(session.start, now)}
          </AppText>
          {sessions.length > 1 && (
            <AppText
              variant="footnote"
              color="textMuted"
            >{`${index + 1} of ${sessions.length} here`}</AppText>
          )}
        </Row>
        <SessionCard session={session} distanceText={formatDistance(session)} />
      </Column>
    );
  }

  return (
    <FlatList
      horizontal
      data={sessions}
      renderItem={renderSession}
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    />
  );
}

interface VenueMapProps {
  sessions: OpenSession[];
  origin: Coordinates | null;
  /** Floats over the bottom right of the map, clear of its legal notice. */
  action: ReactNode;
}

/** One pin per venue, above the cards of the selected venue. The soonest is selected at first. */
export function VenueMap({ sessions, origin, action }: VenueMapProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();

  const venues = groupByVenue(sessions);
  const selectedVenue = venues.find(({ id }) => id === selectedId) ?? venues[0];
  const center = origin ?? venues[0]?.coordinates;

  return (
    <>
      <View style={styles.map}>
        <MapCard
          area={center ? getVenuesArea(center, venues) : WORLD_MAP_AREA}
          pins={venues.map((venue) => buildPin(venue, venue === selectedVenue))}
          onPinPress={setSelectedId}
        />
        <View style={styles.action}>{action}</View>
      </View>
      {selectedVenue ? (
        <SessionCarousel key={selectedVenue.id} sessions={selectedVenue.sessions} />
      ) : (
        <View style={styles.cards}>
          <Notice message="These sessions have no pin yet. You’ll find them in the list." />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: SPACING.gutter, marginTop: 2, marginBottom: 8 },
  action: { position: 'absolute', bottom: 28, right: SPACING.gap },
  heading: { paddingTop: 4, paddingHorizontal: SPACING.cardPadding },
  carousel: { flexGrow: 0, flexShrink: 0 },
  cards: { gap: CARD_GAP, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
