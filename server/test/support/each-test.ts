import { afterAll, expect, test as base } from 'vitest';
import { startTestServer } from './test-server';

/** One server for the file, and a `test` that is handed an agency of its own. */
export async function serveEachTest(
  ...options: Parameters<typeof startTestServer>
) {
  const server = await startTestServer(...options);
  afterAll(() => server.stop());
  const test = base.extend({
    // Vitest reads a fixture's needs from this pattern, and this one has none.
    agency: async ({}, handOver) => handOver(await server.addAgency()),
  });
  return { server, test };
}

export function expectRefusal(reply, status: number, code: string) {
  expect([reply.status, reply.body.error?.code]).toEqual([status, code]);
}

export function expectFaultyFields(reply, ...fields: string[]) {
  expectRefusal(reply, 422, 'validation');
  expect(Object.keys(reply.body.error.fields).sort()).toEqual(fields.sort());
}

export const idsOf = things => things.map(thing => thing.id);

export const actionsOn = async (agency, visited) =>
  (await agency.caseFile(visited)).events.map(event => event.action);

export const start = (executive, { id }, body = {}) =>
  executive.send('startCase', {
    params: { id },
    body: { startedAt: new Date().toISOString(), ...body },
  });

export const edit = (supervisor, { id }, body) =>
  supervisor.send('updateCase', { params: { id }, body });

export const reassign = (supervisor, { id }, body) =>
  supervisor.send('reassignCase', {
    params: { id },
    body: { note: 'Plans have changed.', ...body },
  });
