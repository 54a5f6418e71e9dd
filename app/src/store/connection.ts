import { AppState } from 'react-native';
import { LIST_NAMES } from '@repfellow/contract';
import { create } from 'zustand';

import { services } from '../services';
import { noteServerTime } from '../services/api/link';
import { refreshLists } from './queries';

/** How long a refresh waits for the socket, before it goes ahead without. */
const SOCKET_WAIT_MS = 1500;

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
  let waiting: ReturnType<typeof setTimeout> | undefined;

  // Events sent while the socket was closed are gone.
  function refreshAll(): void {
    clearTimeout(waiting);
    void refreshLists(...LIST_NAMES);
  }

  // What is fetched before the socket opens has to be fetched again after.
  function resume(): void {
    if (useConnection.getState().socketOpen) return refreshAll();
    clearTimeout(waiting);
    waiting = setTimeout(refreshAll, SOCKET_WAIT_MS);
    chat.open();
  }

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') resume();
  });
  const stops = [
    () => foreground.remove(),
    () => clearTimeout(waiting),
    () => chat.close(),
    chat.on('clock', ({ now }) => noteServerTime(now)),
    chat.on('changed', ({ lists }) => void refreshLists(...lists)),
    chat.onConnection((socketOpen) => {
      useConnection.setState({ socketOpen });
      if (socketOpen) refreshAll();
    }),
    useConnection.subscribe(({ reachable }, before) => {
      if (reachable === before.reachable) return;
      // A socket that lost its network looks open until a ping is missed.
      if (!reachable) chat.close();
      chat.open();
    }),
  ];
  resume();

  return () => stops.forEach((stop) => stop());
}
