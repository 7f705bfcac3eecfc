import type { Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPORT_COLORS } from '../theme/colors';
import { RADII, SPACING } from '../theme/layout';
import { CourtLines } from './artwork/CourtLines';
import { Card, type CardProps } from './Card';

/** A card in its sport's colour. Its content uses the `onFill`, `onFillMuted` and `accent` colours. */
export function HeroCard({
  sport,
  style,
  children,
  ...cardProps
}: CardProps & { sport: Sport }): ReactElement {
  return (
    <Card {...cardProps} style={[styles.hero, { backgroundColor: SPORT_COLORS[sport] }, style]}>
      <CourtLines sport={sport} size={300} style={styles.courtLines} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: SPACING.gutter, borderRadius: RADII.hero, borderWidth: 0, overflow: 'hidden' },
  courtLines: { top: -50, right: -120 },
});
