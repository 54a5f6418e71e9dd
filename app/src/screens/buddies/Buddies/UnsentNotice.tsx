import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ListRow, Panel } from '../../../components/ui';
import { useQueuedMessages } from '../../../store/sendQueue';
import { counted } from '../../../utils/words';

/** Leads to refused messages, even where their chat has left the list. */
export function UnsentNotice(): ReactElement | null {
  const navigation = useNavigation();
  const refused = useQueuedMessages().filter(({ refusal }) => refusal);
  const [first] = refused;
  if (!first) return null;

  return (
    <Panel rows>
      <ListRow
        danger
        icon="alert-circle"
        title={`${counted(refused.length, 'message')} not sent`}
        onPress={() => navigation.navigate('Chat', { chatId: first.chatId })}
      />
    </Panel>
  );
}
