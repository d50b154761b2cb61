import * as z from 'zod';
import { LIMITS } from '../limits';
import { OUTCOMES } from './answers';
import { CASE_STATUSES } from './case';
import { calendarDate, count, failsAs, id, text } from './fields';
import { FLAG_CODES } from './flag';

/** The organisation's own days, both ends included. */
export const reportRangeSchema = z
  .object({
    from: calendarDate,
    to: calendarDate,
    client: text(LIMITS.text.name).optional(),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    ...failsAs('range_reversed'),
    when: ({ issues }) => issues.length === 0,
  });
export type ReportRange = z.infer<typeof reportRangeSchema>;

const share = z.number().min(0).max(1);

const figuresSchema = z.object({
  total: count,
  byStatus: z.record(z.enum(CASE_STATUSES), count),
  byOutcome: z.record(z.enum(OUTCOMES), count),
  byFlag: z
    .partialRecord(z.enum(FLAG_CODES), count)
    .describe('Only the flags that were raised'),
  locationMismatch: z.object({
    flagged: count,
    approximate: count.describe(
      'Of those flagged, the cases whose pin was only approximate',
    ),
    total: count.describe('The counted cases that have an accepted visit'),
    share,
  }),
  onTime: z
    .object({ count, share })
    .describe('Visits that reached the server by the end of their due date'),
  turnaroundMs: z
    .number()
    .nullable()
    .describe(
      "The mean time from a case's creation to its visit reaching the server",
    ),
});
export type Figures = z.infer<typeof figuresSchema>;

export const reportSchema = figuresSchema
  .extend({
    executives: z.array(figuresSchema.extend({ id, name: z.string() })),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

/** What an export's entry in the activity log gives as its `file`. */
export const EXPORT_KINDS = [
  'mail',
  'csv',
  'sheet',
  'zip',
  'pdf',
  'evidence',
] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export function exportFileName(
  { from, to, client = '' }: ReportRange,
  extension: string,
): string {
  const words = client.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${['cases', ...words, from, 'to', to].join('-')}.${extension}`;
}
