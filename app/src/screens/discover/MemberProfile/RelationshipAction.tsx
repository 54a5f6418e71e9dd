import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { MemberProfile } from '@repfellow/contract';

import { AppText, PillButton, Row } from '../../../components/ui';
import { useRequestAnswers } from '../../../hooks/useRequestAnswers';
import { ConnectSheet } from '../ConnectSheet';

interface Props {
  member: MemberProfile;
  inviteCode?: string;
}

export function RelationshipAction({
  member,
  inviteCode,
}: Props): ReactElement {
  const navigation = useNavigation();
  const [connecting, setConnecting] = useState(false);
  const { relationship } = member;
  const { accept, decline, withdraw } = useRequestAnswers({
    id: 'requestId' in relationship ? relationship.requestId : '',
    user: member,
  });

  return (
    <>
      {relationship.kind === 'stranger' && (
        <PillButton label="Connect" onPress={() => setConnecting(true)} />
      )}
      {relationship.kind === 'request_sent' && (
        <PillButton
          kind="plain"
          icon="hourglass-outline"
          label="Requested"
          busy={withdraw.busy}
          onPress={withdraw.run}
        />
      )}
      {relationship.kind === 'request_received' && (
        <>
          <AppText tight variant="small" color="muted" center>
            {member.displayName} sent you a request.
          </AppText>
          <Row wrap>
            <PillButton
              kind="plain"
              label="Decline"
              grow
              busy={decline.busy}
              onPress={decline.run}
            />
            <PillButton
              label="Accept"
              grow
              busy={accept.busy}
              onPress={accept.run}
            />
          </Row>
        </>
      )}
      {relationship.kind === 'buddy' && (
        <PillButton
          icon="chatbubble"
          label="Message"
          onPress={() =>
            navigation.navigate(
              'Chat',
              { chatId: relationship.chatId },
              { pop: true }
            )
          }
        />
      )}
      {connecting && (
        <ConnectSheet
          member={member}
          inviteCode={inviteCode}
          onClose={() => setConnecting(false)}
        />
      )}
    </>
  );
}
