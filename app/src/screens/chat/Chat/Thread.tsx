import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ChatSummary, Message } from '@repfellow/contract';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import {
  AppText,
  BlankSlate,
  Loadable,
  PillButton,
} from '../../../components/ui';
import { loadEarlier } from '../../../store/messages';
import {
  type QueuedMessage,
  useQueuedMessages,
} from '../../../store/sendQueue';
import { space } from '../../../theme';
import { describeFailure } from '../../../utils/failures';
import { describeLines } from './lines';
import { QueuedLine } from './QueuedLine';
import { StoredLine } from './StoredLine';

/** New messages scroll into view only while the reader is this near the foot. */
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface Props {
  chatId: string;
  chat: ChatSummary | undefined;
  /** Newest first. */
  messages: Message[];
  query: UseQueryResult<Message[]>;
}

export function Thread({ chatId, chat, messages, query }: Props): ReactElement {
  const list = useRef<FlatList<Message | QueuedMessage>>(null);
  // A message can arrive before its acknowledgement does.
  const queued = useQueuedMessages(chatId)
    .filter(({ id }) => !messages.some((message) => message.id === id))
    .reverse();
  const factsOf = chat && describeLines(messages, chat);
  const hasEarlier = !!query.data && (messages.at(-1)?.seq ?? 1) > 1;
  const earlier = useMutation({
    mutationFn: () => loadEarlier(chatId),
    networkMode: 'always',
  });

  const lastTyped = queued[0]?.id;
  useEffect(() => {
    if (lastTyped) list.current?.scrollToOffset({ offset: 0 });
  }, [lastTyped]);

  const top = hasEarlier ? (
    <>
      {earlier.isError && (
        <AppText variant="small" color="muted" center>
          {describeFailure(earlier.error)}
        </AppText>
      )}
      <PillButton
        kind="link"
        label="Earlier messages"
        busy={earlier.isPending}
        onPress={earlier.mutate}
      />
    </>
  ) : (
    chat?.open &&
    messages.length + queued.length === 0 && (
      <BlankSlate
        icon="chatbubbles-outline"
        title={`Say hello to ${chat.user.displayName}`}
        body="Or get straight to it, and plan your first workout."
      />
    )
  );

  // FlatList, since FlashList can't be inverted, which is what pins a chat to its foot.
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={[...queued, ...messages]}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={styles.line}>
          {'seq' in item ? (
            factsOf && (
              <StoredLine
                message={item}
                {...factsOf(item, index - queued.length)}
              />
            )
          ) : (
            <QueuedLine {...item} />
          )}
        </View>
      )}
      ListFooterComponent={<Loadable query={query}>{() => top}</Loadable>}
      onEndReached={() =>
        hasEarlier && (earlier.isIdle || earlier.isSuccess) && earlier.mutate()
      }
      onEndReachedThreshold={1}
      initialNumToRender={16}
      maintainVisibleContentPosition={HOLD_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  line: { paddingVertical: space.xs },
});
