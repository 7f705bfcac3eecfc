import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Layout';

export function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <Row gap={5}>
      <View style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: color }} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}
