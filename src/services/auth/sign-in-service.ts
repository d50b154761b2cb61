import type { ApiRequest, SignedIn } from '@doorproof/domain';
import type { Platform } from '../../platform';
import type { AppStore } from '../../redux/create-store';
import { passwordPromptSet } from '../../redux/slices/session-slice';
import type { ApiResult } from '../api/failure';
import type { Api } from '../api/signed-calls';
import type { Credentials } from './credentials';
import { deviceFacts } from './device-facts';

const DONE: ApiResult<void> = { data: undefined };

export function createSignInService(
  { device }: Platform,
  { dispatch }: AppStore,
  api: Api,
  credentials: Credentials,
) {
  async function enter(
    { data, error }: ApiResult<SignedIn>,
    { askForPassword }: { askForPassword: boolean },
  ): Promise<ApiResult<void>> {
    if (error) {
      return { error };
    }
    dispatch(passwordPromptSet(askForPassword));
    await credentials.keep(data);
    return DONE;
  }

  return {
    async signIn(typed: { email: string; password: string }) {
      const body = { ...typed, ...(await deviceFacts(device)) };
      return enter(await api.call('login', { body }), {
        askForPassword: false,
      });
    },

    requestCode: (body: { email: string }) => api.call('requestCode', { body }),

    async signInWithCode(typed: { email: string; code: string }) {
      const body = { ...typed, ...(await deviceFacts(device)) };
      return enter(await api.call('verifyCode', { body }), {
        askForPassword: true,
      });
    },

    async setPassword(
      body: ApiRequest<'setPassword'>['body'],
    ): Promise<ApiResult<void>> {
      const result = await api.call('setPassword', { body });
      const held = credentials.current();
      if (result.error || !held) {
        return result;
      }
      const data = { ...held, user: { ...held.user, hasPassword: true } };
      return enter({ data }, { askForPassword: false });
    },

    /** Works offline, and leaves drafts and unsent visits on the phone. */
    async signOut(): Promise<void> {
      const held = credentials.current();
      await credentials.end('signed_out');
      if (held) {
        void api.call('logout', { body: { refreshToken: held.refreshToken } });
      }
    },
  };
}
