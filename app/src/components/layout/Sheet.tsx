import { type ReactElement, type ReactNode, useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';

import { useBackButton } from '../../hooks/useBackButton';
import { corners, palette, space } from '../../theme';
import { AppText, RoundButton, Row } from '../ui';
import { AboveKeyboard } from './AboveKeyboard';
import { ScrollBody } from './ScrollBody';
import { useFrontOfStack } from './sheetStack';

const RISE = {
  animationName: { from: { transform: [{ translateY: 64 }] } },
  animationDuration: '180ms',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Full height, for a search whose results come and go. */
  tall?: boolean;
  /** They render in a portal, so a text field's state belongs inside them. */
  children: ReactNode;
}

/** A bottom sheet, open while mounted. Not a native modal, which would cover toasts. */
export function Sheet({
  title,
  onClose,
  footer,
  tall,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const id = useId();
  // A tapped notice can put another screen in front. The sheet waits for its own.
  const showing = useIsFocused();
  const inFront = useFrontOfStack(id, showing);
  useBackButton(onClose, inFront);

  return (
    <Portal>
      <AboveKeyboard
        // The portal lists its sheets without keys.
        key={id}
        aria-hidden={!inFront}
        collapsable={false}
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          { paddingTop: top + space.sm },
          !showing && styles.waiting,
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            !still && RISE,
            { paddingBottom: bottom + space.md },
          ]}
        >
          <Row style={styles.head}>
            <AppText role="heading" variant="heading" grow numberOfLines={2}>
              {title}
            </AppText>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollBody>{children}</ScrollBody>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </AboveKeyboard>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', backgroundColor: palette.scrim },
  waiting: { display: 'none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corners.xl,
    borderTopRightRadius: corners.xl,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.background,
  },
  tall: { flex: 1 },
  head: { padding: space.md, paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
});
