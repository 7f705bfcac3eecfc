import type { SearchArea } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { useServices } from '../../context/ServicesContext';
import type { SessionMapProps } from '../../device/map/types';

/** Shows the streets around one venue. */
export const VENUE_MAP_RADIUS_KM = 0.7;

/** Where a map starts when nothing is known about the viewer's position. */
export const WORLD_MAP_AREA: SearchArea = { center: { lat: 25, lng: 0 }, radiusKm: 4000 };

/** Without `height` the card fills the remaining space. In a build without a map it renders nothing. */
export function MapCard({ height, ...mapProps }: SessionMapProps & { height?: number }): ReactElement | null {
  const { SessionMap } = useServices();
  if (!SessionMap) return null;

  return (
    <Card style={[styles.card, height === undefined ? styles.flexible : { height }]}>
      <SessionMap {...mapProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' }, flexible: { flex: 1 } });
