import { beforeAll, expect, it } from 'vitest';
import { expectRefusal, type Agency, type OpenAgency } from './agency';

export function lookupsContract(open: OpenAgency) {
  let agency: Agency;
  let today: { from: string; to: string };

  beforeAll(async () => {
    agency = await open();
    const { date } = (await agency.supervisor.get('/today')).data;
    today = { from: date, to: date };
    const [near, far] = await Promise.all([
      agency.newCase(),
      agency.newCase({ client: 'Beas Bank' }),
    ]);
    await agency.submit(near);
    await agency.submit(far, { gpsLat: far.addrLat + 0.01 });
    await agency.review(near, { decision: 'approve' });
  });

  it('reports by status, outcome and mismatch, in all and for each executive', async () => {
    const { data } = await agency.supervisor.get('/reports', { params: today });
    const counts = {
      byStatus: { approved: 1, submitted: 1, rejected: 0 },
      byOutcome: { positive: 2, negative: 0 },
      locationMismatch: { flagged: 1, total: 2, share: 0.5 },
    };
    const { id, name } = agency.executive;
    expect(data).toMatchObject(counts);
    expect(data.executives.find(row => row.id === id)).toMatchObject({
      name,
      ...counts,
    });
  });

  it('reports on one client', async () => {
    const params = { ...today, client: 'Beas Bank' };
    const { data } = await agency.supervisor.get('/reports', { params });
    expect(data.byStatus).toMatchObject({ approved: 0, submitted: 1 });
  });

  it('refuses a report to an executive, and a reversed range to anyone', async () => {
    const params = { from: '2031-02-14', to: '2031-02-13' };
    expectRefusal(
      await agency.executive.get('/reports', { params: today }),
      403,
    );
    expectRefusal(
      await agency.supervisor.get('/reports', { params }),
      422,
      'to',
    );
  });

  it('exports a row for each case, after a byte order mark', async () => {
    const mailed = await agency.supervisor.post('/reports/export', today);
    expect(mailed.status).toBe(202);
    const { data } = await agency.supervisor.get('/reports/export', {
      params: today,
      responseType: 'arraybuffer',
    });
    const csv = Buffer.from(data).toString();
    expect(csv.startsWith('\uFEFF')).toBe(true);
    expect(csv.trim().split('\n')).toHaveLength(3);
  });

  it('finds no place where it has no data', async () => {
    const found = await agency.supervisor.get('/geocode?q=Xyzzy+Plugh');
    const named = await agency.executive.get('/reverse?lat=-40&lon=-130');
    expect(found.data.results).toEqual([]);
    expect(named.data).toEqual({ address: null });
    expectRefusal(
      await agency.executive.get('/reverse?lat=91&lon=0'),
      422,
      'lat',
    );
  });
}
