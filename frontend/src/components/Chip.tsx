import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import type { IconName } from '../theme/icons';
import { RADII, SPACING } from '../theme/layout';

/** Extends a chip to a 44-point target. */
const HIT_SLOP = 4;

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Returns one option for each entry of `labels`, in order. */
export function buildOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** For a chip that is an action rather than a choice. */
  isTinted?: boolean;
  /** Such as `chevron-down` for a chip that opens a sheet, or `close` for one that removes itself. */
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isTinted = false,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isTinted ? 'link' : 'textMuted';
  const color = isSelected ? 'onFill' : unselectedColor;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, isTinted && styles.tinted, isSelected && styles.selected]}
    >
      <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

/** One line that scrolls to the screen's edges. Its parent must have the gutter as horizontal padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipSelect<Value>({
  options,
  value,
  onChange,
  canWrap = false,
}: SelectProps<Value> & { canWrap?: boolean }): ReactElement {
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return canWrap ? (
    <Row gap={8} canWrap>
      {chips}
    </Row>
  ) : (
    <ChipRow>{chips}</ChipRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 13,
    borderRadius: RADII.chip,
    backgroundColor: colors.surfaceMuted,
  },
  tinted: { backgroundColor: colors.linkTint },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter, marginVertical: -HIT_SLOP },
  rowContent: { gap: 8, paddingHorizontal: SPACING.gutter, paddingVertical: HIT_SLOP },
}));
