import { ROUTES, type SignedIn } from '@doorproof/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import type { Platform } from '../../platform';
import {
  sessionEnded,
  userConfirmed,
  type EndReason,
} from '../../redux/slices/session-slice';
import { parseJson } from '../parse-json';
import { createOfflineAllowance } from './offline-allowance';

const KEY = 'sign-in';

const parse = (text: string | null): SignedIn | null =>
  ROUTES.login.reply.safeParse(parseJson(text)).data ?? null;

/** Holds the tokens in the keystore, and tells the store who they belong to. */
export function createCredentials(
  platform: Platform,
  dispatch: (action: UnknownAction) => void,
) {
  const { keystore, reportCrash } = platform;
  const allowance = createOfflineAllowance(platform);
  const keystoreTurn = new Mutex();
  let held: SignedIn | null = null;
  let lastStored: string | null = null;

  function hold(signedIn: SignedIn): void {
    held = signedIn;
    const { user, organisation } = signedIn;
    dispatch(userConfirmed({ user, organisation }));
  }

  // A keystore that fails costs a sign-in at the next start, which is no reason to stop work now.
  const store = (text: string | null) =>
    keystoreTurn
      .runExclusive(async () => {
        await (text ? keystore.setItem(KEY, text) : keystore.removeItem(KEY));
        lastStored = text;
      })
      .catch(reportCrash);

  async function adoptStored(): Promise<void> {
    const text = await keystore.getItem(KEY);
    const stored = parse(text);
    if (text !== lastStored && stored && stored.user.id === held?.user.id) {
      lastStored = text;
      hold(stored);
    }
  }

  async function end(reason: EndReason): Promise<void> {
    held = null;
    dispatch(sessionEnded(reason));
    await Promise.all([store(null), allowance.forget().catch(reportCrash)]);
  }

  async function endIfOfflineTooLong(): Promise<void> {
    if (held && allowance.isSpent()) {
      await end('offline_too_long');
    }
  }

  return {
    current: () => held,

    /** Rejects when the keystore can't be read. */
    async read(): Promise<SignedIn | null> {
      lastStored = await keystore.getItem(KEY);
      // The iOS keychain outlives an uninstall, and the allowance does not.
      return (await allowance.load()) ? parse(lastStored) : null;
    },

    async resume(signedIn: SignedIn | null): Promise<void> {
      if (signedIn) {
        hold(signedIn);
        await endIfOfflineTooLong();
      } else if (lastStored) {
        await store(null);
      }
    },

    /** Another tab of the desk may have rotated the tokens since this one read them. */
    async latest(): Promise<SignedIn | null> {
      await keystoreTurn.runExclusive(adoptStored).catch(reportCrash);
      return held;
    },

    async keep(signedIn: SignedIn): Promise<void> {
      const saved = [allowance.refill(), store(JSON.stringify(signedIn))];
      hold(signedIn);
      await Promise.all(saved);
    },

    /** The server has just accepted the token. */
    confirm: (): void => void allowance.refill(),
    end,
    endIfOfflineTooLong,
  };
}

export type Credentials = ReturnType<typeof createCredentials>;
