import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';

/** Extends one line of text to a 44-point target. */
const HIT_SLOP = 13;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'link',
  isDisabled = false,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
    >
      <AppText variant="captionStrong" color={isDisabled ? 'textMuted' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}
