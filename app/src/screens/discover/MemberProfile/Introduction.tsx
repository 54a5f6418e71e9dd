import type { ReactElement } from 'react';
import type { MemberProfile } from '@repfellow/contract';

import { ReadyChip } from '../../../components/people/ReadyChip';
import { AppText, Column } from '../../../components/ui';
import { describeSessionsDone, LEVEL_NAMES } from '../../../utils/words';
import { NameLine } from '../NameLine';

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
    describeSessionsDone(sessionsDone),
    active && ACTIVITY_WORDS[active],
  ];

  return (
    <Column gap="sm">
      <Column gap="xs">
        <NameLine member={member} large>
          <ReadyChip until={member.readyTodayUntil} />
        </NameLine>
        <AppText variant="small" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      {!!member.bio && <AppText>{member.bio}</AppText>}
    </Column>
  );
}
