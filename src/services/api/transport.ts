import {
  errorBodySchema,
  LIMITS,
  MINUTE_MS,
  ROUTES,
  verificationSchema,
  type ApiReply,
  type ApiRequest,
  type Route,
  type RouteName,
} from '@doorproof/domain';
import axios, { type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import type { Platform } from '../../platform';
import { parseJson } from '../parse-json';
import { NETWORK_FAULT, type ApiResult } from './failure';

export interface Download {
  mime: string;
  bytes: Uint8Array;
}

interface Upload {
  name: string;
  bytes: Uint8Array;
}

type RouteOf<Name extends RouteName> = (typeof ROUTES)[Name];

export type CallOf<Name extends RouteName> = ApiRequest<Name> &
  (RouteOf<Name> extends { form: object } ? { file: Upload } : unknown);

export type AnswerOf<Name extends RouteName> =
  RouteOf<Name> extends { produces: string } ? Download : ApiReply<Name>;

interface AnyCall {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: Record<string, string | number | undefined>;
  file?: Upload;
}

type RawReply = AxiosResponse<string | ArrayBuffer>;

const refusalSchema = errorBodySchema.extend({
  verification: verificationSchema.optional(),
});

// A zip of a day's reports is made as it streams, which takes minutes.
const timeoutMsOf = ({ produces }: Route) =>
  produces === 'application/zip' ? 10 * MINUTE_MS : LIMITS.requestTimeoutMs;

const jsonOf = ({ data }: RawReply): unknown =>
  parseJson(typeof data === 'string' ? data : strFromU8(new Uint8Array(data)));

function readRefusal(reply: RawReply): ApiResult<never> {
  const { data } = refusalSchema.safeParse(jsonOf(reply));
  if (!data) {
    return { error: NETWORK_FAULT };
  }
  const { error, verification } = data;
  const { status } = reply;
  return { error: { ...error, kind: 'refused', status, verification } };
}

/** A portal can answer with any status, so a reply counts only in the shape that the route promises. */
function readReply(route: Route, reply: RawReply): ApiResult<unknown> {
  if (reply.status !== (route.status ?? 200)) {
    return readRefusal(reply);
  }
  if (route.produces) {
    const [mime = ''] = String(reply.headers['content-type']).split(';');
    return mime === 'text/html' || typeof reply.data === 'string'
      ? { error: NETWORK_FAULT }
      : { data: { mime, bytes: new Uint8Array(reply.data) } };
  }
  const parsed = route.reply?.safeParse(jsonOf(reply));
  return parsed?.error ? { error: NETWORK_FAULT } : { data: parsed?.data };
}

/** Sends one request to a route of the API. It knows nothing of who is signed in. */
export function createTransport({ http, clock }: Platform) {
  const client = axios.create({
    baseURL: http.baseUrl,
    adapter: http.adapter,
    validateStatus: null,
  });
  let serverTimeAtStart: number | undefined;

  function multipart(fields: AnyCall['form'], file: Upload): FormData {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields ?? {})) {
      if (value !== undefined) {
        form.append(name, String(value));
      }
    }
    http.appendFile(form, file.bytes, file.name);
    return form;
  }

  async function request(route: Route, call: AnyCall, accessToken?: string) {
    return client.request<RawReply['data']>({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(call.params?.[name] ?? ''),
      ),
      timeout: timeoutMsOf(route),
      params: call.query,
      data: call.file ? multipart(call.form, call.file) : call.body,
      responseType: route.produces ? 'arraybuffer' : 'text',
      headers: {
        'X-Device-Time': new Date(clock.now()).toISOString(),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        // Outside a browser, axios would label the form as URL-encoded.
        ...(call.file && { 'Content-Type': 'multipart/form-data' }),
      },
    });
  }

  return {
    async send<Name extends RouteName>(
      name: Name,
      call: CallOf<Name>,
      accessToken?: string,
    ): Promise<ApiResult<AnswerOf<Name>>> {
      const route: Route = ROUTES[name];
      const reply = await request(route, call, accessToken).catch(() => null);
      if (!reply) {
        return { error: NETWORK_FAULT };
      }
      const result = readReply(route, reply);
      const repliedAt = Date.parse(String(reply.headers.date));
      if (!result.error && repliedAt) {
        serverTimeAtStart = repliedAt - clock.elapsed();
      }
      return result as ApiResult<AnswerOf<Name>>;
    },

    /** The time by the server's last reply, which no change to the device's clock moves. */
    serverNow: (): number =>
      serverTimeAtStart === undefined
        ? clock.now()
        : serverTimeAtStart + clock.elapsed(),
  };
}

export type Transport = ReturnType<typeof createTransport>;
