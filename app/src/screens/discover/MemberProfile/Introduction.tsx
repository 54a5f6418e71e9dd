import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MemberProfile } from '@repfellow/contract';

import { ReadyChip } from '../../../components/people/ReadyChip';
import { AppText, Column, Row } from '../../../components/ui';
import { counted, LEVEL_NAMES } from '../../../utils/words';

const ACTIVITY_WORDS = {
  today: 'Active today',
  this_week: 'Active this week',
  this_month: 'Active this month',
};

export function Introduction({
  member,
}: {
  member: MemberProfile;
}): ReactElement {
  const { otherCity, sessionsDone, active } = member;
  const facts = [
    otherCity,
    LEVEL_NAMES[member.level],
    sessionsDone > 0
      ? `${counted(sessionsDone, 'session')} done`
      : 'No sessions yet',
    active && ACTIVITY_WORDS[active],
  ];

  return (
    <Column gap="sm">
      <Column gap="xs">
        <Row wrap style={styles.name}>
          <AppText role="heading" variant="title">
            {member.displayName}, {member.age}
          </AppText>
          <ReadyChip until={member.readyTodayUntil} />
        </Row>
        <AppText variant="small" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      {!!member.bio && <AppText>{member.bio}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { justifyContent: 'space-between' },
});
