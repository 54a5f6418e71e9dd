import type { ListName, ServerEvent, ServerPayload } from '@repfellow/contract';
import type { Server } from 'socket.io';

import { relayOver } from './relay';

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

/** An event for these rooms. Without one, their sockets are closed. */
type Delivery = [rooms: string[], event?: ServerEvent, payload?: unknown];

export function liveOver(io: Server): Live {
  const relay = relayOver(io, deliverHere);

  function deliverHere([rooms, event, payload]: Delivery): void {
    if (event) io.local.to(rooms).emit(event, payload);
    else io.local.in(rooms).disconnectSockets(true);
  }

  // The adapter's own broadcast holds local sockets back until its NOTIFY is through.
  function deliver(...delivery: Delivery): void {
    // To Socket.IO, an empty list of rooms means everyone.
    if (delivery[0].length === 0) return;
    deliverHere(delivery);
    relay(delivery);
  }

  return {
    send: deliver,
    changed: (userIds, ...lists) => deliver(userIds, 'changed', { lists }),
    disconnect: (room) => deliver([room]),
  };
}
