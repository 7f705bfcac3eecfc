import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useTheme } from '../context/ThemeContext';
import { type Tone, TONES } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { RADII, SPACING } from '../theme/layout';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted explanation within a screen. Its children, such as buttons, go below the message. */
export function Notice({
  message,
  title,
  tone = 'link',
  icon = 'information-circle-outline',
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Column
      style={{ padding: SPACING.cardPadding, borderRadius: RADII.card, backgroundColor: colors[background] }}
    >
      <Row accessible role={tone === 'danger' ? 'alert' : undefined} gap={10} align="flex-start">
        <Icon name={icon} color={foreground} />
        <Column gap={2} isFlexible>
          {title ? (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText>{message}</AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}
