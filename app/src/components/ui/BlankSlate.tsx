import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Stands where content would be: an empty list, or one that failed to load. */
export function BlankSlate({
  icon,
  title,
  body,
  children,
}: Props): ReactElement {
  return (
    <Column gap="sm" style={styles.slate}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color="onTint" />
      </View>
      <AppText variant="heading" center>
        {title}
      </AppText>
      {!!body && (
        <AppText color="muted" center>
          {body}
        </AppText>
      )}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  slate: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  disc: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  actions: { marginTop: spacing.sm },
});
