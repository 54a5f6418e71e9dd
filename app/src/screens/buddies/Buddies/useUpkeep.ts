import { useEffect } from 'react';
import type { ChatSummary } from '@repfellow/contract';

import { useFromNow } from '../../../store/clock';
import { preloadThread } from '../../../store/messages';
import { refreshLists } from '../../../store/queries';

const PRELOADED_CHATS = 5;

/** Keeps the top chats on the phone, and reorders the list when a Ready Today ends. */
export function useUpkeep(buddies: ChatSummary[] | undefined): void {
  const readyLapsed = useFromNow((now) =>
    (buddies ?? []).some(
      ({ user }) => Date.parse(user.readyTodayUntil ?? '') < +now
    )
  );

  useEffect(() => {
    if (readyLapsed) void refreshLists('buddies');
  }, [readyLapsed]);
  useEffect(
    () => buddies?.slice(0, PRELOADED_CHATS).forEach(preloadThread),
    [buddies]
  );
}
