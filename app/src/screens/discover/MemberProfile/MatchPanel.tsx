import type { ReactElement } from 'react';
import {
  MATCH_WEIGHTS,
  type MatchPoints,
  type MemberProfile,
} from '@repfellow/contract';

import {
  AppText,
  Icon,
  type IconName,
  Panel,
  Row,
  SectionName,
} from '../../../components/ui';
import {
  counted,
  GOAL_NAMES,
  inWords,
  STYLE_NAMES,
} from '../../../utils/words';

interface Reason {
  part: keyof MatchPoints;
  icon: IconName;
  words: string;
}

function reasonsFor({ gym, shared, scoreParts }: MemberProfile): Reason[] {
  const same = (noun: string, names: string[]): string =>
    `Same ${noun}${names.length > 1 ? 's' : ''}: ${inWords(names)}`;
  const reasons: Reason[] = [
    { part: 'gym', icon: 'location-outline', words: `Same gym: ${gym?.name}` },
    {
      part: 'goals',
      icon: 'flag-outline',
      words: same(
        'goal',
        shared.goals.map((goal) => GOAL_NAMES[goal])
      ),
    },
    {
      part: 'level',
      icon: 'stats-chart-outline',
      words:
        scoreParts.level === MATCH_WEIGHTS.level.same
          ? 'Same level'
          : 'One level apart',
    },
    {
      part: 'styles',
      icon: 'barbell-outline',
      words: same(
        'style',
        shared.styles.map((style) => STYLE_NAMES[style])
      ),
    },
    {
      part: 'slots',
      icon: 'time-outline',
      words: counted(shared.slots.length, 'shared time'),
    },
  ];
  return reasons.filter(({ part }) => scoreParts[part] > 0);
}

export function MatchPanel({
  member,
}: {
  member: MemberProfile;
}): ReactElement {
  return (
    <Panel>
      <Row wrap apart>
        <SectionName>Why you match</SectionName>
        <AppText variant="strong" color="accent">
          {member.score} of 100
        </AppText>
      </Row>
      {reasonsFor(member).map(({ part, icon, words }) => (
        <Row key={part} accessible>
          <Icon name={icon} size={18} color="accent" />
          <AppText variant="small" grow>
            {words}
          </AppText>
          <AppText variant="small" color="muted">
            +{member.scoreParts[part]}
          </AppText>
        </Row>
      ))}
      {member.score === 0 && (
        <AppText variant="small" color="muted">
          You have no gym, goal, style or time in common.
        </AppText>
      )}
    </Panel>
  );
}
