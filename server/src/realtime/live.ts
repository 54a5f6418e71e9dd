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

/** An event for these rooms. Without one, their sockets are closed. */
type Delivery = [rooms: string[], event?: ServerEvent, payload?: unknown];

export const RELAY_EVERY_MS = 10;

export function liveOver(io: Server): Live {
  const unrelayed: Delivery[] = [];

  function deliverHere([rooms, event, payload]: Delivery): void {
    if (event) io.local.to(rooms).emit(event, payload);
    else io.local.in(rooms).disconnectSockets(true);
  }

  // The adapter's own broadcast costs a NOTIFY for each event, and holds local
  // sockets back until that is through. So other servers hear in batches.
  function deliver(...delivery: Delivery): void {
    // To Socket.IO, an empty list of rooms means everyone.
    if (delivery[0].length === 0) return;
    deliverHere(delivery);
    if (unrelayed.push(delivery) === 1) setTimeout(relay, RELAY_EVERY_MS);
  }

  // As JSON text, since the adapter's encoding of a large batch turns each
  // absent field into a null, which the contract refuses.
  function relay(): void {
    io.serverSideEmit('deliveries', JSON.stringify(unrelayed.splice(0)));
  }

  io.on('deliveries', (batch: string) =>
    (JSON.parse(batch) as Delivery[]).forEach(deliverHere)
  );

  return {
    send: deliver,
    changed: (userIds, ...lists) => deliver(userIds, 'changed', { lists }),
    disconnect: (room) => deliver([room]),
  };
}
