import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';
import { Loadable } from '../../components/ui';
import type { MemberScreenProps } from '../../navigation/routes';
import { usePlanHints } from '../../store/sessions';
import { BuddyChoice } from './SessionEditor/BuddyChoice';
import { PlanForm } from './SessionEditor/PlanForm';
import type { PlanPurpose } from './SessionEditor/planValues';

export function SessionEditorScreen({
  navigation,
  route: { params },
}: MemberScreenProps<'SessionEditor'>): ReactElement {
  const { chatId } = params;
  return chatId ? (
    <PlanWithBuddy key={chatId} {...params} chatId={chatId} />
  ) : (
    <BuddyChoice
      onPick={(picked) => navigation.setParams({ chatId: picked })}
    />
  );
}

function PlanWithBuddy(purpose: PlanPurpose): ReactElement {
  const hints = usePlanHints(purpose.chatId, purpose.repeatOf);
  // Once open, the form stays through a failed or refused refresh.
  if (hints.data) return <PlanForm firstHints={hints.data} purpose={purpose} />;
  return (
    <Screen header={<TopBar title="Plan a workout" />}>
      <Loadable query={hints}>{() => null}</Loadable>
    </Screen>
  );
}
