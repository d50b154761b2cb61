import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  type ApiRequest,
  type Case,
  type ListedFile,
} from '@doorproof/domain';

/** Where a sample case is, unless a test says otherwise. */
export const DOOR = { lat: 30.73, lon: 76.78 };

// Eight green pixels square.
const TINY_JPEG = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////2wBDAf//////////////////////////////////////////////////////////////////////////////////////wgARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUAQEAAAAAAAAAAAAAAAAAAAAB/9oADAMBAAIQAxAAAACgP//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAT8Af//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQIBAT8Af//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQMBAT8Af//Z',
  'base64',
);

export const sha256Of = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

const padded = (head: Buffer, sizeBytes: number) =>
  Buffer.concat([head, randomBytes(sizeBytes - head.length)]);

/** Each call gives other bytes. */
export const sampleJpeg = (sizeBytes = 2_000) => padded(TINY_JPEG, sizeBytes);

export const samplePdf = (sizeBytes = 2_000) =>
  padded(Buffer.from('%PDF-1.7\n'), sizeBytes);

export const sampleCase = (assigneeId: string) => ({
  customerName: 'Meera Nair',
  customerPhone: '+91 98000 00011',
  visitType: 'residence' as const,
  address: '14 Neem Lane, Shanti Nagar',
  addrLat: DOOR.lat,
  addrLon: DOOR.lon,
  dueDate: '2031-02-14',
  assigneeId,
});

export type SampleFile = Partial<ListedFile> & { bytes: Uint8Array };
export type VisitChanges = Partial<ApiRequest<'sendVerification'>['body']> & {
  files?: SampleFile[];
};

/** A valid positive visit at the case's door, with the bytes of its files. */
export function sampleVisit(
  visited: Case,
  { files: given, ...changes }: VisitChanges = {},
  now = Date.now(),
) {
  const minutesAgo = (minutes: number) =>
    new Date(now - minutes * MINUTE_MS).toISOString();
  const photos = [{ bytes: sampleJpeg() }, { bytes: sampleJpeg() }];
  const files = (given ?? photos).map(file => ({
    id: randomUUID(),
    kind: 'photo' as const,
    mime: 'image/jpeg' as const,
    sizeBytes: file.bytes.length,
    sha256: sha256Of(file.bytes),
    takenAt: minutesAgo(4),
    ...file,
  }));
  const body = {
    id: randomUUID(),
    caseId: visited.id,
    personMet: visited.customerName,
    relation: 'Self',
    phoneConfirmed: true,
    yearsAtAddress: 6,
    ownership: 'owned' as const,
    ...(visited.visitType === 'office' && {
      businessName: 'Nair Textiles',
      businessNature: 'Cloth wholesale',
    }),
    outcome: 'positive' as const,
    remarks: 'Met the customer at the address.',
    gpsLat: visited.addrLat,
    gpsLon: visited.addrLon,
    gpsAccuracyM: 8,
    capturedAt: minutesAgo(6),
    gpsFixAt: minutesAgo(6),
    startedAt: minutesAgo(10),
    submittedAt: minutesAgo(0),
    deviceId: 'sample-phone',
    attachments: files.map(({ bytes, ...listed }) => listed),
    ...changes,
  };
  return { body, files };
}
