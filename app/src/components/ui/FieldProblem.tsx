import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

export function FieldProblem({
  message,
}: {
  message?: string;
}): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="small" color="error">
        {message}
      </AppText>
    </Row>
  );
}
