import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { useTheme } from '../context/ThemeContext';
import { type Tone, TONES } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { RADII } from '../theme/layout';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status that cannot be pressed. */
export function Tag({ label, tone = 'link', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="tag" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADII.tag },
  label: { flexShrink: 1 },
});
