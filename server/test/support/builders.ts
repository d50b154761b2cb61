import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@doorproof/domain';
import sharp from 'sharp';

export const DOOR = { lat: 30.7333, lon: 76.7794 };

export const caseDetails = (assignee, changes = {}) => ({
  customerName: 'Meera Nair',
  customerPhone: '+91 98000 00011',
  visitType: 'residence' as const,
  address: 'House 12, Sector 17, Chandigarh 160017',
  addrLat: DOOR.lat,
  addrLon: DOOR.lon,
  dueDate: '2030-01-15',
  assigneeId: assignee.id,
  ...changes,
});

/** A real JPEG, of a different picture each time. */
export const samplePhoto = () =>
  sharp(randomBytes(16 * 12 * 3), {
    raw: { width: 16, height: 12, channels: 3 },
  })
    .resize(480, 360)
    .jpeg()
    .toBuffer();

export const samplePdf = (sizeBytes = 2000) =>
  Buffer.concat([Buffer.from('%PDF-'), randomBytes(sizeBytes - 5)]);

export const sha256 = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

/**
 * An honest 12-minute visit that ends at `endedAt`, made at `at`. Each of `files` overrides
 * a photo's listing and may bring its `bytes`. The other changes go into the record.
 */
export async function buildVisit(
  visited,
  {
    endedAt = new Date(),
    at = { lat: visited.addrLat, lon: visited.addrLon },
    files = [{}, {}],
    ...changes
  } = {},
) {
  const before = (minutes: number) =>
    new Date(endedAt.getTime() - minutes * MINUTE_MS).toISOString();
  const contents = await Promise.all(
    files.map(file => file.bytes ?? samplePhoto()),
  );
  const attachments = files.map(({ bytes, ...listing }, index) => ({
    id: randomUUID(),
    kind: 'photo',
    mime: 'image/jpeg',
    sizeBytes: contents[index].length,
    sha256: sha256(contents[index]),
    ...at,
    takenAt: before(5),
    ...listing,
  }));
  const record = {
    id: randomUUID(),
    caseId: visited.id,
    personMet: 'Meera Nair',
    relation: 'Self',
    phoneConfirmed: true,
    yearsAtAddress: 6,
    ownership: 'owned',
    ...(visited.visitType === 'office' && {
      businessName: 'Nair Textiles',
      businessNature: 'Cloth wholesale',
    }),
    outcome: 'positive',
    remarks: 'Met the customer at the door and saw the name plate.',
    gpsLat: at.lat,
    gpsLon: at.lon,
    gpsAccuracyM: 8,
    capturedAt: before(8),
    gpsFixAt: before(8),
    startedAt: before(12),
    submittedAt: before(0),
    deviceId: 'test-phone',
    attachments,
    ...changes,
  };
  return { record, contents };
}

/** Sends each file of a visit whole, and gives the last reply. */
export async function sendFiles(sender, { record, contents }) {
  let reply;
  for (const [index, { id }] of record.attachments.entries()) {
    reply = await sender.call('sendAttachment', {
      form: { verificationId: record.id, id },
      file: contents[index],
    });
  }
  return reply;
}
