import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Layout';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's line, such as a legend. */
  detail?: ReactNode;
}

export function ChartCard({ title, detail, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <Row justify="space-between" canWrap style={{ rowGap: 2 }}>
        <AppText role="heading" variant="label" color="textMuted">
          {title}
        </AppText>
        {detail}
      </Row>
      {children}
    </Card>
  );
}
