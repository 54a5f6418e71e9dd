import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

export function FieldProblem({
  message,
}: {
  message?: string;
}): ReactElement | null {
  // A phone doesn't read out a view for its role, as a browser does.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs" role="alert" style={styles.line}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="small" color="error">
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%' },
});
