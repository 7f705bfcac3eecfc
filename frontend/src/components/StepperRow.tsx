import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

interface StepperRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
}: StepperRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      control={
        <Row gap={4}>
          <IconButton
            icon="remove"
            label={`Decrease ${title}`}
            isDisabled={value <= minimum}
            onPress={() => onChange(Math.max(minimum, value - step))}
          />
          <AppText variant="figure" align="center" aria-live="polite" style={{ minWidth: 34 }}>
            {formatValue(value)}
          </AppText>
          <IconButton
            icon="add"
            label={`Increase ${title}`}
            isDisabled={value >= maximum}
            onPress={() => onChange(Math.min(maximum, value + step))}
          />
        </Row>
      }
    />
  );
}
