import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@repfellow/contract';

import { corners, palette } from '../../theme';
import { Icon, ServerImage } from '../ui';

interface Props {
  person: Pick<Person, 'avatarUrl'>;
  size?: number;
}

export function Portrait({ person, size = 52 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {/* Shows through until the photo loads, and when it can't. */}
      <Icon name="person" size={size / 2} color="muted" />
      <ServerImage
        path={person.avatarUrl}
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.pill,
    backgroundColor: palette.raised,
  },
  photo: { backgroundColor: 'transparent' },
});
