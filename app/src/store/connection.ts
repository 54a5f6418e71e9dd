import { AppState } from 'react-native';
import { LIST_NAMES } from '@repfellow/contract';
import { create } from 'zustand';

import { services } from '../services';
import { noteServerTime } from '../services/api/link';
import { refreshLists } from './queries';

interface ConnectionState {
  /** By the phone's own reckoning. */
  reachable: boolean;
  socketOpen: boolean;
}

export const useConnection = create<ConnectionState>(() => ({
  reachable: true,
  socketOpen: false,
}));

export function useOnline(): boolean {
  return useConnection((state) => state.reachable || state.socketOpen);
}

export function watchNetwork(): () => void {
  return services().network.watch((reachable) =>
    useConnection.setState({ reachable })
  );
}

/** Keeps the socket open and the lists fresh while a member is signed in. */
export function stayConnected(): () => void {
  const { chat } = services();
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    chat.open();
    void refreshLists(...LIST_NAMES);
  });
  const stops = [
    () => foreground.remove(),
    () => chat.close(),
    chat.on('clock', ({ now }) => noteServerTime(now)),
    chat.on('changed', ({ lists }) => void refreshLists(...lists)),
    chat.onConnection((socketOpen) => {
      useConnection.setState({ socketOpen });
      // Events sent while the socket was closed are gone.
      if (socketOpen) void refreshLists(...LIST_NAMES);
    }),
    useConnection.subscribe(({ reachable }, before) => {
      if (reachable === before.reachable) return;
      // A socket that lost its network looks open until a ping is missed.
      if (!reachable) chat.close();
      chat.open();
    }),
  ];
  chat.open();

  return () => stops.forEach((stop) => stop());
}
