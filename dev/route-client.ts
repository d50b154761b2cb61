import {
  ROUTES,
  type ApiReply,
  type ApiRequest,
  type Route,
  type RouteName,
} from '@doorproof/domain';

interface Extras {
  file?: Uint8Array;
  fileName?: string;
  headers?: Record<string, string>;
}

export type Call<Name extends RouteName> = Partial<ApiRequest<Name>> & Extras;

interface AnyCall extends Extras {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: object;
}

const textEntries = (values: object = {}) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]): [string, string] => [name, String(value)]);

function multipart({ form, file, fileName = 'file' }: AnyCall): FormData {
  const data = new FormData();
  textEntries(form).forEach(([name, value]) => data.append(name, value));
  if (file) {
    data.append('file', new Blob([file as Uint8Array<ArrayBuffer>]), fileName);
  }
  return data;
}

/** Calls the API by route name, as the holder of the token. */
export function clientFor(
  baseUrl: string,
  getToken: () => Promise<string> | string | undefined = () => undefined,
) {
  /** The reply, with its body still to be read. */
  async function open(name: RouteName, request: AnyCall = {}) {
    const route: Route = ROUTES[name];
    const { params, query, body, headers } = request;
    const path = route.path.replace(/:(\w+)/g, (_, key: string) =>
      String(params?.[key]),
    );
    const search = new URLSearchParams(textEntries(query)).toString();
    const token = await getToken();
    return fetch(`${baseUrl}${path}?${search}`, {
      method: route.method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: route.form ? multipart(request) : JSON.stringify(body),
    });
  }

  /** Any reply. Its `body` is parsed JSON, or a Buffer for a file. */
  async function send(name: RouteName, request?: AnyCall) {
    const response = await open(name, request);
    const { status, headers } = response;
    const body: unknown = headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status, headers, body };
  }

  /** The body of a success, taken on trust. Anything else throws. */
  async function ask<Name extends RouteName>(name: Name, request?: Call<Name>) {
    const route: Route = ROUTES[name];
    const { status, body } = await send(name, request);
    if (status !== (route.status ?? 200)) {
      throw new Error(`${name} replied ${status}: ${JSON.stringify(body)}`);
    }
    return body as ApiReply<Name>;
  }

  /** Like `ask`, but the body must also fit the route's schema. */
  async function call<Name extends RouteName>(
    name: Name,
    request?: Call<Name>,
  ) {
    const route: Route = ROUTES[name];
    const body = await ask(name, request);
    route.reply?.parse(body);
    return body;
  }

  return { open, send, ask, call };
}

export type RouteClient = ReturnType<typeof clientFor>;
