import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { CourtLines } from '../../components/artwork/CourtLines';
import { Logo } from '../../components/artwork/Logo';
import { Column } from '../../components/Layout';
import { createThemedStyles } from '../../context/ThemeContext';

export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Column justify="flex-end" style={[styles.hero, { paddingTop: insets.top + 24 }]}>
      {useIsFocused() && <StatusBar style="light" />}
      <CourtLines sport="tennis" size={640} style={styles.courtLines} />
      <Logo size={64} />
      <AppText role="heading" variant="display" color="onFill">
        Crosscourt
      </AppText>
      <AppText variant="lead" color="onFillMuted">
        Log your matches. Climb your club. Find your next game.
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    paddingHorizontal: 24,
    paddingBottom: 28,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  courtLines: { top: -70, left: -10 },
}));
