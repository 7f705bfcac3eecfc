import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { SPACING } from '../theme/layout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown in a tinted square. For anything else at the start of the row, use `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Static content that replaces the chevron. */
  trailing?: ReactNode;
  /** A button or switch. It sits beside the pressable part, so that a screen reader reaches both. */
  control?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

function RowIndicator({ trailing, control, isChecked, onPress }: ListRowProps): ReactNode {
  if (trailing !== undefined) return trailing;
  if (isChecked !== undefined) {
    return (
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChecked ? 'link' : 'textMuted'}
      />
    );
  }
  return onPress && !control ? <Icon name="chevron-forward" size={18} color="textMuted" /> : null;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    tone,
    leading,
    value,
    control,
    isChecked,
    isHighlighted,
    onPress,
    accessibilityLabel,
  } = props;
  const styles = useStyles();

  const content = (
    <>
      {icon ? <IconSquare icon={icon} tone={tone} /> : leading}
      <Column gap={1} isFlexible>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText color="textMuted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      <RowIndicator {...props} />
    </>
  );

  return (
    <Row gap={0} style={isHighlighted && styles.highlighted}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  control: { paddingRight: 14, marginLeft: -6 },
  value: { maxWidth: '55%' },
  highlighted: { backgroundColor: colors.linkTint },
}));
