import { getAdapter } from 'axios';
import { version } from '../../package.json';
import {
  systemClock,
  type KeyValueStore,
  type Platform,
  type Signal,
} from '../../src/platform';
import { DateInput } from './DateInput';
import { handover } from './handover';
import { mapKit } from './map-kit';
import { PdfFrame } from './PdfFrame';

const signal = (get: () => boolean, ...events: string[]): Signal => ({
  get,
  subscribe(listener) {
    const subscription = new AbortController();
    for (const event of events) {
      window.addEventListener(event, () => listener(get()), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
});

const localStore = (prefix: string): KeyValueStore => ({
  getItem: async key => localStorage.getItem(`${prefix}/${key}`),
  setItem: async (key, value) =>
    localStorage.setItem(`${prefix}/${key}`, value),
  removeItem: async key => localStorage.removeItem(`${prefix}/${key}`),
});

/** Made once for each browser. The server spares a device that it knows from strangers' wrong guesses. */
function browserId(key: string): string {
  const id = localStorage.getItem(key) ?? crypto.randomUUID();
  localStorage.setItem(key, id);
  return id;
}

/** The browser's own features. All that it stores goes under `name`. */
export const browserPlatform = (name: string): Platform => ({
  clock: systemClock,
  http: {
    baseUrl: location.origin,
    adapter: getAdapter('xhr'),
    appendFile: (form, bytes, fileName) =>
      form.append('file', new Blob([bytes.slice()]), fileName),
  },
  online: signal(() => navigator.onLine, 'online', 'offline'),
  foreground: signal(() => !document.hidden, 'visibilitychange'),
  device: {
    appVersion: version,
    id: async () => browserId(`${name}/device`),
    isRooted: () => false,
    languages: () => navigator.languages,
  },
  keystore: localStore(`${name}/keystore`),
  preferences: localStore(`${name}/preferences`),
  handover,
  map: mapKit,
  DatePicker: DateInput,
  PdfView: PdfFrame,
  newId: () => crypto.randomUUID(),
  reportCrash: error => console.error(error),
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
});
