import { setTimeout } from 'node:timers/promises';
import { MB } from '@doorproof/domain';
import { expect, onTestFinished } from 'vitest';
import { buildVisit, samplePdf, sha256 } from '../../../server/test/support';

const PIECE_BYTES = MB / 8;

/** A new case's visit, with two photos and a 2 MB document. */
export async function largeVisit(agency) {
  const document = {
    kind: 'document',
    docType: 'id_proof',
    mime: 'application/pdf',
    bytes: samplePdf(2 * MB),
  };
  return buildVisit(await agency.addCase(), { files: [{}, {}, document] });
}

/**
 * Sends visits together, in pieces, by each of `links` in turn, until all are accepted.
 * It fails on any reply but 200 and 503, and if the server forgets a byte that it acknowledged.
 */
export function keepSending(links, visits) {
  const tally = { pieces: 0, unanswered: 0, unavailable: 0 };
  let turn = 0;
  let testIsOver = false;
  onTestFinished(() => void (testIsOver = true));

  async function insist(route, request) {
    while (!testIsOver) {
      const reply = await links[turn++ % links.length]
        .send(route, request)
        .catch(() => null);
      if (reply?.status === 200) {
        return reply.body;
      }
      if (reply) {
        expect([reply.status, reply.headers.has('retry-after')]).toEqual([
          503,
          true,
        ]);
      }
      tally[reply ? 'unavailable' : 'unanswered']++;
      await setTimeout(50);
    }
    throw new Error('The test ended with visits unsent');
  }

  async function send({ record, contents }) {
    await insist('sendVerification', { body: record });
    for (const [index, { id, sizeBytes }] of record.attachments.entries()) {
      for (let offset = 0; offset < sizeBytes; tally.pieces++) {
        const { receivedBytes } = await insist('sendAttachment', {
          form: { verificationId: record.id, id, offset },
          file: contents[index].subarray(offset, offset + PIECE_BYTES),
        });
        expect(receivedBytes).toBeGreaterThan(offset);
        offset = receivedBytes;
      }
    }
  }

  return { tally, done: Promise.all(visits.map(send)) };
}

/** Each visit is there once, with one Submitted event and identical bytes, and `verify` agrees. */
export async function expectIntact(site, reader, visits) {
  for (const { record } of visits) {
    const { verifications, events } = await reader.call('getCase', {
      params: { id: record.caseId },
    });
    expect(verifications).toMatchObject([{ id: record.id, state: 'accepted' }]);
    expect(events.filter(event => event.toStatus === 'submitted')).toHaveLength(
      1,
    );
    for (const [index, params] of verifications[0].attachments.entries()) {
      expect(sha256(await reader.call('getAttachment', { params }))).toBe(
        record.attachments[index].sha256,
      );
    }
  }
  expect(await site.admin('verify')).toMatchObject({ exitCode: 0 });
}
