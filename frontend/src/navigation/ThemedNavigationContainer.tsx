import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

export function ThemedNavigationContainer({
  onReady,
  children,
}: PropsWithChildren<{ onReady?: () => void }>): ReactElement {
  const { colors, isDark } = useTheme();

  const navigationTheme = useMemo((): Theme => {
    const { link, background, surface, text, border, danger } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: link, background, card: surface, text, border, notification: danger },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      {children}
    </NavigationContainer>
  );
}
