import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '../../context/ThemeContext';
import { SPACING } from '../../theme/layout';
import { Column } from '../Layout';
import { useBottomInset } from './useBottomInset';

/** The bar at the bottom of a screen, without any keyboard handling. */
export function FooterBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <Column gap={10} style={[styles.bar, { paddingBottom: SPACING.gap + bottomInset }]}>
      {children}
    </Column>
  );
}

/** Holds a screen's main actions within reach of the thumb, and above the keyboard. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <FooterBar>{children}</FooterBar>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
