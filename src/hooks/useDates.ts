import { MINUTE_MS } from '@doorproof/domain';
import { lruMemoize } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, pickLanguage } from '../i18n';
import { selectOrganisation, useAppSelector } from '../redux';
import { usePlatform } from './usePlatform';

const DAYS_IN_WEEK = 7;

// Canadian English writes YYYY-MM-DD. A formatter is slow to make, and every row of a list asks.
const dayFormatIn = lruMemoize(
  (timeZone: string | undefined) =>
    new Intl.DateTimeFormat('en-CA', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Words for calendar dates (YYYY-MM-DD) and ISO instants. Today is the organisation's. */
export function useDates() {
  const { t, i18n } = useTranslation();
  const { clock } = usePlatform();
  const locale = LANGUAGES[pickLanguage([i18n.language])].dates;
  const timeZone = useAppSelector(state => selectOrganisation(state)?.timeZone);
  const today = dayFormatIn(timeZone).format(clock.now());

  const written = (pattern: string) => (when: string | number) =>
    format(typeof when === 'string' ? parseISO(when) : when, pattern, {
      locale,
    });
  const shortDate = written('d MMM');
  const fullDate = written('d MMM yyyy');
  const daysUntil = (date: string) =>
    differenceInCalendarDays(parseISO(date), parseISO(today));

  return {
    today,
    daysUntil,
    fromToday: (days: number) =>
      format(addDays(parseISO(today), days), 'yyyy-MM-dd'),
    day: written('d'),
    month: written('MMM'),
    shortDate,
    date: fullDate,
    range: (from: string, to: string) =>
      from === to
        ? fullDate(to)
        : t('common.dateRange', {
            from: isSameYear(parseISO(from), parseISO(to))
              ? shortDate(from)
              : fullDate(from),
            to: fullDate(to),
          }),
    time: written('p'),
    dateTime: written('d MMM yyyy, p'),
    ago(instant: string | number): string {
      const then = new Date(instant).getTime();
      return clock.now() - then < MINUTE_MS
        ? t('common.justNow')
        : formatDistanceStrict(then, clock.now(), { addSuffix: true, locale });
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
        : t('common.due.on', { date: shortDate(date) });
    },
  };
}
