import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@repfellow/contract';

import { services } from '../../../services';
import { focusChat } from '../../../store/chatFocus';
import { useConnection } from '../../../store/connection';

function watchAppState(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** While the member really has the chat before them, holds its banners back and marks it read. */
export function useReading(chatId: string, unreadUpTo?: Message): void {
  const inBackground = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === 'background'
  );
  const looking = useIsFocused() && !inBackground;
  const connected = useConnection((state) => state.socketOpen);
  const messageId = unreadUpTo?.id;

  useEffect(() => (looking ? focusChat(chatId) : undefined), [looking, chatId]);
  useEffect(() => {
    if (looking && connected && messageId)
      services().chat.signal('read', { chatId, messageId });
  }, [looking, connected, chatId, messageId]);
}
