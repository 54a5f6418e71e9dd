import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, space } from '../../../theme';
import { AppText, Icon, Tappable } from '../../ui';
import { TileFrame } from './TileFrame';

interface Props {
  label: string;
  /** A picked photo is being resized. */
  busy: boolean;
  onPress: () => void;
}

export function AddTile({ label, busy, onPress }: Props): ReactElement {
  return (
    <TileFrame style={styles.outline}>
      <Tappable
        aria-label={label}
        aria-busy={busy}
        disabled={busy}
        onPress={onPress}
        style={styles.content}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={palette.accent} />
        ) : (
          <Icon name="add" size={28} color="muted" />
        )}
        <AppText variant="small" color="muted">
          Add
        </AppText>
      </Tappable>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.muted,
  },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
