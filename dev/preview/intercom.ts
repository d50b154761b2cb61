import type { Stop } from '../../src/platform';
import { PHONE_ID } from './controls';

/** What the panel and the phone beside it ask of each other. */
type Call = { kind: 'open_settings' } | { kind: 'sign_in'; email: string };

const channel = new BroadcastChannel(PHONE_ID);

export const send = (call: Call): void => channel.postMessage(call);

export function listen(listener: (call: Call) => void): Stop {
  const receive = ({ data }: MessageEvent<Call>) => listener(data);
  channel.addEventListener('message', receive);
  return () => channel.removeEventListener('message', receive);
}
