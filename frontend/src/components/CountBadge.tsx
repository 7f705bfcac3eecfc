import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles } from '../context/ThemeContext';

const MAX_SHOWN_COUNT = 9;

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** Decorative: the control that it sits on states the count in its label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tag" color="onFill" maxFontSizeMultiplier={1.1}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 19,
    height: 19,
    paddingHorizontal: 4,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
}));
