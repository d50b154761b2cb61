import { afterAll, beforeAll, describe } from 'vitest';
import { startTestServer } from '../../server/test/support';
import { createFakeApi } from '../fake-api';
import { accountsContract } from './accounts-contract';
import { openAgency, type Backend } from './agency';
import { casesContract } from './cases-contract';
import { lookupsContract } from './lookups-contract';
import { ownershipContract } from './ownership-contract';
import { visitsContract } from './visits-contract';

function keepsTheContract(newBackend: () => Promise<Backend>) {
  const open = async () => openAgency(await newBackend());
  describe('accounts', () => accountsContract(open));
  describe('cases', () => casesContract(open));
  describe('sending a visit', () => visitsContract(open));
  describe('who holds the case', () => ownershipContract(open));
  describe('reports and places', () => lookupsContract(open));
}

describe('the fake API', () => {
  keepsTheContract(async () => {
    const api = createFakeApi();
    return {
      connection: { baseURL: api.http.baseUrl, adapter: api.http.adapter },
      addUser: async role => api.addUser({ role }),
      codeMailedTo: async email => api.codeFor(email),
    };
  });
});

describe('the server', () => {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());

  keepsTheContract(async () => {
    const { admin, addUser } = await server.addAgency();
    return {
      connection: { baseURL: server.url, proxy: false },
      addUser: async role => (role === 'admin' ? admin : addUser(role)),
      async codeMailedTo(email) {
        await server.runJobs();
        return server.mailbox
          .filter(mail => mail.to === email)
          .flatMap(mail => mail.text.match(/\b\d{6}\b/) ?? [])
          .at(-1);
      },
    };
  });
});
