import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import { RADII, TOUCH_TARGET } from '../../../theme/layout';

/** Covers a tennis set, a match tiebreak and a pickleball game. Higher scores are typed into the cell. */
const KEY_VALUES = Array.from({ length: 12 }, (_, value) => String(value));

export function ScoreKeypad({ onPress }: { onPress: (value: string) => void }): ReactElement {
  const styles = useStyles();

  function pressKey(value: string): void {
    void selectionAsync();
    onPress(value);
  }

  return (
    <Row gap={6} canWrap>
      {KEY_VALUES.map((value) => (
        <Touchable
          key={value}
          aria-label={`Enter ${value}`}
          hitSlop={3}
          onPress={() => pressKey(value)}
          style={styles.key}
        >
          <AppText variant="figureSmall">{value}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  key: {
    flexBasis: '14%',
    flexGrow: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
