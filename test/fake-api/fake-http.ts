import {
  evidenceTypeOf,
  Refusal,
  ROUTES,
  type Route,
  type RouteName,
} from '@doorproof/domain';
import axios, {
  AxiosError,
  AxiosHeaders,
  type InternalAxiosRequestConfig as Config,
} from 'axios';
import type { Clock, Http } from '../../src/platform';
import type { Call, Handlers, Records } from './records';
import { authenticate, findRoute, serve, type Parts } from './serve';

export interface Switches {
  /** Waited on the clock. Past a request's timeout, the request times out. */
  latencyMs: number;
  offline: boolean;
  /** 401 and 403 answer every route but health; with 409, the caller holds no case. */
  refuseWith: 401 | 403 | 409 | null;
}

export interface Wiring {
  clock: Clock;
  records: Records;
  handlers: Handlers;
  switches: Switches;
  requests: (Parts & { name: RouteName })[];
}

function obeySwitch(name: RouteName, { refuseWith }: Switches) {
  const code = { 401: 'unauthenticated', 403: 'deactivated' }[refuseWith];
  if (code && name !== 'health') {
    throw new Refusal(code);
  }
}

async function readBody(data: unknown) {
  if (data instanceof FormData) {
    const { file, ...form } = Object.fromEntries(data);
    const bytes = typeof file === 'object' && (await file.arrayBuffer());
    return { form, file: bytes ? new Uint8Array(bytes) : undefined };
  }
  try {
    return { body: typeof data === 'string' ? JSON.parse(data) : undefined };
  } catch {
    throw new Refusal('bad_request');
  }
}

async function answer(wiring: Wiring, config: Config) {
  const { records, handlers, switches, requests } = wiring;
  const url = new URL(axios.getUri(config));
  const header = (name: string) => config.headers.get(name)?.toString();
  try {
    const { name, params } = findRoute(config.method ?? 'get', url.pathname);
    const { access, status = 200 }: Route = ROUTES[name];
    const query = Object.fromEntries(url.searchParams);
    const request = { name, params, query, ...(await readBody(config.data)) };
    requests.push(request);
    obeySwitch(name, switches);
    const reply = serve(handlers, name, {
      ...request,
      ...(access !== 'public' &&
        authenticate(records, header('Authorization'))),
      records,
      lostEveryCase: switches.refuseWith === 409,
      deviceTime: header('X-Device-Time'),
    } as Call);
    return { status, reply };
  } catch (error) {
    if (error instanceof Refusal) {
      return { status: error.status, reply: error.body };
    }
    throw error;
  }
}

function encode(reply: unknown, { responseType }: Config) {
  const isFile = ArrayBuffer.isView(reply);
  const bytes = Buffer.from(isFile ? reply : (JSON.stringify(reply) ?? ''));
  const type = isFile
    ? (evidenceTypeOf(bytes) ?? 'application/octet-stream')
    : 'application/json; charset=utf-8';
  return {
    headers: new AxiosHeaders(bytes.length > 0 ? { 'content-type': type } : {}),
    data:
      responseType === 'arraybuffer'
        ? new Uint8Array(bytes).buffer
        : bytes.toString(),
  };
}

async function travel({ clock, switches }: Wiring, config: Config) {
  const timeoutMs = config.timeout || Infinity;
  const { latencyMs } = switches;
  if (latencyMs > 0) {
    await new Promise<void>(arrive =>
      clock.after(Math.min(latencyMs, timeoutMs), arrive),
    );
  }
  if (latencyMs > timeoutMs) {
    throw new AxiosError('Timed out', AxiosError.ECONNABORTED, config);
  }
  if (switches.offline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

export const createFakeHttp = (wiring: Wiring): Http => ({
  baseUrl: 'https://api.doorproof.test',

  appendFile: (form, bytes, fileName) =>
    form.append('file', new Blob([bytes]), fileName),

  async adapter(config) {
    await travel(wiring, config);
    const { status, reply } = await answer(wiring, config);
    const response = {
      status,
      statusText: '',
      config,
      ...encode(reply, config),
    };
    if (config.validateStatus?.(status) === false) {
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(`Status ${status}`, code, config, null, response);
    }
    return response;
  },
});
