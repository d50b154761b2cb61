import { HOUR_MS } from '@doorproof/domain';
import { beforeAll, expect, it } from 'vitest';
import { sampleJpeg, samplePdf, sampleVisit } from '../fake-api';
import { expectRefusal, type Agency, type OpenAgency } from './agency';

const codesOf = reply => reply.data.verification.flags.map(flag => flag.code);

export function visitsContract(open: OpenAgency) {
  let agency: Agency;
  const statusOf = async found => (await agency.caseFile(found)).case.status;
  const send = (body, config?) =>
    agency.executive.post('/verifications', body, config);

  beforeAll(async () => {
    agency = await open();
  });

  it.each([
    [false, 'in_progress'],
    [true, 'pending_sync'],
  ])(
    'with submittedOffline %s, holds the case %s until the last file',
    async (submittedOffline, status) => {
      const found = await agency.newCase();
      const { body, files, reply } = await agency.sendRecord(found, {
        submittedOffline,
      });
      expect(reply.data.verification).toMatchObject({
        state: 'receiving',
        distanceM: 0,
        locationMismatch: false,
        flags: [],
        attachments: [{ receivedBytes: 0 }, { receivedBytes: 0 }],
      });

      await agency.executive.upload(body.id, files[0]);
      expect(await statusOf(found)).toBe(status);
      const last = await agency.executive.upload(body.id, files[1]);
      expect(last.data.verificationState).toBe('accepted');
      expect(await statusOf(found)).toBe('submitted');
    },
  );

  it('answers a repeat in any key order with the current state, even once decided', async () => {
    const found = await agency.newCase();
    const { body } = await agency.submit(found);
    await agency.review(found, { decision: 'approve' });
    const { data } = await send(
      Object.fromEntries(Object.entries(body).reverse()),
    );
    expect(data.verification).toMatchObject({ state: 'accepted', attempt: 1 });
    expect((await agency.caseFile(found)).verifications).toHaveLength(1);
    expectRefusal(await send({ ...body, remarks: 'Other words now.' }), 422);
  });

  it('numbers the attempts, oldest first', async () => {
    const found = await agency.newCase();
    await agency.submit(found);
    await agency.review(found, { decision: 'refer_back', note: 'Once more.' });
    await agency.submit(found);
    const { verifications } = await agency.caseFile(found);
    expect(verifications.map(({ attempt }) => attempt)).toEqual([1, 2]);
  });

  it.each([
    ['remarks', { remarks: 'Too short' }],
    ['remarks', { gpsLat: 30.7372, remarks: 'Fifteen letters' }],
    ['reasonCode', { outcome: 'negative' }],
    ['personMet', { personMet: '' }],
    ['gpsAccuracyM', { gpsAccuracyM: 120 }],
    ['attachments', { files: [{ bytes: sampleJpeg() }] }],
  ])(
    'refuses a visit for its %s, and stores nothing (%#)',
    async (field, changes) => {
      const found = await agency.newCase();
      const { reply } = await agency.sendRecord(found, changes);
      expectRefusal(reply, 422, field);
      expect((await agency.caseFile(found)).verifications).toEqual([]);
    },
  );

  it.each([
    ['location_mismatch', { gpsLat: 30.7372 }],
    ['low_accuracy', { gpsAccuracyM: 120, failedCaptures: 3 }],
    ['clock_mismatch', { gpsFixAt: '2020-01-01T00:00:00Z' }],
    ['rooted_device', { deviceRooted: true }],
  ])('flags %s', async (code, changes) => {
    const { reply } = await agency.sendRecord(await agency.newCase(), changes);
    expect(codesOf(reply)).toEqual([code]);
  });

  it('takes a blank reason as none, which only a Positive may have', async () => {
    const found = await agency.newCase();
    const sendAs = async outcome =>
      (await agency.sendRecord(found, { outcome, reasonCode: '' })).reply.data;
    expect((await sendAs('negative')).error.problems).toMatchObject([
      { field: 'reasonCode', code: 'reason_missing' },
    ]);
    expect((await sendAs('positive')).verification.reasonCode).toBeNull();
  });

  it('compares X-Device-Time with its own clock', async () => {
    const { body } = sampleVisit(await agency.newCase());
    const ahead = new Date(Date.now() + HOUR_MS).toISOString();
    const reply = await send(body, { headers: { 'X-Device-Time': ahead } });
    expect(codesOf(reply)).toEqual(['clock_mismatch']);
  });

  it('shows a mock location to the supervisor alone', async () => {
    const found = await agency.newCase();
    const { reply } = await agency.submit(found, { gpsMocked: true });
    const [{ flags }] = (await agency.caseFile(found)).verifications;
    expect(codesOf(reply)).toEqual([]);
    expect(flags).toContainEqual({ code: 'mock_location' });
  });

  it('validates by the case as it was seen, and measures from the current pin', async () => {
    const caseSeen = await agency.newCase();
    await agency.supervisor.patch(`/cases/${caseSeen.id}`, {
      visitType: 'office',
      addrLat: 30.7372,
    });
    await agency.submit(caseSeen, { caseSeen, remarks: 'Fifteen letters' });
    const [stored] = (await agency.caseFile(caseSeen)).verifications;
    expect(stored.distanceM).toBeCloseTo(800, -1);
    expect(stored.flags.map(flag => flag.code)).toContain('case_changed');
  });

  it('takes a file in pieces, through repeats and wrong offsets', async () => {
    const { body, files } = await agency.sendRecord(await agency.newCase());
    const [{ id, bytes }] = files;
    const sendPiece = async (from, to?) => {
      const piece = { id, bytes: bytes.subarray(from, to) };
      return (await agency.executive.upload(body.id, piece, from)).data;
    };
    const partly = { receivedBytes: 700, remoteHandle: null };
    expect(await sendPiece(0, 700)).toMatchObject(partly);
    expect(await sendPiece(0, 700)).toMatchObject(partly);
    expect(await sendPiece(900, 1000)).toMatchObject(partly);
    const { verification } = (await send(body)).data;
    expect(verification.attachments[0]).toMatchObject(partly);

    const { remoteHandle } = await sendPiece(700);
    const read = by =>
      by.get(`/attachments/${remoteHandle}`, { responseType: 'arraybuffer' });
    expect(Buffer.from((await read(agency.supervisor)).data)).toEqual(bytes);
    expect((await read(await agency.hire('executive'))).status).toBe(404);
  });

  it('refuses other bytes than were listed, and starts that file again', async () => {
    const visit = await agency.sendRecord(await agency.newCase());
    const other = { id: visit.files[0].id, bytes: sampleJpeg() };
    expectRefusal(await agency.executive.upload(visit.body.id, other), 422);
    const { data } = await agency.executive.uploadAll(visit);
    expect(data.verificationState).toBe('accepted');
  });

  it('judges a file by its first bytes', async () => {
    const { body, files } = await agency.sendRecord(await agency.newCase(), {
      files: [{ bytes: samplePdf() }, { bytes: sampleJpeg() }],
    });
    expectRefusal(await agency.executive.upload(body.id, files[0]), 422);
  });
}
