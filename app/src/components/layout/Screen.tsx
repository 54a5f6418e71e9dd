import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinearGradient } from 'expo-linear-gradient';

import { useBottomClearance } from '../../hooks/useBottomClearance';
import { colors, spacing } from '../../theme';
import { ConnectionStrip } from './ConnectionStrip';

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
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !bleed && { paddingTop: top + spacing.sm }]}
    >
      <LinearGradient
        colors={[colors.wash, colors.background]}
        style={styles.wash}
      />
      {header}
      {!bleed && <ConnectionStrip />}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : clearance },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {bleed && <ConnectionStrip />}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: clearance }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  wash: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 280,
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
});
