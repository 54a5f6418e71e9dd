import {
  type Backend,
  backendOver,
  Refusal,
  RefusalBody,
  routeOf,
  SERVER_TIME_HEADER,
  toHttpRequest,
  Unavailable,
} from '@repfellow/contract';
import axios, { type AxiosRequestConfig } from 'axios';

import { Unreachable } from '../../utils/failures';
import { bearerHeader, dropToken, noteServerTime, serverLink } from './link';

const TIMEOUT_MS = 15_000;

/** Gives the body of a 2xx answer, and throws a `Refusal` for a 4xx. */
export async function callServer(
  serverUrl: string,
  config: AxiosRequestConfig
): Promise<unknown> {
  const { token } = serverLink.getState();
  const response = await axios
    .request({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...bearerHeader(), ...config.headers },
    })
    .catch((cause: Error) => {
      throw new Unreachable(cause.message);
    });

  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  if (typeof serverTime === 'string') noteServerTime(serverTime);
  if (response.status < 300) return response.data;

  if (response.data?.code === 'unavailable')
    throw new Unavailable(String(response.data.message));

  const refusal = RefusalBody.safeParse(response.data);
  if (response.status === 401) dropToken(token);
  throw refusal.success
    ? Refusal.from(refusal.data)
    : new Error(`The server answered ${response.status}.`);
}

export function httpBackend(serverUrl: string): Backend {
  return backendOver(async (name, input) => {
    const route = routeOf(name);
    const { url, body } = toHttpRequest(route, input);
    return route.output.parse(
      await callServer(serverUrl, { method: route.method, url, data: body })
    );
  });
}
