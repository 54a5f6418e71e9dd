import {
  type Backend,
  backendOver,
  type RawInput,
  Refusal,
  RefusalBody,
  type RouteName,
  routeOf,
  toHttpRequest,
} from '@repfellow/contract';

/** For a multipart route, `file` is a Blob or File. */
export function requestFor(
  serverUrl: string,
  token: string | undefined,
  name: RouteName,
  input: RawInput = {}
): Request {
  const route = routeOf(name);
  const { url, body } = toHttpRequest(route, input);
  const headers = new Headers(
    token ? { authorization: `Bearer ${token}` } : {}
  );
  if (body && !route.multipart) headers.set('content-type', 'application/json');

  return new Request(serverUrl + url, {
    method: route.method,
    headers,
    body: body && (route.multipart ? toForm(body) : JSON.stringify(body)),
  });
}

/** Calls a route and gives the raw answer. */
export function callRoute(
  ...call: Parameters<typeof requestFor>
): Promise<Response> {
  return fetch(requestFor(...call));
}

function toForm(fields: RawInput): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined)
      form.set(name, value instanceof Blob ? value : String(value));
  }
  return form;
}

/** The API as tests, benchmarks and the demo call it. Each answer is held to the contract. */
export function httpDriver(serverUrl: string, token?: string): Backend {
  return backendOver(async (name, input) => {
    const route = routeOf(name);
    const response = await callRoute(serverUrl, token, name, input);
    if (response.status >= 500)
      throw new Error(`${name} answered ${response.status}`);
    if (!response.ok)
      throw Refusal.from(RefusalBody.parse(await response.json()));
    if (!route.produces) return route.output.parse(await response.json());
    return route.produces.startsWith('text/')
      ? response.text()
      : Buffer.from(await response.arrayBuffer());
  });
}
