import {
  describePoint,
  english,
  LIMITS,
  MB,
  pointOf,
  type Verification,
} from '@doorproof/domain';
import type { Container } from '../../../container';
import { readWholeEvidence } from '../../attachments/read-evidence';
import { openPicture } from '../../media/pictures';
import { namedFiles, type Dossier, type NamedFile } from '../dossier';
import { columnOf, type Block, type PageFlow } from '../pdf/page-flow';
import { GUTTER, INK, TEXT } from '../pdf/print-style';
import { localTime } from './local-time';

const PICTURE_HEIGHT = 184;
const PER_ROW = 2;

/** A JPEG for the page, or null when the bytes hold no picture. The app's own photos pass untouched. */
async function printable(bytes: Buffer): Promise<Buffer | null> {
  try {
    const image = openPicture(bytes);
    const { format, orientation = 1 } = await image.metadata();
    if (format === 'jpeg' && orientation === 1 && bytes.length <= MB)
      return bytes;
    const edge = LIMITS.photo.longEdgePx;
    return await image
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: INK.paper })
      .jpeg()
      .toBuffer();
  } catch {
    return null;
  }
}

function captionOf(dossier: Dossier, file: NamedFile): Block {
  const place = pointOf(file.lat, file.lon);
  const particulars = [
    file.name,
    localTime(dossier, file.takenAt),
    place && describePoint(place),
  ];
  return [
    [file.docType && english(`docType.${file.docType}`), TEXT.strong],
    [file.caption?.replaceAll('\n', ' '), TEXT.body],
    [particulars.filter(Boolean).join(' · '), TEXT.label],
  ];
}

function drawPicture(
  { pdf, type, y }: PageFlow,
  column: number,
  picture: Buffer | null,
) {
  const { x, width } = columnOf(column, PER_ROW);
  pdf.rect(x, y, width, PICTURE_HEIGHT).fill(INK.quiet);
  if (picture) {
    pdf.image(picture, x, y, {
      fit: [width, PICTURE_HEIGHT],
      align: 'center',
      valign: 'center',
    });
  } else {
    type.draw(
      'This file cannot be shown as a picture.',
      TEXT.label,
      x + GUTTER,
      y + GUTTER,
    );
  }
}

function attach({ pdf }: PageFlow, file: NamedFile, bytes: Buffer) {
  // A PDF is already compressed, and deflating 15 MB again would hold up every other request.
  pdf.compress = false;
  pdf.file(bytes, { name: file.name, type: file.mime });
  pdf.compress = true;
}

/** The photos and the documents. One original is in memory at a time. */
export async function writeExhibits(
  flow: PageFlow,
  container: Container,
  dossier: Dossier,
  visit: Verification,
): Promise<void> {
  const read = (file: NamedFile) => readWholeEvidence(container, file.id);

  async function writePictures(row: NamedFile[]) {
    const captions = row.map(file => captionOf(dossier, file));
    flow.reserve(PICTURE_HEIGHT + GUTTER + flow.rowHeight(captions, PER_ROW));
    for (const [column, file] of row.entries()) {
      drawPicture(flow, column, await printable(await read(file)));
    }
    flow.y += PICTURE_HEIGHT + GUTTER / 4;
    flow.row(captions, PER_ROW);
    flow.y += GUTTER / 4;
  }

  for (const [kind, title] of [
    ['photo', 'Photos'],
    ['document', 'Documents'],
  ] as const) {
    const files = namedFiles(visit).filter(file => file.kind === kind);
    const pdfs = files.filter(({ mime }) => mime === 'application/pdf');
    const pictures = files.filter(file => !pdfs.includes(file));
    if (files.length > 0)
      flow.heading(
        title,
        pictures.length > 0 ? PICTURE_HEIGHT + 4 * GUTTER : undefined,
      );
    while (pictures.length > 0)
      await writePictures(pictures.splice(0, PER_ROW));
    for (const file of pdfs) {
      attach(flow, file, await read(file));
      flow.row([
        [
          ...captionOf(dossier, file),
          [
            "Attached to this report. Open it from your PDF reader's attachments.",
            TEXT.label,
          ],
        ],
      ]);
    }
  }
}
