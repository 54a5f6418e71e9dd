import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from '@gorhom/portal';

import { useBackButton } from '../../hooks/useBackButton';
import { coverScreen } from '../../store/prompts';
import { colors, radius, spacing } from '../../theme';
import { AppText, RoundButton, Row } from '../ui';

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
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return coverScreen();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          { paddingTop: top + spacing.lg },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: bottom + spacing.md },
          ]}
        >
          <Row style={styles.head}>
            <AppText role="heading" variant="heading" grow>
              {title}
            </AppText>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  head: { padding: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
});
