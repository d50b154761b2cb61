import { ROUTES, type Role, type Route, type User } from '@doorproof/domain';
import axios, { type AxiosRequestConfig } from 'axios';
import { expect } from 'vitest';
import { sampleCase, sampleVisit, type VisitChanges } from '../fake-api';
import { findRoute } from '../fake-api/serve';

type Member = Pick<User, 'id' | 'orgId' | 'name' | 'email'> & {
  password: string;
};

/** What the contract needs from an API besides HTTP. Each is a fresh organisation. */
export interface Backend {
  connection: AxiosRequestConfig;
  addUser(role: Role): Promise<Member>;
  codeMailedTo(email: string): Promise<string>;
}

/** Routes are called by their written paths, so that a renamed one fails here. */
function clientOf({ connection }: Backend, accessToken?: string) {
  const http = axios.create({
    ...connection,
    validateStatus: () => true,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  http.interceptors.response.use(response => {
    const { status, data, config } = response;
    if (status < 300) {
      const [path] = config.url.split('?');
      const route: Route = ROUTES[findRoute(config.method, path).name];
      route.reply?.parse(data);
    }
    return response;
  });
  return { get: http.get, post: http.post, patch: http.patch };
}

export async function openAgency(backend: Backend) {
  const anyone = clientOf(backend);

  async function signIn(user: Member) {
    const login = { email: user.email, password: user.password };
    const { data } = await anyone.post('/auth/login', login);
    const client = clientOf(backend, data.accessToken);

    function upload(verificationId, { id, bytes }, offset?: number) {
      const form = new FormData();
      form.append('verificationId', verificationId);
      form.append('id', id);
      if (offset !== undefined) {
        form.append('offset', String(offset));
      }
      form.append('file', new Blob([bytes]), 'piece');
      return client.post('/attachments', form);
    }

    async function uploadAll({ body, files }) {
      let last;
      for (const file of files) {
        last = await upload(body.id, file);
      }
      return last;
    }

    const { refreshToken } = data;
    return { ...user, ...client, login, refreshToken, upload, uploadAll };
  }

  const hire = async (role: Role) => signIn(await backend.addUser(role));
  const [supervisor, executive] = await Promise.all([
    hire('supervisor'),
    hire('executive'),
  ]);

  async function newCase(details = {}) {
    const body = { ...sampleCase(executive.id), ...details };
    const { status, data } = await supervisor.post('/cases', body);
    expect(status).toBe(201);
    return data;
  }

  const start = ({ id }, more = {}) =>
    executive.post(`/cases/${id}/start`, {
      startedAt: new Date().toISOString(),
      ...more,
    });

  /** Sends a visit's record, and none of its files. */
  async function sendRecord(visited, changes?: VisitChanges, by = executive) {
    const visit = sampleVisit(visited, changes);
    return { ...visit, reply: await by.post('/verifications', visit.body) };
  }

  async function submit(visited, changes?: VisitChanges, by = executive) {
    const visit = await sendRecord(visited, changes, by);
    const { data } = await by.uploadAll(visit);
    expect(data.verificationState).toBe('accepted');
    return visit;
  }

  return {
    anyone,
    supervisor,
    executive,
    hire,
    signIn,
    newCase,
    start,
    sendRecord,
    submit,
    codeMailedTo: backend.codeMailedTo,
    bearer: (accessToken: string) => clientOf(backend, accessToken),
    caseFile: async ({ id }) => (await supervisor.get(`/cases/${id}`)).data,
    cancel: ({ id }) =>
      supervisor.patch(`/cases/${id}`, { status: 'cancelled' }),
    review: ({ id }, body) => supervisor.post(`/cases/${id}/review`, body),
    reassign: ({ id }, body) => supervisor.post(`/cases/${id}/reassign`, body),
  };
}

export type Agency = Awaited<ReturnType<typeof openAgency>>;
export type OpenAgency = () => Promise<Agency>;

export function expectRefusal(reply, status: number, field?: string) {
  expect(reply.status).toBe(status);
  expect(reply.data.error).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
    ...(field && { fields: { [field]: expect.any(String) } }),
  });
}

export const idsOf = (things: { id: string }[]) => things.map(({ id }) => id);
