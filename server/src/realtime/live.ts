import type { ListName, ServerEvent, ServerPayload } from '@repfellow/contract';
import type { Server } from 'socket.io';

/** Reaches members' open apps, on whichever server they are connected. */
export interface Live {
  send<Event extends ServerEvent>(
    userIds: string[],
    event: Event,
    payload: ServerPayload<Event>
  ): void;
  /** Tells these members' apps which lists to fetch again. */
  changed(userIds: string[], ...lists: ListName[]): void;
  /** Closes the sockets of a member's id, or of one token's hash. */
  disconnect(room: string): void;
}

export function liveOver(io: Server): Live {
  const send: Live['send'] = (userIds, event, payload) => {
    // To Socket.IO, an empty list of rooms means everyone.
    if (userIds.length > 0) io.to(userIds).emit(event as string, payload);
  };

  return {
    send,
    changed: (userIds, ...lists) => send(userIds, 'changed', { lists }),
    disconnect: (room) => io.in(room).disconnectSockets(true),
  };
}
