import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { SelectProps } from './Chip';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import { useIsCompact } from '../hooks/useIsCompact';
import { RADII, SHADOWS } from '../theme/layout';

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({ options, value, onChange }: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const regularPadding = isCompact ? 9 : 16;
  const paddingHorizontal = options.length > 2 ? 5 : regularPadding;

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { paddingHorizontal }, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: SHADOWS.control },
}));
