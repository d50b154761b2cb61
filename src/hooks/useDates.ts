import { DAY_MS, HOUR_MS, MINUTE_MS } from '@doorproof/domain';
import { lruMemoize } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { selectOrganisation, useAppSelector } from '../redux';
import { knownZone, wallClock } from '../services/wall-clock';
import { usePlatform } from './usePlatform';

const DAYS_IN_WEEK = 7;
const SPANS = [
  { unit: 'days', ms: DAY_MS },
  { unit: 'hours', ms: HOUR_MS },
  { unit: 'minutes', ms: MINUTE_MS },
] as const;

// A formatter is slow to make, and every row of a list asks.
const writersIn = lruMemoize(
  (locale: string, timeZone: string | undefined, isNamed: boolean) => {
    function writer(parts: Intl.DateTimeFormatOptions) {
      const formatter = new Intl.DateTimeFormat(locale, parts);
      return (when: string | number) =>
        formatter.format(typeof when === 'string' ? parseISO(when) : when);
    }
    const shortDate = { day: 'numeric', month: 'short' } as const;
    const date = { ...shortDate, year: 'numeric' } as const;
    return {
      day: writer({ day: 'numeric' }),
      month: writer({ month: 'short' }),
      shortDate: writer(shortDate),
      date: writer(date),
      dateTime: writer({
        ...date,
        hour: 'numeric',
        minute: '2-digit',
        timeZone,
        ...(isNamed && { timeZoneName: 'short' }),
      }),
    };
  },
);

/**
 * Words for calendar dates (YYYY-MM-DD) and ISO instants. Today and all times are the organisation's,
 * as in its reports. A time names its zone unless the device is known to keep the same.
 */
export function useDates() {
  const { t, i18n } = useTranslation();
  const { clock } = usePlatform();
  const timeZone = useAppSelector(state => selectOrganisation(state)?.timeZone);
  const zone = knownZone(timeZone);
  const now = clock.now();
  const { day: today, offsetMinutes } = wallClock(zone, now);
  const isElsewhere = offsetMinutes !== -new Date(now).getTimezoneOffset();
  const write = writersIn(i18n.language, zone, isElsewhere || !zone);

  const daysUntil = (date: string) =>
    differenceInCalendarDays(parseISO(date), parseISO(today));

  return {
    ...write,
    today,
    daysUntil,
    fromToday: (days: number) =>
      lightFormat(addDays(parseISO(today), days), 'yyyy-MM-dd'),
    range: (from: string, to: string) =>
      from === to
        ? write.date(to)
        : t('common.dateRange', {
            from: isSameYear(parseISO(from), parseISO(to))
              ? write.shortDate(from)
              : write.date(from),
            to: write.date(to),
          }),
    ago(instant: string | number): string {
      const elapsedMs = clock.now() - new Date(instant).getTime();
      const span = SPANS.find(({ ms }) => elapsedMs >= ms);
      return span
        ? t(`common.ago.${span.unit}`, {
            count: Math.floor(elapsedMs / span.ms),
          })
        : t('common.ago.moment');
    },
    due(date: string): string {
      const days = daysUntil(date);
      if (days < 0) {
        return t('common.due.overdue', { count: -days });
      }
      if (days <= 1) {
        return t(days === 0 ? 'common.due.today' : 'common.due.tomorrow');
      }
      return days < DAYS_IN_WEEK
        ? t('common.due.inDays', { count: days })
        : t('common.due.on', { date: write.shortDate(date) });
    },
  };
}
