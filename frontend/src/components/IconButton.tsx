import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { CountBadge, formatBadgeCount } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../context/ThemeContext';
import type { IconName } from '../theme/icons';
import { RADII, TOUCH_TARGET } from '../theme/layout';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  unreadCount?: number;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  unreadCount = 0,
  isPrimary = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={clsx(label, unreadCount > 0 && `(${formatBadgeCount(unreadCount)} unread)`)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isPrimary && styles.primary, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={isPrimary ? 'onFill' : 'text'} />
      {unreadCount > 0 && <CountBadge count={unreadCount} style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
