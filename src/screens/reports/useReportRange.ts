import { check, reportRangeSchema, type ReportRange } from '@doorproof/domain';
import { useState } from 'react';
import { useDates } from '../../hooks';

export const PERIODS = [
  'today',
  'yesterday',
  'week',
  'month',
  'lastMonth',
  'custom',
] as const;
type Period = (typeof PERIODS)[number];
type Days = Pick<ReportRange, 'from' | 'to'>;

const monthUpTo = (to: string): Days => ({
  from: to.replace(/\d\d$/, '01'),
  to,
});

/** The days and the client that the report covers. */
export function useReportRange() {
  const { today, fromToday } = useDates();
  const [period, setPeriod] = useState<Period>('today');
  const [custom, setCustom] = useState<Days>({ from: today, to: today });
  const [client, setClient] = useState<string>();

  const daysOf: Record<Period, Days> = {
    today: { from: today, to: today },
    yesterday: { from: fromToday(-1), to: fromToday(-1) },
    week: { from: fromToday(-6), to: today },
    month: monthUpTo(today),
    lastMonth: monthUpTo(fromToday(-Number(today.slice(-2)))),
    custom,
  };
  const range: ReportRange = { ...daysOf[period], client };
  const checked = check(reportRangeSchema, range);

  return {
    range,
    period,
    problems: checked.ok ? [] : checked.problems,
    setClient,
    setDays: (days: Partial<Days>) => setCustom({ ...custom, ...days }),
    choosePeriod(next: Period) {
      setCustom(daysOf[period]);
      setPeriod(next);
    },
  };
}
