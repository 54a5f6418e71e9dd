import { createStore } from 'zustand/vanilla';

interface ServerLink {
  /** Goes back to null when the server no longer accepts it. */
  token: string | null;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

/** What the HTTP client and the socket share, and the stores watch. */
export const serverLink = createStore<ServerLink>(() => ({
  token: null,
  clockOffsetMs: 0,
}));

export function bearerHeader(): Record<string, string> {
  const { token } = serverLink.getState();
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** A late 401 for an earlier login must not end the present one. */
export function dropToken(rejected: string | null): void {
  if (serverLink.getState().token === rejected)
    serverLink.setState({ token: null });
}

export function noteServerTime(now: string): void {
  serverLink.setState({ clockOffsetMs: Date.parse(now) - Date.now() });
}
