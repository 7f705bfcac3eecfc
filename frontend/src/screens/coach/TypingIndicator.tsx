import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { useTheme } from '../../context/ThemeContext';

export function TypingIndicator(): ReactElement {
  const { colors } = useTheme();

  return (
    <Row accessible aria-live="polite" gap={10}>
      <ActivityIndicator color={colors.link} style={{ width: 24 }} />
      <AppText variant="caption" color="textMuted">
        Coach is typing…
      </AppText>
    </Row>
  );
}
