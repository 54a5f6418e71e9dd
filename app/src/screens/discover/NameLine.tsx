import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Candidate } from '@repfellow/contract';

import { AppText, Row } from '../../components/ui';

interface Props {
  member: Candidate;
  /** Makes it the heading of its screen. */
  large?: boolean;
  /** A pill opposite the name, or under a long one. */
  children: ReactNode;
}

export function NameLine({ member, large, children }: Props): ReactElement {
  return (
    <Row wrap apart>
      <AppText
        role={large ? 'heading' : undefined}
        variant={large ? 'title' : 'heading'}
        style={styles.name}
      >
        {member.displayName}, {member.age}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
});
