import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Column } from '../../../components/ui';
import { corners, palette, space } from '../../../theme';

interface Props {
  text: string;
  /** Who said it, where it wasn't me. */
  speaker?: string;
  /** Shown below the bubble. */
  children?: ReactNode;
}

export function Speech({ text, speaker, children }: Props): ReactElement {
  return (
    <Column gap="xs" style={speaker ? styles.theirSide : styles.mySide}>
      <View style={[styles.bubble, speaker ? styles.theirs : styles.mine]}>
        <AppText
          selectable
          role="article"
          aria-label={`${speaker ?? 'You'}: ${text}`}
          color={speaker ? 'text' : 'onAccent'}
        >
          {text}
        </AppText>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  mySide: { alignItems: 'flex-end' },
  theirSide: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.lg,
  },
  mine: { borderBottomEndRadius: space.xs, backgroundColor: palette.accent },
  theirs: {
    borderBottomStartRadius: space.xs,
    backgroundColor: palette.raised,
  },
});
