import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  if (!message) return null;

  return (
    <Row accessible role="alert" gap={6} align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="captionStrong" color="danger" isFlexible>
        {message}
      </AppText>
    </Row>
  );
}
