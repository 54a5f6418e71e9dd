import type { ReactElement } from 'react';
import {
  AppText,
  Column,
  ListRow,
  Panel,
} from '@repfellow/app/src/components/ui';
import { useAttempt } from '@repfellow/app/src/hooks/useAttempt';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../demo/logins';
import { tabVault } from '../vault';
import { api } from './devCalls';

export function LoginPanel({
  onSignedIn,
}: {
  onSignedIn: () => void;
}): ReactElement {
  const signIn = useAttempt(async (email: string) => {
    const { token, user } = await api.signIn({
      email,
      password: DEMO_PASSWORD,
    });
    await tabVault.write({ token, userId: user.id });
    onSignedIn();
  });

  return (
    <Panel>
      <AppText variant="strong">Sign in as</AppText>
      <Column>
        {DEMO_LOGINS.map(({ name, about, email }) => (
          <ListRow
            key={name}
            title={name}
            detail={about}
            aria-label={`Sign in as ${name}`}
            onPress={() => signIn.run(email)}
          />
        ))}
      </Column>
      <AppText variant="small" color="muted">
        Open a second tab to be the other person.
      </AppText>
    </Panel>
  );
}
