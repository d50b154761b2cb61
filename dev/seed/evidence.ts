import { createHash, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Case, ListedFile } from '@doorproof/domain';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import type { Fix } from '../../src/platform';
import { photoStamp } from '../../src/services/visits/photo-stamp';
import { drawDoorway } from '../doorway';
import { TIME_ZONE } from './time-zone';

export interface SampleFile {
  listing: ListedFile;
  bytes: Buffer;
}

const sampleFile = (
  bytes: Buffer,
  fix: Fix,
  facts: Pick<ListedFile, 'kind' | 'mime' | 'docType' | 'caption'>,
): SampleFile => ({
  bytes,
  listing: {
    ...facts,
    id: randomUUID(),
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    takenAt: new Date(fix.fixedAt).toISOString(),
  },
});

export async function samplePhoto(
  doorway: number,
  fix: Fix,
  caption: string,
): Promise<SampleFile> {
  const lines = photoStamp(fix.fixedAt, TIME_ZONE, fix)
    .split('\n')
    .map(
      (line, index) =>
        `<text x="24" y="${1528 + index * 48}" font-size="34" fill="#fff">${line}</text>`,
    );
  const stamp = `<rect y="1480" width="1200" height="120" opacity="0.7"/>${lines.join('')}`;
  const picture = drawDoorway(doorway).replace('</svg>', `${stamp}</svg>`);
  const bytes = await sharp(Buffer.from(picture), { density: 48 })
    .jpeg()
    .toBuffer();
  return sampleFile(bytes, fix, {
    kind: 'photo',
    mime: 'image/jpeg',
    docType: null,
    caption,
  });
}

export async function sampleBill(
  { customerName, address }: Case,
  fix: Fix,
): Promise<SampleFile> {
  const bill = new PdfDocument({ size: 'A5' }).font(
    'node_modules/@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  );
  bill.fontSize(18).text('Electricity bill').moveDown();
  bill
    .fontSize(11)
    .text(
      [customerName, address, '', 'Units: 214', 'Amount due: ₹1,482'].join(
        '\n',
      ),
    )
    .end();
  return sampleFile(await buffer(bill), fix, {
    kind: 'document',
    mime: 'application/pdf',
    docType: 'address_proof',
    caption: null,
  });
}
