import AsyncStorage from '@react-native-async-storage/async-storage';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { createRequiredContext } from './createRequiredContext';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../theme/colors';

const APPEARANCE_STORAGE_KEY = 'appearance';

export type Appearance = 'light' | 'dark' | 'automatic';

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  appearance: Appearance;
  changeAppearance: (appearance: Appearance) => void;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(APPEARANCE_STORAGE_KEY).then((storedValue) =>
      setAppearance(storedValue === 'light' || storedValue === 'dark' ? storedValue : 'automatic'),
    );
  }, []);

  const theme = useMemo((): Theme | null => {
    if (appearance === null) return null;
    const isDark = (appearance === 'automatic' ? systemScheme : appearance) === 'dark';

    function changeAppearance(newAppearance: Appearance): void {
      setAppearance(newAppearance);
      void AsyncStorage.setItem(APPEARANCE_STORAGE_KEY, newAppearance);
    }
    return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, appearance, changeAppearance };
  }, [appearance, systemScheme]);

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Builds a style sheet once per appearance, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
