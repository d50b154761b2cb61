import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import type { Http, Signal } from '../platform';
import { toBase64 } from './files';

export const httpTo = (baseUrl: string): Http => ({
  baseUrl,
  adapter: getAdapter('xhr'),
  // React Native's FormData takes no bytes, but decodes a data: URI with no temporary file.
  appendFile(form, bytes, name) {
    const type = 'application/octet-stream';
    form.append('file', {
      uri: `data:${type};base64,${toBase64(bytes)}`,
      name,
      type,
    });
  },
});

/** Whether there is a link at all. Only the API's own replies show that it leads anywhere. */
export function watchConnection(): Signal {
  // Left on, the library's probe would poll Google from an iPhone.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<(online: boolean) => void>();
  let link: NetInfoState | undefined;
  const get = () => link?.isConnected !== false;

  // It also reports each change of strength, which is no reason to cut a backoff short.
  NetInfo.addEventListener(state => {
    const wasOnline = get();
    const isOtherLink = link !== undefined && link.type !== state.type;
    link = state;
    if (isOtherLink || get() !== wasOnline) {
      listeners.forEach(listener => listener(get()));
    }
  });
  return {
    get,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
