import type { ReactElement } from 'react';
import type { MemberProfile } from '@repfellow/contract';

import { InfoPill, Panel, Row, SectionName } from '../../../components/ui';
import { nameTraining } from '../matchWords';

interface Props {
  member: MemberProfile;
  shared?: MemberProfile['shared'];
}

export function TrainingPanel({ member, shared }: Props): ReactElement {
  const inCommon = shared ? nameTraining(shared) : [];
  return (
    <Panel>
      <SectionName>Goals and styles</SectionName>
      <Row wrap>
        {nameTraining(member).map((label) =>
          inCommon.includes(label) ? (
            <InfoPill key={label} label={label} tone="tint" icon="checkmark" />
          ) : (
            <InfoPill key={label} label={label} />
          )
        )}
      </Row>
    </Panel>
  );
}
