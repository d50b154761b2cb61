import { buffer } from 'node:stream/consumers';
import { isFinal } from '@doorproof/domain';
import PDFDocument from 'pdfkit';
import type { Container } from '../../../container';
import type { Dossier } from '../dossier';
import { PageFlow } from '../pdf/page-flow';
import { BODY, GUTTER, INK, TEXT } from '../pdf/print-style';
import { writeChecks } from './checks';
import { writeExhibits } from './exhibits';
import { localTime } from './local-time';
import { writeLocation } from './whereabouts';
import {
  titleOf,
  writeAnswers,
  writeLetterhead,
  writeOutcome,
  writeRequest,
} from './summary';

/** Pages get separated, so each one says what it belongs to and whether that is final. */
function markPages({ pdf, type }: PageFlow, dossier: Dossier) {
  const { count } = pdf.bufferedPageRange();
  const { reference } = dossier.case;
  const origin = `${reference} · Made ${localTime(dossier, dossier.madeAt)} · Times are ${dossier.agency.timeZone}`;
  const foot = BODY.y + BODY.height + GUTTER;
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const number = `Page ${page + 1} of ${count}`;
    type.draw(origin, TEXT.fine, BODY.x, foot);
    type.draw(
      number,
      TEXT.fine,
      BODY.x + BODY.width - type.widthOf(number, TEXT.fine),
      foot,
    );
    if (!isFinal(dossier.case) && page > 0) {
      type.draw(
        'NOT FINAL',
        { ...TEXT.heading, color: INK.amber },
        BODY.x,
        BODY.y / 2,
      );
    }
  }
}

/** The PDF that goes to the client, about the case's latest accepted attempt. */
export async function renderReport(
  container: Container,
  dossier: Dossier,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: 'en-IN',
    pdfVersion: '1.7',
    info: {
      Title: `${titleOf(dossier)} ${dossier.case.reference}`,
      Author: dossier.agency.name,
      Creator: 'Doorproof',
      CreationDate: dossier.madeAt,
    },
  });
  const flow = new PageFlow(pdf);
  const visit = dossier.attempts.at(-1);

  writeLetterhead(flow, dossier);
  if (visit) writeOutcome(flow, dossier, visit);
  writeRequest(flow, dossier);
  if (visit) {
    writeAnswers(flow, visit);
    await writeLocation(flow, dossier, visit, container.mapFolder);
    writeChecks(flow, dossier, visit);
    await writeExhibits(flow, container, dossier, visit);
  }
  markPages(flow, dossier);
  pdf.end();
  return buffer(pdf);
}
