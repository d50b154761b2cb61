import {
  EXPORT_LIMITS,
  exportFileName,
  MB,
  Refusal,
  ROUTES,
  supervises,
  type ReportRange,
} from '@doorproof/domain';
import type { Context } from '../../container';
import { inTransaction } from '../../db/in-transaction';
import { enqueue, type Job } from '../../jobs/enqueue';
import { spend } from '../accounts/rate-limits';
import { organisationOf, readUser } from '../accounts/user-rows';
import type { Mail } from '../mail/mailer';
import { caseCsv } from './case-csv';
import { exportBatches } from './export-rows';
import { recordExport } from './record-export';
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

async function exportMail(context: Context, range: ReportRange): Promise<Mail> {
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

export async function queueExportMail(
  context: Context,
  range: ReportRange,
): Promise<void> {
  const userId = context.caller.id;
  await spend(context, [['exportMailsByAccount', userId]]);
  await inTransaction(context, async within => {
    await enqueue(within.db, 'mailExport', { userId, range });
    await recordExport(within, 'mail', range);
  });
}

export const mailExport: Job<'mailExport'> = async (
  container,
  { userId, range },
) => {
  const user = await readUser(container.db, userId);
  // A mail outage can outlast the user's right to the data.
  if (user.active && supervises(user.role)) {
    const { timeZone } = await organisationOf(container.db, user);
    const context = { ...container, caller: { ...user, timeZone } };
    await container.mailer.send(await exportMail(context, range));
  }
};
