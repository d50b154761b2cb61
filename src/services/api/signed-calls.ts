import { ROUTES, type RouteName, type SignedIn } from '@doorproof/domain';
import { Mutex } from 'async-mutex';
import type { Platform } from '../../platform';
import type { Credentials } from '../auth/credentials';
import { deviceFacts } from '../auth/device-facts';
import { isRefusal, NOT_SIGNED_IN, type ApiResult } from './failure';
import type { AnswerOf, CallOf, Download, Transport } from './transport';

type DownloadRoute = {
  [Name in RouteName]: AnswerOf<Name> extends Download ? Name : never;
}[RouteName];

/** Calls the API as the signed-in user: renews the token, and ends the sign-in when the API does. */
export function createSignedCalls(
  { device, handover }: Platform,
  transport: Transport,
  credentials: Credentials,
) {
  const renewal = new Mutex();

  async function renew(stale: SignedIn): Promise<ApiResult<SignedIn>> {
    const isRenewed =
      credentials.current()?.refreshToken !== stale.refreshToken;
    const held = await credentials.latest();
    if (held?.user.id !== stale.user.id) {
      return { error: NOT_SIGNED_IN };
    }
    if (isRenewed) {
      return { data: held };
    }
    const result = await transport.send('refresh', {
      body: { refreshToken: held.refreshToken, ...(await deviceFacts(device)) },
    });
    if (credentials.current()?.refreshToken !== held.refreshToken) {
      return { error: NOT_SIGNED_IN };
    }
    if (result.data) {
      await credentials.keep(result.data);
    } else if (isRefusal(result.error, 401)) {
      await credentials.end('expired');
    }
    return result;
  }

  async function sendAs<Name extends RouteName>(
    signedIn: SignedIn,
    name: Name,
    request: CallOf<Name>,
  ): Promise<ApiResult<AnswerOf<Name>>> {
    const first = await transport.send(name, request, signedIn.accessToken);
    if (!isRefusal(first.error, 401)) {
      return first;
    }
    const { data, error } = await renewal.runExclusive(() => renew(signedIn));
    if (error) {
      return { error };
    }
    // Under a new role the same request could pull the whole organisation, or draw a 403.
    return data.user.role === signedIn.user.role
      ? transport.send(name, request, data.accessToken)
      : first;
  }

  /** With `userId`, the request goes only while that user is the one signed in. */
  async function call<Name extends RouteName>(
    name: Name,
    request: CallOf<Name>,
    userId = credentials.current()?.user.id,
  ): Promise<ApiResult<AnswerOf<Name>>> {
    if (ROUTES[name].access === 'public') {
      return transport.send(name, request);
    }
    const signedIn = credentials.current();
    if (!signedIn || signedIn.user.id !== userId) {
      return { error: NOT_SIGNED_IN };
    }
    const result = await sendAs(signedIn, name, request);
    if (credentials.current()?.user.id !== userId) {
      return { error: result.error ?? NOT_SIGNED_IN };
    }
    if (!result.error) {
      credentials.confirm();
    } else if (isRefusal(result.error, 403)) {
      await credentials.end(
        isRefusal(result.error, 'deactivated') ? 'deactivated' : 'forbidden',
      );
    }
    return result;
  }

  /** Downloads a route's file and hands it to the share sheet, or to the browser's downloads. */
  async function share<Name extends DownloadRoute>(
    name: Name,
    request: CallOf<Name>,
    fileName: string,
  ): Promise<ApiResult<void>> {
    const { data, error } = (await call(name, request)) as ApiResult<Download>;
    return error
      ? { error }
      : { data: await handover.shareFile({ ...data, name: fileName }) };
  }

  return { call, share, serverNow: transport.serverNow };
}

export type Api = ReturnType<typeof createSignedCalls>;
