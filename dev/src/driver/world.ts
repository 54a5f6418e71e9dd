import type { Backend } from '@repfellow/contract';

import { memoryPhotoStore } from '../server/recorders';
import { createScratchDatabase } from '../server/scratchDatabase';
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../server/startDevServer';
import {
  addMember,
  linkBuddies,
  type Member,
  type MemberTraits,
} from './fixtures';
import { httpDriver } from './http';
import { type SocketDriver, socketDriver } from './socket';

/** A dev server on a database of its own, which `stop` drops. */
export interface World extends DevServer {
  databaseUrl: string;
  photoFiles: Map<string, Uint8Array>;
  guest: Backend;
  member(traits?: MemberTraits): Promise<Member>;
  buddies(
    ana?: MemberTraits,
    ben?: MemberTraits
  ): Promise<{ ana: Member; ben: Member; chatId: string }>;
  connect(member: { token: string }): Promise<SocketDriver>;
}

export type WorldOptions = Omit<DevServerOptions, 'databaseUrl'>;

export async function startWorld(options: WorldOptions = {}): Promise<World> {
  const database = await createScratchDatabase();
  const photoStore = memoryPhotoStore();
  const server = await startDevServer({
    ...options,
    databaseUrl: database.url,
    services: { photoStore, ...options.services },
  });

  return {
    ...server,
    databaseUrl: database.url,
    photoFiles: photoStore.files,
    guest: httpDriver(server.url),
    member: (traits) => addMember(server, traits),
    async buddies(anaTraits, benTraits) {
      const ana = await addMember(server, { displayName: 'Ana', ...anaTraits });
      const ben = await addMember(server, { displayName: 'Ben', ...benTraits });
      return { ana, ben, chatId: await linkBuddies(server, ana, ben) };
    },
    connect: ({ token }) => socketDriver(server.url, token),
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
