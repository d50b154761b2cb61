import {
  EXPORT_LIMITS,
  exportFileName,
  MB,
  Refusal,
  ROUTES,
  type ReportRange,
} from '@doorproof/domain';
import type { Context } from '../../container';
import type { Mail } from '../mail/mailer';
import { caseCsv } from './case-csv';
import { exportBatches } from './export-rows';
import { casesInRange } from './report-scope';

// Encoding adds a third, and many mail servers stop at 20 MB.
const MOST_BYTES = 14 * MB;

/** Null when it is too large for mail. */
async function mailableCsv(
  context: Context,
  range: ReportRange,
): Promise<Buffer | null> {
  const cases = casesInRange(context.db, context.caller, range);
  const pieces: Buffer[] = [];
  let bytes = 0;
  try {
    for await (const text of caseCsv(
      await exportBatches(context, cases, EXPORT_LIMITS.mail),
    )) {
      bytes += Buffer.byteLength(text);
      if (bytes > MOST_BYTES) {
        return null;
      }
      pieces.push(Buffer.from(text));
    }
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
  return Buffer.concat(pieces);
}

export async function exportMail(
  context: Context,
  range: ReportRange,
): Promise<Mail> {
  const { caller, publicUrl } = context;
  const content = await mailableCsv(context, range);
  const period = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  }).formatRange(new Date(range.from), new Date(range.to));
  const cases = range.client ? `${range.client} cases` : 'cases';
  const news = content
    ? `The CSV of ${cases} for ${period} is attached. It holds customers' details, so share it with care.`
    : `The CSV of ${cases} for ${period} is too large for mail. Download it from Reports, at ${new URL('/desk/reports', publicUrl).href}`;
  return {
    to: caller.email,
    subject: `Doorproof cases, ${period}`,
    text: `Hello ${caller.name},\n\n${news}\n`,
    attachments: content
      ? [
          {
            filename: exportFileName(range, 'csv'),
            contentType: ROUTES.exportCsv.produces,
            content,
          },
        ]
      : [],
  };
}
