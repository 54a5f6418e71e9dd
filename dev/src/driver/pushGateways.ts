// Local servers that check and answer requests as Apple's and Google's docs describe.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import type { AddressInfo, Server, Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import type { ApnsSettings } from '@repfellow/server/adapters/push/apns';
import type { FcmSettings } from '@repfellow/server/adapters/push/fcm';
import { jwtVerify } from 'jose';

export interface Answer {
  status: number;
  body?: object;
  headers?: Record<string, string>;
}

interface Request {
  url: string;
  headers: http.IncomingHttpHeaders;
  body: string;
}

interface Listener {
  origin: string;
  sockets: Socket[];
  cutConnections(): void;
  stop(): void;
}

/** What a mock got, and the answers that it gives before it goes back to accepting. */
interface Script {
  requests: Request[];
  answers: (Answer | Promise<Answer>)[];
  expired: Set<string | undefined>;
  credentials(): Set<string | undefined>;
  expireCredentials(): void;
}

/** Sees each sound push before it is answered. If it rejects, the request is dropped. */
type OnPush = (request: Request) => Promise<void>;

const PEM = { type: 'pkcs8', format: 'pem' } as const;
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

async function serve(
  server: Server,
  answer: (request: Request) => Promise<Answer>
): Promise<Listener> {
  const sockets: Socket[] = [];
  const cutConnections = (): void =>
    sockets.forEach((socket) => socket.destroy());
  server.on('connection', (socket) => sockets.push(socket));
  server.on(
    'request',
    async (req: http.IncomingMessage, res: http.ServerResponse) => {
      try {
        const { status, headers, body } = await answer({
          url: req.url ?? '',
          headers: req.headers,
          body: await text(req).catch(() => ''),
        });
        res.writeHead(status, headers).end(body && JSON.stringify(body));
      } catch {
        res.destroy();
      }
    }
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    sockets,
    cutConnections,
    stop() {
      server.close();
      cutConnections();
    },
  };
}

function script(): Script {
  const requests: Request[] = [];
  const expired = new Set<string | undefined>();
  const credentials: Script['credentials'] = () =>
    new Set(requests.map(({ headers }) => headers.authorization));
  return {
    requests,
    expired,
    credentials,
    answers: [],
    expireCredentials: () => credentials().forEach((one) => expired.add(one)),
  };
}

export const apnsError = (status: number, reason: string): Answer => ({
  status,
  body: { reason },
});

export async function startApns(
  onPush?: OnPush
): Promise<Script & Listener & { settings: { apns: ApnsSettings } }> {
  const mock = script();
  const server = await serve(http2.createServer(), async (request) => {
    mock.requests.push(request);
    const { authorization = '' } = request.headers;
    const token = await jwtVerify(
      authorization.replace('bearer ', ''),
      appleKeys.publicKey,
      { issuer: 'TEAM123456', maxTokenAge: '1h' }
    ).catch(() => null);

    if (token?.protectedHeader.kid !== 'KEY1234567')
      return apnsError(403, 'InvalidProviderToken');
    if (mock.expired.has(authorization))
      return apnsError(403, 'ExpiredProviderToken');
    if (!/^\/3\/device\/[\da-f]+$/.test(request.url))
      return apnsError(400, 'BadDeviceToken');
    if (Buffer.byteLength(request.body) > 4096)
      return apnsError(413, 'PayloadTooLarge');
    await onPush?.(request);
    return mock.answers.shift() ?? { status: 200 };
  });

  const apns = {
    privateKey: String(appleKeys.privateKey.export(PEM)),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'app.repfellow',
    origin: server.origin,
  };
  return { ...mock, ...server, settings: { apns } };
}

export function fcmError(
  status: number,
  errorCode?: string,
  message = ''
): Answer {
  const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
  const details = errorCode && [{ '@type': type, errorCode }];
  return { status, body: { error: { code: status, message, details } } };
}

export async function startFcm(
  onPush?: OnPush
): Promise<
  Script & Listener & { grantAnswers: Answer[]; settings: { fcm: FcmSettings } }
> {
  const mock = script();
  const grants: string[] = [];
  const grantAnswers: Answer[] = [];

  async function grant(form: URLSearchParams): Promise<Answer> {
    const token = await jwtVerify(
      form.get('assertion') ?? '',
      googleKeys.publicKey,
      { issuer: 'push@example.com', audience: `${oauth.origin}/token` }
    ).catch(() => null);
    if (
      !String(token?.payload.scope).endsWith('/auth/firebase.messaging') ||
      form.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer'
    )
      return { status: 400, body: { error: 'invalid_grant' } };

    const access_token = randomUUID();
    grants.push(`Bearer ${access_token}`);
    return { status: 200, body: { access_token, expires_in: 3599 } };
  }

  const oauth = await serve(
    http.createServer(),
    async ({ body }) => grantAnswers.shift() ?? grant(new URLSearchParams(body))
  );
  const server = await serve(http2.createServer(), async (request) => {
    mock.requests.push(request);
    const { authorization = '' } = request.headers;
    if (!grants.includes(authorization) || mock.expired.has(authorization))
      return fcmError(401);
    if (request.url !== '/v1/projects/repfellow/messages:send')
      return fcmError(404);
    if (Buffer.byteLength(request.body) > 4096)
      return fcmError(400, 'INVALID_ARGUMENT', 'Android message is too big');
    await onPush?.(request);
    return (
      mock.answers.shift() ?? {
        status: 200,
        body: { name: 'projects/repfellow/messages/1' },
      }
    );
  });

  const fcm = {
    origin: server.origin,
    serviceAccount: JSON.stringify({
      type: 'service_account',
      project_id: 'repfellow',
      client_email: 'push@example.com',
      private_key: googleKeys.privateKey.export(PEM),
      token_uri: `${oauth.origin}/token`,
    }),
  };
  const stop = (): void => [server, oauth].forEach((one) => one.stop());
  return { ...mock, ...server, stop, grantAnswers, settings: { fcm } };
}
