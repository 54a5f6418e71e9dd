import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { create } from 'zustand';

import { hideToast, type ToastContent } from '../../services/toasts';
import { useFrontBanner } from '../../store/banners';
import { TOUCH_SIZE } from '../../theme';
import { corners, palette, space } from '../../theme';
import { NoticeBanner } from '../notices/NoticeBanner';
import { AppText, Column, Icon, PillButton, RoundButton, Row } from '../ui';

const LOOKS = {
  problem: { name: 'alert-circle', color: 'error' },
  done: { name: 'checkmark-circle', color: 'good' },
} as const;

const useToastShowing = create(() => false);

function ToastCard({ tone, title, text, action }: ToastContent): ReactElement {
  useLayoutEffect(() => {
    useToastShowing.setState(true);
    return () => useToastShowing.setState(false);
  }, []);

  return (
    <Row role="alert" style={[styles.card, styles.toast]}>
      <Icon {...LOOKS[tone]} />
      <Row wrap grow style={styles.words}>
        <Column roomy>
          {!!title && (
            <AppText tight variant="strong">
              {title}
            </AppText>
          )}
          <AppText tight variant="small">
            {text}
          </AppText>
        </Column>
        {action && (
          <PillButton
            kind="link"
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Row>
      <RoundButton icon="close" label="Dismiss" onPress={hideToast} />
    </Row>
  );
}

const RENDERERS = {
  default: ({ props }: { props: ToastContent }) => <ToastCard {...props} />,
};

/** The top of the screen holds a toast or a notice's banner. The banner waits for the toast. */
export function ToastHost(): ReactElement {
  const top = useSafeAreaInsets().top + space.sm;
  const banner = useFrontBanner();
  const toastShowing = useToastShowing();

  return (
    <>
      {banner && !toastShowing && (
        <View style={[styles.card, styles.banner, { top }]}>
          <NoticeBanner {...banner} />
        </View>
      )}
      {/* As a modal, a toast would block taps on the rest of the screen. */}
      <ToastManager
        useModal={false}
        showProgressBar={false}
        topOffset={top}
        config={RENDERERS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.sm,
    padding: space.sm,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
  toast: { alignSelf: 'stretch', paddingLeft: space.md },
  words: { rowGap: 0 },
  action: { minWidth: TOUCH_SIZE, paddingHorizontal: 0 },
  banner: { position: 'absolute', left: 0, right: 0 },
});
