import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Column } from './Layout';
import { useTheme } from '../context/ThemeContext';
import { type Tone, TONES } from '../theme/colors';
import type { IconName } from '../theme/icons';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconSquare({ icon, tone = 'link', size = 40 }: IconSquareProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </Column>
  );
}
