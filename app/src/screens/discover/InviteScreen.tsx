import type { ReactElement } from 'react';
import { inviteLink, spellInviteCode } from '@repfellow/contract';

import { Screen, TopBar } from '../../components/layout';
import { AppText, Column, Loadable, PillButton } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { services } from '../../services';
import { useOwnInvite } from '../../store/invites';
import { EnterCodeButton } from './Invite/EnterCodeButton';
import { OwnCode } from './Invite/OwnCode';

export function InviteScreen(): ReactElement {
  const query = useOwnInvite();
  const code = query.data?.code ?? '';
  const share = useAttempt(() =>
    services().shareSheet.shareText(
      `Train with me on Repfellow: ${inviteLink(code)}\nOr enter my invite code in the app: ${spellInviteCode(code)}`
    )
  );

  return (
    <Screen
      header={<TopBar title="Invite" />}
      footer={
        <>
          <PillButton
            icon="share-outline"
            label="Share my link"
            disabled={!code}
            onPress={share.run}
          />
          <EnterCodeButton />
        </>
      }
    >
      <Column gap="sm">
        <AppText role="heading" variant="title">
          Bring someone you know
        </AppText>
        <AppText color="muted">
          Your link opens your profile from any city, even while others can’t
          find you. They send a request, and you decide.
        </AppText>
      </Column>
      <Loadable query={query}>{() => <OwnCode code={code} />}</Loadable>
    </Screen>
  );
}
