import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';
import {
  AgainButton,
  RenewButton,
} from '../../components/sessions/RepeatButtons';
import { SessionActions } from '../../components/sessions/SessionActions';
import { Loadable, RoundButton } from '../../components/ui';
import { useSafetyMenu } from '../../hooks/useSafetyMenu';
import type { MemberScreenProps } from '../../navigation/routes';
import { showMenu } from '../../store/prompts';
import { useSession } from '../../store/sessions';
import { SessionFactsheet } from './SessionDetail/SessionFactsheet';

export function SessionDetailScreen({
  route,
}: MemberScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const safetyMenu = useSafetyMenu();
  const session = query.data;

  const menu = session && (
    <RoundButton
      icon="ellipsis-horizontal"
      label="More"
      onPress={() =>
        showMenu(session.partner.displayName, safetyMenu(session.partner))
      }
    />
  );

  return (
    // A tapped push can swap the session while one of its sheets is open.
    <Screen
      key={sessionId}
      header={<TopBar title="Session" action={menu} />}
      footer={
        session && (
          <>
            <RenewButton session={session} />
            <SessionActions session={session} />
            <AgainButton session={session} />
          </>
        )
      }
    >
      <Loadable query={query}>
        {(loaded) => <SessionFactsheet session={loaded} />}
      </Loadable>
    </Screen>
  );
}
