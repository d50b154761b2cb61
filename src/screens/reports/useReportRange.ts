import { check, reportRangeSchema, type ReportRange } from '@doorproof/domain';
import { useDates } from '../../hooks';
import type { TabProps } from '../../types/routes';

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

/** The days and the client that the report covers. They are route params, so that they can be bookmarked. */
export function useReportRange({ route, navigation }: TabProps<'Reports'>) {
  const { today, fromToday } = useDates();
  const { from = today, to = today, client, ...view } = route.params ?? {};
  const period = PERIODS.find(name => name === view.period) ?? 'today';

  const daysOf: Record<Period, Days> = {
    today: { from: today, to: today },
    yesterday: { from: fromToday(-1), to: fromToday(-1) },
    week: { from: fromToday(-6), to: today },
    month: monthUpTo(today),
    lastMonth: monthUpTo(fromToday(-Number(today.slice(-2)))),
    custom: { from, to },
  };
  const range: ReportRange = { ...daysOf[period], client };
  const checked = check(reportRangeSchema, range);

  return {
    range,
    period,
    problems: checked.ok ? [] : checked.problems,
    change: (changes: Partial<ReportRange>) => navigation.setParams(changes),
    choosePeriod: (next: Period) =>
      navigation.replaceParams({
        ...view,
        client,
        period: next,
        ...(next === 'custom' && daysOf[period]),
      }),
  };
}
