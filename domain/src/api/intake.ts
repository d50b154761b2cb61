import * as z from 'zod';
import { LIMITS, MB } from '../limits';
import { VISIT_TYPES } from '../model/case';
import {
  calendarDate,
  count,
  id,
  latitude,
  longitude,
  text,
} from '../model/fields';
import { TERMS, type ProblemCode } from '../wording/translate';
import { newCaseSchema } from './cases';
import { valuesSchema } from './errors';
import type { Route } from './route';

export const SHEET_LIMITS = {
  bytes: 10 * MB,
  unpackedBytes: 50 * MB,
  columns: 200,
};

/** What a column can hold. `address` serves both types of visit, and the next two one each. */
export const SHEET_FIELDS = [
  'customerName',
  'customerPhone',
  'visitType',
  'address',
  'residenceAddress',
  'officeAddress',
  'clientReference',
  'client',
  'dueDate',
  'assigneeId',
  'instructions',
  'addrLat',
  'addrLon',
] as const;
export type SheetField = (typeof SHEET_FIELDS)[number];

const mappingSchema = z
  .array(z.enum([...SHEET_FIELDS, 'unused']))
  .max(SHEET_LIMITS.columns);
/** What each column holds, from the left. */
export type SheetMapping = z.infer<typeof mappingSchema>;

const headingsSchema = z
  .array(text(LIMITS.text.note))
  .max(SHEET_LIMITS.columns);

const hiddenColumnsSchema = z
  .array(count)
  .max(SHEET_LIMITS.columns)
  .default([])
  .describe(
    'Columns that the workbook hides, from 0. Only a `mapping` puts one to use',
  );

const sheetSettingsSchema = z.object({
  client: text(LIMITS.text.name).optional().describe('For rows that give none'),
  dueDate: calendarDate.optional().describe('For rows that give none'),
  visitType: z.enum(VISIT_TYPES).optional().describe('For rows that give none'),
  dateOrder: z
    .enum(['dmy', 'mdy'])
    .optional()
    .describe('How to read 03/04/2031'),
  mapping: mappingSchema.optional(),
});
export type SheetSettings = z.infer<typeof sheetSettingsSchema>;

// One problem for a row, since one for each of a sheet's two million cells would take a gigabyte.
const cellsSchema = z
  .custom<string[]>(
    cells =>
      Array.isArray(cells) &&
      cells.length <= SHEET_LIMITS.columns &&
      cells.every(cell => typeof cell === 'string'),
  )
  .meta({
    type: 'array',
    items: { type: 'string' },
    maxItems: SHEET_LIMITS.columns,
  });

const sheetLineSchema = z.object({
  line: count.describe('The number that a spreadsheet shows beside the row'),
  cells: cellsSchema,
});
export type SheetLine = z.infer<typeof sheetLineSchema>;

const cellProblemSchema = z.object({
  field: z.string(),
  code: z.enum(Object.keys(TERMS.problem) as ProblemCode[]),
  values: valuesSchema.optional(),
  message: z.string(),
  column: z.string().nullable().describe('Its heading, or else its letter'),
  columnIndex: count.nullable(),
});
export type CellProblem = z.infer<typeof cellProblemSchema>;

const sheetRowSchema = sheetLineSchema.extend({
  case: newCaseSchema
    .partial()
    .describe(
      'What could be read. The same case gets the same id, until it is cancelled',
    ),
  problems: z.array(cellProblemSchema),
});
/** One case. A line that asks for both visits gives two rows. */
export type SheetRow = z.infer<typeof sheetRowSchema>;

const sheetReadingSchema = z.object({
  rows: z.array(sheetRowSchema),
  headings: z.array(z.string()),
  hiddenColumns: hiddenColumnsSchema,
  mapping: mappingSchema,
  dateOrder: sheetSettingsSchema.shape.dateOrder,
  usualClient: z
    .string()
    .nullable()
    .describe('Who last sent a sheet with these headings'),
});
export type SheetReading = z.infer<typeof sheetReadingSchema>;

const workloadSchema = z.object({
  id,
  name: z.string(),
  open: count,
  centre: z.object({ lat: latitude, lon: longitude }).nullable(),
});
export type Workload = z.infer<typeof workloadSchema>;

/** A for 0 and AA for 26, as a spreadsheet heads its columns. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

export const INTAKE_ROUTES = {
  previewSheet: {
    method: 'post',
    path: '/cases/import',
    summary: 'Read a CSV or Excel sheet into cases. Nothing is stored',
    access: 'supervisor',
    form: sheetSettingsSchema.extend({
      mapping: z
        .string()
        .transform(list => list.split(','))
        .pipe(mappingSchema)
        .optional()
        .describe('What each column holds, or `unused`, joined by commas'),
      tab: z.string().optional().describe('Which tab of a workbook to read'),
      hidden: z
        .literal('include')
        .optional()
        .describe('Read hidden and filtered-out rows too'),
    }),
    maxBytes: SHEET_LIMITS.bytes,
    reply: sheetReadingSchema.extend({
      tab: z.string(),
      tabs: z.array(z.string()),
      hiddenRows: count.describe(
        'Hidden or filtered-out rows that were left out',
      ),
    }),
  },
  previewLines: {
    method: 'post',
    path: '/cases/import/lines',
    summary: "Read a sheet's lines again, corrected or with other settings",
    access: 'supervisor',
    body: sheetSettingsSchema.extend({
      headings: headingsSchema,
      hiddenColumns: hiddenColumnsSchema,
      lines: z.array(sheetLineSchema).max(LIMITS.importRows),
    }),
    maxBytes: 2 * SHEET_LIMITS.bytes,
    reply: sheetReadingSchema,
  },
  rememberMapping: {
    method: 'post',
    path: '/cases/import/mappings',
    summary: "Remember what the columns of a client's sheets hold",
    access: 'supervisor',
    body: z.object({
      client: text(LIMITS.text.name),
      headings: headingsSchema,
      hiddenColumns: hiddenColumnsSchema,
      mapping: mappingSchema,
    }),
    status: 204,
  },
  sheetTemplate: {
    method: 'get',
    path: '/cases/import/template.xlsx',
    summary: 'An empty sheet with the usual headings',
    access: 'supervisor',
    produces:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  listWorkloads: {
    method: 'get',
    path: '/workloads',
    summary: 'How many open cases each executive has, and their centre',
    access: 'supervisor',
    reply: z.object({ executives: z.array(workloadSchema) }),
  },
} as const satisfies Record<string, Route>;
