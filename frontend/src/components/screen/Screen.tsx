import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UploadBanner } from './UploadBanner';
import { useTheme } from '../../context/ThemeContext';

/** The background and top safe area, for a screen that is shown before the player has a profile. */
export function BareScreen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>{children}</View>
  );
}

/** The root of every screen: a header, then `ScrollContent` or `PagedList`, then an optional `Footer`. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  return (
    <BareScreen>
      <UploadBanner />
      {children}
    </BareScreen>
  );
}
