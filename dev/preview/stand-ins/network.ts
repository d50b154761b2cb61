import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Signal } from '../../../src/platform';
import { controls, watchControls } from '../controls';

const POOR_LINK = { bytesPerMs: 50 / 8, latencyMs: 600, dropShare: 0.15 };

export const radio = (browser: Signal): Signal => {
  const get = () => browser.get() && !controls().airplaneMode;
  return {
    get,
    subscribe(listener) {
      const report = () => listener(get());
      const stops = [
        browser.subscribe(report),
        watchControls(state => state.airplaneMode, report),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
};

/** Waits as long as the request would take at 50 kbit/s, and says whether it got through. */
async function crossesPoorLink({
  data,
  timeout,
}: InternalAxiosRequestConfig<unknown>): Promise<boolean> {
  const file = data instanceof FormData ? data.get('file') : null;
  const neededMs =
    POOR_LINK.latencyMs +
    (file instanceof Blob ? file.size : 0) / POOR_LINK.bytesPerMs;
  const waitedMs = Math.min(neededMs, timeout || Infinity);
  await new Promise(resolve => setTimeout(resolve, waitedMs));
  return waitedMs === neededMs && Math.random() > POOR_LINK.dropShare;
}

export const overTheLink =
  (adapter: AxiosAdapter): AxiosAdapter =>
  async config => {
    const { airplaneMode, link } = controls();
    if (airplaneMode || (link === 'poor' && !(await crossesPoorLink(config)))) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (link === 'portal') {
      const headers = { 'content-type': 'text/html' };
      return {
        status: 200,
        statusText: 'OK',
        headers,
        config,
        data: '<h1>Hotel Wi-Fi: please log in</h1>',
      };
    }
    return adapter(config);
  };
