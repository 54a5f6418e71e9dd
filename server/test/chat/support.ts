import type { SocketDriver } from '../../../dev/src/driver/socket';
import type { World } from '../../../dev/src/driver/world';

/** Two buddies, each with an open socket. */
export async function chatting(world: World) {
  const { ana, ben, chatId } = await world.buddies();
  return {
    ana: { ...ana, ...(await world.connect(ana)) },
    ben: { ...ben, ...(await world.connect(ben)) },
    chatId,
  };
}

/** A round trip, after which all that was sent to this socket before has arrived. */
export function settled({ socket }: SocketDriver) {
  return socket.emitWithAck('typing', {});
}
