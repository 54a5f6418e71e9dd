import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, palette, TOUCH_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
}

export function IconDisc({ icon, size = TOUCH_SIZE }: Props): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color="onTint" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: palette.tint,
  },
});
