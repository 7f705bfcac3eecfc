import type { ViewStyle } from 'react-native';

import { useBottomInset } from './useBottomInset';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../theme/layout';

/** Returns the padding of scrolling content: the gutter, and room for whatever covers its end. */
export function useContentStyle(hasFloatingButton = false): ViewStyle {
  const bottomInset = useBottomInset();

  return {
    flexGrow: 1,
    paddingTop: 2,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.gutter) + bottomInset,
  };
}
