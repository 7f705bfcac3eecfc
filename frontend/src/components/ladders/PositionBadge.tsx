import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MEDAL_COLORS } from '../../theme/colors';
import { AppText } from '../AppText';
import { Column } from '../Layout';

/** A ladder position, on a medal for the first three. */
export function PositionBadge({ position }: { position: number }): ReactElement {
  const medalColor = MEDAL_COLORS[position - 1];

  return (
    <Column align="center" justify="center" style={[styles.badge, { backgroundColor: medalColor }]}>
      <AppText variant="figureSmall" color={medalColor ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.1}>
        {position}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 28, height: 28, borderRadius: 14 } });
