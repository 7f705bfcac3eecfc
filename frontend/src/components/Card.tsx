import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import { RADII, SPACING } from '../theme/layout';

export interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button. A screen reader cannot reach buttons nested in it. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const sharedProps = { 'aria-label': accessibilityLabel, style: [styles.card, style], children };

  return onPress ? (
    <Touchable {...sharedProps} onPress={() => onPress()} />
  ) : (
    <View {...sharedProps} accessible={accessibilityLabel !== undefined} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.cardPadding,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
