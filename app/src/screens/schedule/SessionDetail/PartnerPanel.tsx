import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { Session } from '@repfellow/contract';

import { Portrait } from '../../../components/people/Portrait';
import {
  Column,
  ListRow,
  Panel,
  RoundButton,
  Row,
} from '../../../components/ui';

export function PartnerPanel({
  session: { partner, chatId },
}: {
  session: Session;
}): ReactElement {
  const navigation = useNavigation();
  const openProfile = (): void =>
    navigation.navigate('MemberProfile', { userId: partner.id });

  return (
    <Panel rows>
      <Row>
        <Column grow>
          <ListRow
            title={partner.displayName}
            detail={partner.former ? undefined : 'View profile'}
            leading={<Portrait person={partner} size={44} />}
            trailing={null}
            onPress={partner.former ? undefined : openProfile}
          />
        </Column>
        {!partner.former && (
          <RoundButton
            icon="chatbubble-outline"
            label="Message"
            onPress={() =>
              navigation.navigate('Chat', { chatId }, { pop: true })
            }
          />
        )}
      </Row>
    </Panel>
  );
}
