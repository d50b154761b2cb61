import {
  CONTACT_FIELDS,
  describeAnswer,
  HOUR_MS,
  TERMS,
  type Answers,
} from '@doorproof/domain';
import type { ExportRow } from './export-rows';

export type ExportCell = string | number | null;

export interface ExportColumn {
  heading: string;
  cell: (row: ExportRow) => ExportCell;
  /** How Excel lays it out. Dates are YYYY-MM-DD, and times add HH:MM in the organisation's zone. */
  kind?: 'date' | 'time' | 'prose';
}

const column = (
  heading: string,
  cell: ExportColumn['cell'],
  kind?: ExportColumn['kind'],
): ExportColumn => ({ heading, cell, kind });

const answer = (field: keyof Answers, kind?: 'prose') =>
  column(
    TERMS.answer[field],
    row => {
      const value = row[field];
      return value === null || typeof value === 'number'
        ? value
        : describeAnswer(row as Answers, field);
    },
    kind,
  );

const yesOrNo = (value: boolean | null) =>
  value === null ? null : TERMS.choice[value ? 'yes' : 'no'];

const toTenths = (value: number | null) => value && Math.round(value * 10) / 10;

/** The columns of both the CSV and the Excel sheet. */
export const EXPORT_COLUMNS: readonly ExportColumn[] = [
  column('Reference', row => row.reference),
  column('Client', row => row.client),
  column('Client reference', row => row.clientReference),
  column('Customer name', row => row.customerName),
  column('Phone', row => row.customerPhone),
  column('Visit type', row => TERMS.visitType[row.visitType]),
  column('Address', row => row.address, 'prose'),
  column('Status', row => TERMS.status[row.status]),
  answer('outcome'),
  answer('reasonCode'),
  answer('remarks', 'prose'),
  ...CONTACT_FIELDS.map(field => answer(field)),
  column('Executive', row => row.executive),
  column('Created', row => row.created, 'time'),
  column('Due date', row => row.dueDate, 'date'),
  column('Visit received', row => row.submitted, 'time'),
  column('Status since', row => row.statusChanged, 'time'),
  column('Turnaround (hours)', row =>
    toTenths(row.turnaroundMs && row.turnaroundMs / HOUR_MS),
  ),
  column('On time', row => yesOrNo(row.onTime)),
  column('Attempt', row => row.attempt),
  column('Latitude', row => row.gpsLat),
  column('Longitude', row => row.gpsLon),
  column('Accuracy (m)', row => toTenths(row.gpsAccuracyM)),
  column('Distance from pin (m)', row => toTenths(row.distanceM)),
  column('Location mismatch', row => yesOrNo(row.locationMismatch)),
  column('Pin', row => TERMS.precision[row.pinPrecision]),
  column(
    'Flags',
    row => row.flagCodes.map(code => TERMS.flag[code]).join(', '),
    'prose',
  ),
  column('Review note', row => row.reviewNote, 'prose'),
];
