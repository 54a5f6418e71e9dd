import type { ReactElement } from 'react';
import type { MemberProfile } from '@repfellow/contract';

import { AppText, InfoPill, Panel, Row } from '../../../components/ui';
import { nameTraining } from '../matchWords';

interface Props {
  member: MemberProfile;
  shared?: MemberProfile['shared'];
}

export function TrainingPanel({ member, shared }: Props): ReactElement {
  const inCommon = shared ? nameTraining(shared) : [];
  return (
    <Panel>
      <AppText role="heading" variant="strong">
        Goals and styles
      </AppText>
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
