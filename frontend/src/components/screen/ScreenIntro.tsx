import type { ReactElement } from 'react';

import type { Tone } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { AppText } from '../AppText';
import { IconSquare } from '../IconSquare';
import { Column } from '../Layout';

interface ScreenIntroProps {
  title: string;
  message: string;
  overline?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The large title and explanation that open a screen with a single task. */
export function ScreenIntro({ title, message, overline, icon, tone }: ScreenIntroProps): ReactElement {
  return (
    <Column gap={16} style={{ paddingTop: 8, paddingBottom: 4 }}>
      {icon && <IconSquare icon={icon} tone={tone} size={56} />}
      <Column gap={4}>
        {overline ? (
          <AppText variant="label" color="textMuted">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </Column>
    </Column>
  );
}
