import {
  type ClientHttp2Session,
  connect,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text } from 'node:stream/consumers';

const KEEP_ALIVE_MS = 60_000;

export interface GatewayAnswer {
  status: number;
  body: string;
  retryAfter?: string;
}

type Post = (
  headers: OutgoingHttpHeaders,
  payload: object,
  signal: AbortSignal
) => Promise<GatewayAnswer>;

/** One HTTP/2 connection for all pushes to a gateway, opened again when it ends. */
export function lastingConnection(origin: string): Post {
  let current: ClientHttp2Session | undefined;

  function open(): ClientHttp2Session {
    // APNs allows a single stream until it has seen a valid provider token.
    const connection = connect(origin, { peerMaxConcurrentStreams: 1 });
    connection.on('connect', (_, socket) =>
      socket.setKeepAlive(true, KEEP_ALIVE_MS)
    );
    // Each open request fails with the same error, and reports it.
    connection.on('error', () => {});
    connection.unref();
    return connection;
  }

  return async (headers, payload, signal) => {
    if (!current || current.closed || current.destroyed) current = open();
    const connection = current;
    try {
      let answer: IncomingHttpHeaders | undefined;
      const stream = connection
        .request({ ':method': 'POST', ...headers }, { signal })
        .once('response', (received) => (answer = received))
        .end(JSON.stringify(payload));
      const body = await text(stream);
      if (!answer) throw new Error('The gateway gave no answer.');

      const status = Number(answer[':status']);
      return { status, body, retryAfter: answer['retry-after'] };
    } catch (error) {
      // It may have died silently. Its other requests can still finish.
      connection.close();
      throw error;
    }
  };
}
