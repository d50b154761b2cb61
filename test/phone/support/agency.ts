import type { AxiosAdapter } from 'axios';
import { createFakeApi } from '../../fake-api';
import { createFakeClock, createFakePhone } from '../../fakes';
import { appOn } from './running-app';

/** An executive signed in on a fake phone, with that many cases on the fake API. */
export async function signedInExecutive(caseCount = 1) {
  const clock = createFakeClock();
  const api = createFakeApi({ clock });
  const executive = api.addUser();
  const cases = Array.from({ length: caseCount }, () => api.addCase(executive));

  /** Replace `carry` to put something between the phone and the API. */
  const link: { carry: AxiosAdapter } = { carry: api.http.adapter };
  const http = { ...api.http, adapter: config => link.carry(config) };
  const phone = createFakePhone({ clock, http });
  const app = appOn(phone);
  await app.open();
  await app.signIn(executive);

  return {
    clock,
    api,
    link,
    phone,
    app,
    executive,
    cases,
    door: cases[0],
    requestsTo: name => api.requests.filter(request => request.name === name),
  };
}
