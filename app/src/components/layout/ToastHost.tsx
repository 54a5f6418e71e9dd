import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { hideToast, type ToastContent } from '../../services/toasts';
import { colors, radius, spacing } from '../../theme';
import { AppText, Column, Icon, PillButton, RoundButton, Row } from '../ui';

const LOOKS = {
  problem: { name: 'alert-circle', color: 'error' },
  done: { name: 'checkmark-circle', color: 'good' },
  notice: { name: 'notifications', color: 'accent' },
} as const;

function ToastCard({ tone, title, text, action }: ToastContent): ReactElement {
  return (
    <Row role="alert" style={styles.card}>
      <Icon {...LOOKS[tone]} />
      <Column grow>
        {!!title && (
          <AppText variant="strong" numberOfLines={1}>
            {title}
          </AppText>
        )}
        <AppText variant="small" numberOfLines={title ? 2 : undefined}>
          {text}
        </AppText>
      </Column>
      {action && (
        <PillButton
          kind="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
      <RoundButton icon="close" label="Dismiss" onPress={hideToast} />
    </Row>
  );
}

const RENDERERS = {
  default: ({ props }: { props: ToastContent }) => <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // As a modal, a toast would block taps on the rest of the screen.
  return (
    <ToastManager
      useModal={false}
      showProgressBar={false}
      topOffset={top + spacing.sm}
      config={RENDERERS}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
