import { randomUUID } from 'node:crypto';
import { ROUTES } from '@doorproof/domain';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildVisit, caseDetails, DOOR, startTestServer } from './support';

const CALLERS = [
  'nobody',
  'otherExecutive',
  'assignee',
  'supervisor',
  'admin',
  'otherOrganisation',
];

// The status for each of the callers above. The one from another organisation is its admin.
const OK = 'success';
const ANYONE = [OK, OK, OK, OK, OK, OK];
const ANY_USER = [401, OK, OK, OK, OK, OK];
const ANY_SUPERVISOR = [401, 403, 403, OK, OK, OK];
const ANY_ADMIN = [401, 403, 403, 403, OK, OK];
const OWN_SUPERVISORS = [401, 403, 403, OK, OK, 404];
const OWN_ADMINS = [401, 403, 403, 403, OK, 404];
const ASSIGNERS = [401, 403, 403, OK, OK, 422];
const CASE_READERS = [401, 404, OK, OK, OK, 404];
const ASSIGNEE = [401, 404, OK, 404, 404, 404];

const MARK = 'Zyxwv';
const today = new Date().toISOString().slice(0, 10);
const range = { from: today, to: today };

let server, agency, callers, approved;

const assigned = () =>
  agency.addCase({
    customerName: MARK,
    client: MARK,
    reference: `${MARK}-${randomUUID()}`,
  });

const start = async () => ({
  params: await assigned(),
  body: { startedAt: server.clock.now() },
});

async function submitted() {
  const visited = await assigned();
  const { record } = await agency.submitVisit(visited);
  return { ...visited, remoteHandle: record.attachments[0].id };
}

const signIn = ({ email, password }) =>
  server.anonymous.call('login', { body: { email, password } });

async function mailedCode({ email }) {
  await server.anonymous.call('requestCode', { body: { email } });
  await server.runJobs();
  return {
    email,
    code: /\d{6}/.exec(
      server.mailbox.findLast(mail => mail.to === email).text,
    )[0],
  };
}

async function awaitedFile() {
  const { record, contents } = await buildVisit(await assigned(), {
    endedAt: server.clock.now(),
  });
  await agency.executive.call('sendVerification', { body: record });
  return {
    form: { verificationId: record.id, id: record.attachments[0].id },
    file: contents[0],
  };
}

/** For each route: who may call it, and a sound request about the agency's own records. */
const TABLE = {
  health: [ANYONE],
  login: [ANYONE, () => ({ body: agency.executive })],
  requestCode: [ANYONE, async () => ({ body: await agency.addUser() })],
  verifyCode: [
    ANYONE,
    async () => ({ body: await mailedCode(await agency.addUser()) }),
  ],
  refresh: [ANYONE, async () => ({ body: await signIn(agency.executive) })],
  logout: [ANYONE, async () => ({ body: await signIn(agency.executive) })],
  setPassword: [
    ANY_USER,
    async ({ email, password = 'no password at all' }) => ({
      body: { password, currentPassword: password },
      headers: email && {
        authorization: `Bearer ${(await signIn({ email, password })).accessToken}`,
      },
    }),
  ],
  listUsers: [ANY_SUPERVISOR],
  inviteUser: [
    ANY_ADMIN,
    () => ({
      body: {
        name: 'Farah Ali',
        email: `${randomUUID()}@agency.test`,
        role: 'admin',
      },
    }),
  ],
  inviteAgain: [OWN_ADMINS, () => ({ params: agency.executive })],
  updateUser: [
    OWN_ADMINS,
    () => ({ params: agency.executive, body: { name: 'Imran K.' } }),
  ],
  listActivity: [ANY_ADMIN],

  pullCases: [ANY_USER],
  searchCases: [
    ANY_USER,
    () => ({ query: { assigneeId: agency.executive.id } }),
  ],
  getCase: [CASE_READERS, async () => ({ params: await assigned() })],
  createCase: [ASSIGNERS, () => ({ body: caseDetails(agency.executive) })],
  createCases: [
    ASSIGNERS,
    () => ({ body: { cases: [caseDetails(agency.executive)] } }),
  ],
  updateCase: [
    OWN_SUPERVISORS,
    async () => ({ params: await assigned(), body: { status: 'cancelled' } }),
  ],
  startCase: [ASSIGNEE, start],
  reassignCase: [
    OWN_SUPERVISORS,
    async () => ({
      params: await agency.executive.call('startCase', await start()),
      body: { cancel: true, note: 'Withdrawn' },
    }),
  ],
  reviewCase: [
    OWN_SUPERVISORS,
    async () => ({ params: await submitted(), body: { decision: 'approve' } }),
  ],
  // It skips another organisation's cases, and replies with those that it changed.
  changeCases: [
    ANY_SUPERVISOR,
    async () => ({
      body: {
        action: 'cancel',
        caseIds: [(await assigned()).id],
        note: 'Withdrawn',
      },
    }),
  ],
  listClients: [ANY_SUPERVISOR],
  getToday: [ANY_SUPERVISOR],

  sendVerification: [
    ASSIGNEE,
    async () => ({ body: (await buildVisit(await assigned())).record }),
  ],
  sendAttachment: [ASSIGNEE, awaitedFile],
  getAttachment: [CASE_READERS, async () => ({ params: await submitted() })],

  geocode: [ANY_USER, () => ({ query: { q: approved.address } })],
  geocodeBatch: [
    ANY_SUPERVISOR,
    () => ({ body: { addresses: [approved.address] } }),
  ],
  reverseGeocode: [ANY_USER, () => ({ query: DOOR })],

  previewSheet: [
    ANY_SUPERVISOR,
    () => ({
      file: Buffer.from(
        `Customer,Executive\nRavi Das,${agency.executive.email}`,
      ),
    }),
  ],
  previewLines: [
    ANY_SUPERVISOR,
    () => ({
      body: {
        headings: ['Customer', 'Executive'],
        lines: [{ line: 2, cells: ['Ravi Das', agency.executive.email] }],
      },
    }),
  ],
  rememberMapping: [
    ANY_SUPERVISOR,
    () => ({
      body: {
        client: 'Unity Bank',
        headings: ['Customer'],
        mapping: ['customerName'],
      },
    }),
  ],
  sheetTemplate: [ANY_SUPERVISOR],
  listWorkloads: [ANY_SUPERVISOR],

  getReport: [ANY_SUPERVISOR, () => ({ query: range })],
  mailExport: [ANY_SUPERVISOR, () => ({ body: range })],
  exportCsv: [ANY_SUPERVISOR, () => ({ query: range })],
  exportSheet: [ANY_SUPERVISOR, () => ({ query: range })],

  caseReport: [OWN_SUPERVISORS, () => ({ params: approved })],
  caseEvidence: [OWN_SUPERVISORS, () => ({ params: approved })],
  approvedReports: [ANY_SUPERVISOR, () => ({ query: range })],
  evidenceKey: [ANYONE],
};

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(`${today}T06:00:00Z`);
  agency = await server.addAgency();
  approved = await agency.review(await submitted(), 'approve');
  await assigned();

  const rival = await server.addAgency();
  const theirs = await rival.addCase({
    address: 'House 9, Sector 40, Chandigarh',
  });
  await rival.submitVisit(theirs);
  await rival.review(theirs, 'approve');

  callers = {
    ...agency,
    nobody: server.anonymous,
    otherExecutive: await agency.addUser(),
    assignee: agency.executive,
    otherOrganisation: rival.admin,
  };
});
afterAll(() => server.stop());

function textOf(body) {
  if (!Buffer.isBuffer(body)) {
    return JSON.stringify(body);
  }
  const files =
    body.toString('latin1', 0, 2) === 'PK' ? unzipSync(body) : { body };
  return Object.entries(files)
    .map(([name, bytes]) => name + Buffer.from(bytes))
    .join();
}

test('every route has a row', () => {
  expect(Object.keys(TABLE).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.keys(TABLE))(
  '%s serves only those whom it should, and shows outsiders nothing',
  async route => {
    const [statuses, requestBy = () => ({})] = TABLE[route];
    const hiddenFrom = {
      otherExecutive: [MARK, agency.executive.id, approved.address],
      otherOrganisation: [
        MARK,
        agency.executive.id,
        agency.organisation.id,
        approved.address,
      ],
    };
    for (const [index, name] of CALLERS.entries()) {
      const { status, body } = await callers[name].send(
        route,
        await requestBy(callers[name]),
      );
      expect({ [name]: status < 300 ? OK : status }).toEqual({
        [name]: statuses[index],
      });
      if (statuses !== ANYONE) {
        hiddenFrom[name]?.forEach(secret =>
          expect(textOf(body)).not.toContain(secret),
        );
      }
    }
  },
);
