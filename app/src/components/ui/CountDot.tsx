import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, palette } from '../../theme';
import { AppText } from './AppText';

export function CountDot({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.dot}>
      <AppText variant="badge" color="onAccent" center tight>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: corners.pill,
    backgroundColor: palette.accent,
  },
});
