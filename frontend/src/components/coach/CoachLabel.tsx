import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

/** The first line of a card from the coach. Children go at the end of the line. */
export function CoachLabel({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Row gap={8}>
      <Icon name="sparkles" size={16} color="link" />
      <AppText role="heading" variant="label" color="link" isFlexible>
        {label}
      </AppText>
      {children}
    </Row>
  );
}
