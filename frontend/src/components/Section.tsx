import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SectionProps extends PropsWithChildren {
  label: string;
  /** Shown at the end of the label's line, usually a `TextButton`. */
  action?: ReactNode;
}

export function Section({ label, action, children }: SectionProps): ReactElement {
  return (
    <Column gap={10} style={{ marginTop: 6 }}>
      <Row>
        <AppText role="heading" variant="label" color="textMuted" isFlexible>
          {label}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
