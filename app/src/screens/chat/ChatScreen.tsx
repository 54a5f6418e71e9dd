import type { ReactElement } from 'react';
import { isRefusal } from '@repfellow/contract';

import { Screen, TopBar } from '../../components/layout';
import { AppText, Panel } from '../../components/ui';
import type { MemberScreenProps } from '../../navigation/routes';
import { useChatSummary } from '../../store/buddies';
import { useThread } from '../../store/messages';
import { ChatHead } from './Chat/ChatHead';
import { Composer } from './Chat/Composer';
import { Thread } from './Chat/Thread';
import { useReading } from './Chat/useReading';

export function ChatScreen({ route }: MemberScreenProps<'Chat'>): ReactElement {
  const { chatId } = route.params;
  const thread = useThread(chatId);
  const summary = useChatSummary(chatId);
  // What the phone still holds of a chat that is gone stays out of sight.
  const gone = isRefusal(thread.error, 'not_found');
  const chat = gone ? undefined : summary;
  const latest = chat?.lastMessage ? [chat.lastMessage] : [];
  const messages = chat ? (thread.data ?? latest) : [];
  useReading(chatId, chat?.unreadCount ? thread.data?.[0] : undefined);

  return (
    <Screen
      // A banner can lead from one chat straight to another.
      key={chatId}
      scroll={false}
      header={chat ? <ChatHead chat={chat} /> : <TopBar title="Chat" />}
      footer={
        chat &&
        (chat.open ? (
          <Composer chatId={chatId} />
        ) : (
          <Panel>
            <AppText variant="small" color="muted" center>
              This chat is read-only. You’re no longer buddies.
            </AppText>
          </Panel>
        ))
      }
    >
      <Thread chatId={chatId} chat={chat} messages={messages} query={thread} />
    </Screen>
  );
}
