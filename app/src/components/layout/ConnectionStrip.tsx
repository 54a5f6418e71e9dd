import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOnline } from '../../store/connection';
import { corners, palette, space } from '../../theme';
import { AppText, Icon, Row } from '../ui';

export function ConnectionStrip(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} color="waiting" />
      <AppText tight variant="caption" color="waiting">
        You’re offline. This may be out of date.
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corners.sm,
    backgroundColor: palette.waitingTint,
  },
});
