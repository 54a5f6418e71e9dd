import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ChatSummary } from '@repfellow/contract';

import { Portrait } from '../../../components/people/Portrait';
import { ReadyChip } from '../../../components/people/ReadyChip';
import {
  AppText,
  Chip,
  Column,
  CountDot,
  Icon,
  Row,
  Tappable,
} from '../../../components/ui';
import { useFromNow, useIsAhead } from '../../../store/clock';
import { useQueuedMessages } from '../../../store/sendQueue';
import { space, TOUCH_SIZE } from '../../../theme';
import { showRecent } from './showRecent';

const PORTRAIT_SIZE = 52;
const GAP = 12;

interface Props {
  chat: ChatSummary;
  onMenu: (chat: ChatSummary) => void;
}

function previewOf({ lastMessage, user, open }: ChatSummary): string {
  if (!lastMessage) return open ? 'New buddy. Say hello!' : 'No messages';
  const mine =
    lastMessage.type !== 'system' && lastMessage.senderId !== user.id;
  return mine ? `You: ${lastMessage.text}` : lastMessage.text;
}

export function BuddyLine({ chat, onMenu }: Props): ReactElement {
  const { chatId, user, lastMessage, unreadCount } = chat;
  const navigation = useNavigation();
  const ready = useIsAhead(user.readyTodayUntil) && chat.open;
  const when = useFromNow((now) =>
    lastMessage ? showRecent(lastMessage.sentAt, now) : ''
  );
  const pending = useQueuedMessages(chatId)
    .filter(({ refusal }) => !refusal)
    .at(-1);
  const preview = pending ? `Sending: ${pending.text}` : previewOf(chat);
  const spoken = [
    user.displayName,
    ready && 'Ready Today',
    unreadCount > 0 && `${unreadCount} unread`,
    preview,
    when,
  ];

  return (
    <View>
      <View style={styles.line}>
        <Tappable
          aria-label={spoken.filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('Chat', { chatId })}
          onLongPress={() => onMenu(chat)}
          style={styles.chat}
        >
          <Portrait person={user} size={PORTRAIT_SIZE} />
          <Column grow>
            <Row wrap style={styles.name}>
              <AppText tight variant="strong" numberOfLines={1}>
                {user.displayName}
              </AppText>
              {ready && <ReadyChip until={user.readyTodayUntil} />}
            </Row>
            <AppText
              tight
              variant="small"
              color={unreadCount > 0 ? 'text' : 'muted'}
              numberOfLines={1}
            >
              {preview}
            </AppText>
          </Column>
          <Column gap="xs" style={styles.trailing}>
            <AppText tight variant="caption" color="muted">
              {when}
            </AppText>
            <CountDot count={unreadCount} />
          </Column>
        </Tappable>
        <Tappable
          aria-label={`More about ${user.displayName}`}
          onPress={() => onMenu(chat)}
          style={styles.more}
        >
          <Icon name="ellipsis-horizontal" color="muted" />
        </Tappable>
      </View>
      {ready && (
        <Row style={styles.offer}>
          <Chip
            selected
            role="button"
            icon="barbell"
            label="Train today"
            aria-label={`Train today with ${user.displayName}`}
            onPress={() =>
              navigation.navigate('SessionEditor', { chatId, today: true })
            }
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  chat: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: space.sm,
  },
  name: { rowGap: 2 },
  trailing: { alignItems: 'flex-end' },
  more: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  offer: { marginStart: PORTRAIT_SIZE + GAP },
});
