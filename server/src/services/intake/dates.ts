import { DAY_MS, type SheetSettings } from '@doorproof/domain';
import { isExists } from 'date-fns/isExists';

export type DateOrder = NonNullable<SheetSettings['dateOrder']>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const LONGEST_DATE = 60;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const TIME = /[t ,]+\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function dateOf(year: string, month: string, day: string): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthIndex =
    month.length > 2
      ? MONTHS.findIndex(name => name.startsWith(month))
      : Number(month) - 1;
  if (
    fullYear.length !== 4 ||
    !isExists(Number(fullYear), monthIndex, Number(day))
  )
    return undefined;
  return `${fullYear}-${String(monthIndex + 1).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function partsOf(text: string): string[] {
  // A cell that has lost its date format shows a count of days.
  const written = /^[4-6]\d{4}(\.\d+)?$/.test(text)
    ? new Date(SPREADSHEET_EPOCH + Number(text) * DAY_MS).toISOString()
    : text.replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1-$2-$3');
  return (
    written
      .slice(0, LONGEST_DATE)
      .toLowerCase()
      .replace(TIME, '')
      .replace(WEEKDAY, '')
      .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
      .match(/\d+|\p{L}+/gu) ?? []
  );
}

/** The date that a text means with the day first, and with the month first. */
export function readingsOf(
  text: string,
): Record<DateOrder, string | undefined> {
  const [first = '', second = '', third = '', more] = partsOf(text);
  if (more || /^\d{4}$/.test(first)) {
    const date = more ? undefined : dateOf(first, second, third);
    return { dmy: date, mdy: date };
  }
  const [dmy, mdy] = [
    dateOf(third, second, first),
    dateOf(third, first, second),
  ];
  const namesMonth = /\D/.test(first + second);
  return namesMonth ? { dmy: dmy ?? mdy, mdy: dmy ?? mdy } : { dmy, mdy };
}

/** A column shows its order when some of its dates can be read only one way, and none only the other. */
export function orderShownBy(texts: string[]): DateOrder | undefined {
  const readings = [...new Set(texts)].map(readingsOf);
  const dayFirst = readings.some(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = readings.some(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dmy' : 'mdy';
}
