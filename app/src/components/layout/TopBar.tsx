import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { space, TOUCH_SIZE } from '../../theme';
import { AppText, Column, RoundButton, Row } from '../ui';

interface TopBarProps {
  title?: string;
  /** In place of the title. */
  children?: ReactNode;
  action?: ReactNode;
  onBack?: () => void;
}

/** The head of a pushed screen. */
export function TopBar({
  title,
  children,
  action,
  onBack,
}: TopBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <RoundButton
        icon="chevron-back"
        label="Back"
        onPress={onBack ?? navigation.goBack}
      />
      <Column grow>
        {title ? (
          <AppText
            role="heading"
            variant="strong"
            tight
            center
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : (
          children
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

interface TabTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The head of one of the five tabs. */
export function TabTitle({
  title,
  subtitle,
  action,
}: TabTitleProps): ReactElement {
  return (
    <Row style={styles.bar}>
      <Column grow>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText tight variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_SIZE + space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  action: { minWidth: TOUCH_SIZE },
});
