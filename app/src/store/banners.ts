import { AppState } from 'react-native';
import { type Notice, SWITCH_OF_NOTICE } from '@repfellow/contract';
import { create } from 'zustand';

import { services } from '../services';
import { isChatOpen } from './chatFocus';

export interface Banner extends Notice {
  open: () => void;
}

/** The first is showing, and the rest wait for it. */
const useBanners = create<{ queue: Banner[] }>(() => ({ queue: [] }));

export function useFrontBanner(): Banner | undefined {
  return useBanners(({ queue }) => queue[0]);
}

export function dismissBanner(id: string): void {
  useBanners.setState(({ queue }) => ({
    queue: queue.filter((banner) => banner.id !== id),
  }));
}

/** A newer banner takes an older one's place, but a reminder gives way only to news of its session. */
function outlasts(older: Notice, newer: Notice): boolean {
  return (
    older.type === 'reminder' && older.data.sessionId !== newer.data.sessionId
  );
}

function isOnScreen({ type, data }: Notice): boolean {
  return SWITCH_OF_NOTICE[type] !== 'reminders' && isChatOpen(data.chatId);
}

/** Shows each notice as a banner, and hands a tapped banner or push to `open`. */
export function followNotices(open: (notice: Notice) => void): () => void {
  const { chat, push } = services();
  // An open app gets a notice twice: over the socket, and as a push.
  const seen = new Set<string>();

  function show(notice: Notice): void {
    if (seen.has(notice.id)) return;
    seen.add(notice.id);
    if (isOnScreen(notice) || AppState.currentState === 'background') return;

    useBanners.setState(({ queue }) => ({
      queue: [
        ...queue.filter((older) => outlasts(older, notice)),
        { ...notice, open: () => take(notice) },
      ],
    }));
  }

  function take(notice: Notice): void {
    dismissBanner(notice.id);
    open(notice);
  }

  const stops = [
    chat.on('notice', show),
    push.onReceive((notice, { tapped }) => (tapped ? take : show)(notice)),
    () => useBanners.setState({ queue: [] }),
  ];
  return () => stops.forEach((stop) => stop());
}
