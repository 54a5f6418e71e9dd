import { type ReactElement, useEffect } from 'react';

import { Screen } from '../components/layout';
import { Loadable, PillButton } from '../components/ui';
import { useSignOut } from '../hooks/useSignOut';
import { OnboardingFlow } from '../screens/onboarding/OnboardingFlow';
import { stayConnected } from '../store/connection';
import { useLogin } from '../store/login';
import { MeContext, useMeQuery } from '../store/me';
import { followMessages } from '../store/messages';
import { useOnboardingOpen } from '../store/onboarding';
import { keepPushesRegistered } from '../store/pushes';
import { runSendQueue } from '../store/sendQueue';
import { followSessions } from '../store/sessions';
import { GuestStack } from './GuestStack';
import { MemberStack } from './MemberStack';

/** Chooses between Welcome, onboarding and the tabs. */
export function Doorway(): ReactElement | null {
  const { restored, userId } = useLogin();
  if (!restored) return null;
  return userId ? <SignedIn key={userId} /> : <GuestStack />;
}

function SignedIn(): ReactElement {
  useEffect(() => followMessages(), []);
  useEffect(() => followSessions(), []);
  useEffect(() => runSendQueue(), []);
  useEffect(() => keepPushesRegistered(), []);
  useEffect(() => stayConnected(), []);

  const query = useMeQuery();
  const me = query.data;
  const onboarding = useOnboardingOpen(me);
  const signOut = useSignOut();
  if (!me)
    return (
      <Screen
        footer={
          query.isError && (
            <PillButton
              kind="link"
              label="Sign out"
              busy={signOut.busy}
              onPress={signOut.run}
            />
          )
        }
      >
        <Loadable query={query}>{() => null}</Loadable>
      </Screen>
    );

  return (
    <MeContext value={me}>
      {onboarding ? <OnboardingFlow /> : <MemberStack />}
    </MeContext>
  );
}
