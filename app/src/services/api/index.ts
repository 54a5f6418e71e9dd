import type { AppServices } from '..';
import { httpBackend } from './http';
import { httpMedia, type ToFormFile } from './photos';
import { netInfoMonitor } from './reachability';
import { socketChannel } from './socket';

/** The services that talk to our server. */
export function serverServices(
  serverUrl: string,
  toFormFile: ToFormFile
): Pick<AppServices, 'api' | 'auth' | 'chat' | 'media' | 'network'> {
  const api = httpBackend(serverUrl);
  return {
    api,
    auth: api,
    chat: socketChannel(serverUrl),
    media: httpMedia(serverUrl, toFormFile),
    network: netInfoMonitor(serverUrl),
  };
}
