import { beforeAll, expect, it } from 'vitest';
import { sampleVisit } from '../fake-api';
import { expectRefusal, type Agency, type OpenAgency } from './agency';

function expectKeptAsRefused(reply) {
  expectRefusal(reply, 409);
  expect(reply.data.error.message).toBe('Case no longer assigned to you');
  expect(reply.data.verification.state).toBe('refused');
}

export function ownershipContract(open: OpenAgency) {
  let agency: Agency;
  let colleague: Agency['executive'];
  const repeat = ({ body }) => agency.executive.post('/verifications', body);

  async function expectCase(found, status, states) {
    const file = await agency.caseFile(found);
    expect(file.case.status).toBe(status);
    expect(file.verifications.map(({ state }) => state)).toEqual(states);
  }

  beforeAll(async () => {
    agency = await open();
    colleague = await agency.hire('executive');
  });

  it('keeps a visit to a cancelled case as refused, valid or not, with its files', async () => {
    const found = await agency.newCase();
    await agency.cancel(found);
    const visit = await agency.sendRecord(found, { remarks: '' });
    expectKeptAsRefused(visit.reply);
    expectKeptAsRefused(await repeat(visit));
    expect(await agency.executive.uploadAll(visit)).toMatchObject({
      status: 200,
      data: { remoteHandle: expect.any(String), verificationState: 'refused' },
    });
    await expectCase(found, 'cancelled', ['refused']);
  });

  it('keeps a refused visit refused when the case comes back', async () => {
    const found = await agency.newCase();
    const giveTo = ({ id }) =>
      agency.supervisor.patch(`/cases/${found.id}`, { assigneeId: id });
    await giveTo(colleague);
    const visit = await agency.sendRecord(found);
    await giveTo(agency.executive);
    expectKeptAsRefused(await repeat(visit));
  });

  it('tells a former holder that their visit was accepted, and nothing of the case', async () => {
    const found = await agency.newCase();
    const visit = await agency.submit(found);
    await agency.review(found, { decision: 'refer_back', note: 'Go again.' });
    expect((await repeat(visit)).data.case.status).toBe('referred_back');

    await agency.reassign(found, { assigneeId: colleague.id, note: 'Late.' });
    expect((await repeat(visit)).data).toMatchObject({
      verification: { state: 'accepted', attempt: 1 },
      case: null,
    });
  });

  it('does not tell a former holder how far away the pin now is', async () => {
    const found = await agency.newCase();
    await agency.supervisor.patch(`/cases/${found.id}`, {
      assigneeId: colleague.id,
      addrLat: found.addrLat + 0.1,
      addrLon: found.addrLon,
    });
    const { reply } = await agency.sendRecord(found);
    expect(reply.data.verification).toMatchObject({
      distanceM: null,
      locationMismatch: false,
      flags: [],
    });
    const [kept] = (await agency.caseFile(found)).verifications;
    expect(kept.distanceM).toBeGreaterThan(10_000);
  });

  it('refuses the visit of a second phone', async () => {
    const found = await agency.newCase();
    await agency.submit(found);
    expectKeptAsRefused((await agency.sendRecord(found)).reply);
    await expectCase(found, 'submitted', ['accepted', 'refused']);
  });

  it('stores nothing from someone who never held the case', async () => {
    const found = await agency.newCase();
    expectRefusal((await agency.sendRecord(found, {}, colleague)).reply, 404);
    await expectCase(found, 'assigned', []);
  });

  it('always refuses an incomplete draft, and keeps it', async () => {
    const found = await agency.newCase();
    const { id, caseId, startedAt, deviceId } = sampleVisit(found).body;
    const body = { id, caseId, startedAt, deviceId, incomplete: true };
    expectKeptAsRefused(await repeat({ body }));
    await expectCase(found, 'assigned', ['refused']);
  });

  it('refuses a visit whose case is reassigned while its files are coming', async () => {
    const found = await agency.newCase();
    const visit = await agency.sendRecord(found);
    await agency.reassign(found, { assigneeId: colleague.id, note: 'Late.' });
    expect((await agency.executive.uploadAll(visit)).status).toBe(200);
    await expectCase(found, 'assigned', ['refused']);
  });

  it('lets a correction supersede a visit that is still arriving', async () => {
    const found = await agency.newCase();
    const earlier = await agency.sendRecord(found);
    await agency.submit(found);
    expect((await repeat(earlier)).status).toBe(200);
    expect((await agency.executive.uploadAll(earlier)).status).toBe(200);
    await expectCase(found, 'submitted', ['superseded', 'accepted']);
  });

  it('takes the visit of a promoted executive, who may not review it', async () => {
    const admin = await agency.hire('admin');
    const hired = await agency.hire('executive');
    const found = await agency.newCase({ assigneeId: hired.id });
    await admin.patch(`/users/${hired.id}`, { role: 'supervisor' });

    const promoted = await agency.signIn(hired);
    await agency.submit(found, {}, promoted);
    const body = { decision: 'approve' };
    expectRefusal(await promoted.post(`/cases/${found.id}/review`, body), 422);
  });
}
