import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { createThemedStyles } from '../../context/ThemeContext';

/** Stands where the avatar of a player would be. */
export function OpenSlotIcon({ size }: { size: number }): ReactElement {
  const styles = useStyles();

  return (
    <Column
      align="center"
      justify="center"
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon name="add" size={size / 2} color="textMuted" />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
  },
}));
