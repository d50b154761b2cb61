import { rejects } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  MINUTE_MS,
  submissionSchema,
  type Case,
  type Point,
  type Submission,
} from '@doorproof/domain';
import type { Context } from '../../server/src/container';
import { receiveAttachment } from '../../server/src/services/attachments/receive-attachment';
import { receiveVerification } from '../../server/src/services/verifications/receive-verification';
import { northOf } from '../north-of';
import { sampleBill, samplePhoto } from './evidence';
import type { Story } from './stories';

const PLAIN_ANSWERS = {
  residence: {
    ownership: 'owned',
    remarks:
      'Met the customer at home. The name plate matches, and the family lives here.',
  },
  office: {
    ownership: 'rented',
    businessName: 'Shree Traders',
    businessNature: 'Hardware and paints',
    designation: 'Proprietor',
    remarks:
      'The shop was open, with stock, a signboard and two staff at work.',
  },
};

interface Occasion {
  number: number;
  startedAt: number;
  door: Point;
}

/** Gathers a visit's evidence, and gives the function that sends it as a new attempt. */
export async function makeVisit(
  visited: Case,
  story: Story,
  { number, startedAt, door }: Occasion,
) {
  const after = (minutes: number) =>
    new Date(startedAt + minutes * MINUTE_MS).toISOString();
  const fix = {
    ...northOf(door, story.metresAway ?? 4 + number),
    accuracyM: story.visit?.gpsAccuracyM ?? 6 + (number % 9),
    fixedAt: Date.parse(after(5)),
    mocked: false,
  };
  const files = await Promise.all([
    samplePhoto(story.doorway ?? 100 + number, fix, 'Front door'),
    samplePhoto(200 + number, fix, 'Side entrance'),
    ...(number % 7 === 1 ? [sampleBill(visited, fix)] : []),
  ]);

  return async (executive: Context, changes: Partial<Submission> = {}) => {
    const sent = files.map(({ listing, bytes }) => ({
      ...listing,
      id: randomUUID(),
      bytes,
    }));
    const record = submissionSchema.parse({
      id: randomUUID(),
      caseId: visited.id,
      personMet: visited.customerName,
      relation: 'Self',
      phoneConfirmed: true,
      yearsAtAddress: 2 + (number % 12),
      outcome: 'positive',
      ...PLAIN_ANSWERS[visited.visitType],
      gpsLat: fix.lat,
      gpsLon: fix.lon,
      gpsAccuracyM: fix.accuracyM,
      startedAt: after(0),
      capturedAt: after(5),
      gpsFixAt: after(5),
      submittedAt: executive.clock.now().toISOString(),
      submittedOffline: story.status === 'pending_sync',
      deviceId: 'sample-phone',
      caseSeen: visited,
      attachments: sent,
      ...story.visit,
      ...changes,
    });
    const receiving = receiveVerification(executive, record);
    await (story.status === 'cancelled'
      ? rejects(receiving, { code: 'case_not_assigned' })
      : receiving);
    for (const { id, bytes } of record.submittedOffline ? [] : sent) {
      await receiveAttachment(
        executive,
        { verificationId: record.id, id, offset: 0 },
        Readable.from([bytes]),
      );
    }
  };
}
