import {
  ROUTES,
  type ApiReply,
  type ApiRequest,
  type Route,
  type RouteName,
} from '@doorproof/domain';

type Request<Name extends RouteName> = Partial<ApiRequest<Name>> & {
  file?: Uint8Array;
  fileName?: string;
  headers?: Record<string, string>;
};

const textEntries = (values = {}) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, String(value)]);

function multipart({ form, file, fileName = 'file' }) {
  const data = new FormData();
  textEntries(form).forEach(([name, value]) => data.append(name, value));
  if (file) {
    data.append('file', new Blob([file]), fileName);
  }
  return data;
}

/** Calls the API by route name, as the holder of the token. */
export function clientFor(
  baseUrl: string,
  getToken: () => Promise<string> | string | undefined = () => undefined,
) {
  /** Any reply. Its `body` is parsed JSON, or a Buffer for a file. */
  async function send<Name extends RouteName>(
    name: Name,
    request: Request<Name> = {},
  ) {
    const route: Route = ROUTES[name];
    const { params, query, body, headers } = request;
    const path = route.path.replace(/:(\w+)/g, (_, key) => params[key]);
    const token = await getToken();
    const response = await fetch(
      `${baseUrl}${path}?${new URLSearchParams(textEntries(query))}`,
      {
        method: route.method.toUpperCase(),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: route.form ? multipart(request) : JSON.stringify(body),
      },
    );
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** The body of a success, which must fit the route's schema. Anything else throws. */
  async function call<Name extends RouteName>(
    name: Name,
    request?: Request<Name>,
  ): Promise<ApiReply<Name>> {
    const route: Route = ROUTES[name];
    const { status, body } = await send(name, request);
    if (status !== (route.status ?? 200)) {
      throw new Error(`${name} replied ${status}: ${JSON.stringify(body)}`);
    }
    route.reply?.parse(body);
    return body;
  }

  return { send, call };
}
