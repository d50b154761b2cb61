import {
  describePoint,
  english,
  LIMITS,
  MB,
  pointOf,
  type Verification,
} from '@doorproof/domain';
import { attempt, chunk, partition } from 'es-toolkit';
import type { Container } from '../../../container';
import { readWholeEvidence } from '../../attachments/read-evidence';
import { openPicture, shrinkPicture } from '../../media/pictures';
import { namedFiles, type Dossier, type NamedFile } from '../dossier';
import { columnOf, type Block, type PageFlow } from '../pdf/page-flow';
import { GUTTER, INK, TEXT } from '../pdf/print-style';
import { localTime } from './local-time';

const PICTURE_HEIGHT = 184;
const PER_ROW = 2;
const { longEdgePx } = LIMITS.photo;

const SECTIONS = [
  ['photo', 'Photos'],
  ['document', 'Documents'],
] as const;
const ATTACHED =
  "Attached to this report. Open it from your PDF reader's attachments.";

/** As the app's own photos are, which therefore go in without being decoded. */
const isReadyToPrint = (bytes: Buffer): Promise<boolean> =>
  openPicture(bytes)
    .metadata()
    .then(
      ({ format, orientation = 1, width, height }) =>
        format === 'jpeg' &&
        orientation === 1 &&
        Math.max(width, height) <= longEdgePx &&
        bytes.length <= MB,
      () => false,
    );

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

async function drawPicture(
  { pdf, type, y }: PageFlow,
  column: number,
  original: Buffer,
) {
  const { x, width } = columnOf(column, PER_ROW);
  // PDFKit reads fewer kinds of JPEG than sharp does, and throws on the rest.
  const place = (jpeg: Buffer) =>
    attempt(() =>
      pdf.image(jpeg, x, y, {
        fit: [width, PICTURE_HEIGHT],
        align: 'center',
        valign: 'center',
      }),
    )[1];

  pdf.rect(x, y, width, PICTURE_HEIGHT).fill(INK.quiet);
  if ((await isReadyToPrint(original)) && place(original)) {
    return;
  }
  const copy = await shrinkPicture(original, longEdgePx);
  if (!copy || !place(copy)) {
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
      await drawPicture(flow, column, await read(file));
    }
    flow.y += PICTURE_HEIGHT + GUTTER / 4;
    flow.row(captions, PER_ROW);
    flow.y += GUTTER / 4;
  }

  for (const [kind, title] of SECTIONS) {
    const files = namedFiles(visit).filter(file => file.kind === kind);
    const [pdfs, pictures] = partition(
      files,
      ({ mime }) => mime === 'application/pdf',
    );
    if (files.length > 0) {
      flow.heading(
        title,
        pictures.length > 0 ? PICTURE_HEIGHT + 4 * GUTTER : undefined,
      );
    }
    for (const row of chunk(pictures, PER_ROW)) {
      await writePictures(row);
    }
    for (const file of pdfs) {
      attach(flow, file, await read(file));
      flow.row([[...captionOf(dossier, file), [ATTACHED, TEXT.label]]]);
    }
  }
}
