import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { type IconName } from './Icon';
import { IconDisc } from './IconDisc';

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
      <IconDisc icon={icon} size={72} />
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
  slate: { paddingHorizontal: space.md, paddingVertical: space.xl },
  actions: { marginTop: space.sm },
});
