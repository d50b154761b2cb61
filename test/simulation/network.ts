import { SECOND_MS } from '@doorproof/domain';
import axios, { AxiosHeaders } from 'axios';
import type { Http } from '../../src/platform';
import { settle, type FakeClock } from '../fakes';
import { portal } from '../phone/support/links';

const overHttp = axios.getAdapter('http');
const PORTAL_STATUSES = [200, 302, 401, 403, 409];

/** Holds each request until the schedule gives it a fate, so that a seed always plays the same way. */
export function createNetwork(clock: FakeClock, serverUrl: () => string) {
  const late = [];
  const serverErrors = [];
  let portalPages = 0;

  async function deliver(config) {
    const headers = new AxiosHeaders(config.headers);
    const reply = await overHttp({
      ...config,
      headers,
      baseURL: serverUrl(),
      proxy: false,
      maxRedirects: 0,
    });
    reply.headers.set('date', new Date(clock.now()).toUTCString());
    if (reply.status >= 500) {
      serverErrors.push(`${reply.status} from ${config.url}`);
    }
    return reply;
  }

  const noReply = () => Promise.reject(new Error('Network Error'));
  const FATES = {
    arrives: deliver,
    slow: config => clock.advance(3 * SECOND_MS).then(() => deliver(config)),
    dropped: noReply,
    replyLost: config => deliver(config).then(noReply),
    doubled: async config =>
      (await Promise.all([config, config].map(deliver)))[1],
    late(config) {
      late.push(config);
      return noReply();
    },
    portal: config =>
      portal(PORTAL_STATUSES[portalPages++ % PORTAL_STATUSES.length])(config),
  };

  function addLink() {
    const waiting = [];
    const http: Http = {
      baseUrl: '',
      appendFile: (form, bytes, name) =>
        form.append('file', new Blob([bytes]), name),
      adapter: config =>
        new Promise((resolve, reject) =>
          waiting.push({ config, resolve, reject }),
        ),
    };

    /** Settles the oldest waiting request. False when there is none. */
    async function carry(fate: keyof typeof FATES) {
      const request = waiting.shift();
      if (request) {
        await FATES[fate](request.config).then(request.resolve, request.reject);
        await settle();
      }
      return request !== undefined;
    }

    async function carryAll() {
      await settle();
      for (let count = 0; await carry('arrives'); count++) {
        if (count > 500) {
          throw new Error('Stuck: a phone never stops sending');
        }
      }
    }

    return { http, carry, carryAll };
  }

  /** Requests that the phone gave up on long ago reach the server after all. */
  async function deliverLate() {
    for (const config of late.splice(0)) {
      await deliver(config);
    }
  }

  return { addLink, deliverLate, serverErrors };
}
