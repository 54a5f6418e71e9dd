import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { corners, palette, TOUCH_SIZE } from '../../../theme';
import { Icon, type IconName, Tappable } from '../../ui';

interface Props {
  corner?: { icon: IconName; label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TileFrame({ corner, style, children }: Props): ReactElement {
  return (
    <View style={[styles.tile, style]}>
      {children}
      {corner && (
        <Tappable
          aria-label={corner.label}
          onPress={() => corner.onPress()}
          style={styles.corner}
        >
          <View style={styles.disc}>
            <Icon name={corner.icon} size={16} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: corners.md },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    padding: 6,
    borderRadius: corners.pill,
    backgroundColor: palette.glass,
  },
});
