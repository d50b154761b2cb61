import {
  buildReport,
  english,
  isApproximate,
  type ReportRange,
  type Tally,
} from '@doorproof/domain';
import {
  dayOf,
  isWithin,
  type CaseRecord,
  type Handlers,
  type Records,
} from './records';

const casesIn = (records: Records, { from, to, client }: ReportRange) =>
  [...records.cases.values()].filter(
    found =>
      isWithin(dayOf(records, found.statusChangedAt), from, to) &&
      (!client || found.client === client),
  );

function tallyOf(records: Records, counted: CaseRecord): Tally {
  const submittedAt = records.events
    .filter(
      ({ caseId, action }) => caseId === counted.id && action === 'submit',
    )
    .at(-1)?.at;
  const { assigneeId, status, outcome, flagCodes, pinPrecision } = counted;
  const holds = [
    status,
    outcome,
    ...flagCodes,
    flagCodes.includes('location_mismatch') &&
      isApproximate(pinPrecision) &&
      'approximate_mismatch',
    submittedAt && dayOf(records, submittedAt) <= counted.dueDate && 'on_time',
  ].filter(Boolean);
  return {
    assigneeId,
    sums: {
      ...Object.fromEntries(holds.map(measure => [measure, 1])),
      turnaround_ms: submittedAt
        ? Date.parse(submittedAt) - Date.parse(counted.createdAt)
        : 0,
    },
  };
}

export const reportHandlers: Handlers = {
  getReport: ({ records, query }) =>
    buildReport(
      casesIn(records, query).map(counted => tallyOf(records, counted)),
      [...records.accounts.values()],
    ),

  mailExport: () => ({ accepted: true }),

  exportCsv({ records, query }) {
    const rows = casesIn(records, query).map(
      ({ reference, status }) =>
        `${reference},${english(`status.${status}`)}\r\n`,
    );
    return Buffer.from(`\uFEFFReference,Status\r\n${rows.join('')}`);
  },
};
