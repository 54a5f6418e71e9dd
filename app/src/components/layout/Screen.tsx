import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinearGradient } from 'expo-linear-gradient';

import { useBottomClearance } from '../../hooks/useBottomClearance';
import { palette, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { ConnectionStrip } from './ConnectionStrip';
import { ScrollBody } from './ScrollBody';

interface Props {
  /** A `TopBar` or a `TabTitle`. */
  header?: ReactNode;
  /** The main action. It stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls and pads itself. */
  scroll?: boolean;
  /** Lets a photo run under the status bar. */
  bleed?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  bleed,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();

  return (
    <AboveKeyboard
      style={[styles.screen, !bleed && { paddingTop: top + space.sm }]}
    >
      <LinearGradient
        colors={[palette.wash, palette.background]}
        style={styles.wash}
      />
      {header}
      {!bleed && <ConnectionStrip />}
      {scroll ? (
        <ScrollBody paddingBottom={footer ? space.md : clearance}>
          {children}
        </ScrollBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {bleed && <ConnectionStrip />}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: clearance }]}>
          {footer}
        </View>
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  wash: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 280,
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
});
