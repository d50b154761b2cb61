import {
  LIMITS,
  VISIT_TYPES,
  type ProblemCode,
  type User,
  type VisitType,
} from '@doorproof/domain';
import { readingsOf, type DateOrder } from './dates';

/** A cell's meaning, or why it has none. */
export type Read<Value> =
  { value: Value; fault?: never } | { value?: never; fault: ProblemCode };

export type Executive = Pick<User, 'id' | 'name' | 'email'>;

// Longer than any field may be, so that cutting a cell here hides nothing.
const LONGEST_CELL = 2 * LIMITS.text.note;
const NOTHING = /^(n\/?a|n\.a\.?|nil|null|none|nan|[-–—.]+)$/i;
const SPREADSHEET_ERROR =
  /^(#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|error!)|#{3,})$/i;
// "????" is left by saving in a Windows code page, and the rest by opening UTF-8 as one.
const LOST_LETTERS = /\?{3}|\uFFFD|à[¤¥]|Ã[\u0080-¿]|â€/;
// Such as 9.87654E+09. A small exponent, as a latitude may have, loses nothing.
const EXPONENT = /^\d([.,]\d+e\+?|e\+)0*([3-9]|[1-9]\d)$/i;

const VISIT_WORDS: Record<VisitType, RegExp> = {
  residence: /^(both|rv|r|res|resi|residence|residential|home|house|rcpv)$/,
  office:
    /^(both|ov|bv|ev|o|off|office|business|biz|shop|work|employment|ocpv|bcpv)$/,
};
const IDLE_WORDS = /^(and|cum|verification|visit|check|address|cpv|fi)$/;

/** The text alone, without odd spaces or the marks that make a spreadsheet keep leading zeros. */
export function tidy(cell: string): string {
  const text = cell
    .slice(0, LONGEST_CELL)
    .normalize('NFKC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, space => (/[\r\n]/.test(space) ? '\n' : ' '))
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1');
  return NOTHING.test(text) ? '' : text;
}

export function damageTo(text: string): ProblemCode | undefined {
  if (SPREADSHEET_ERROR.test(text)) return 'cell_error';
  if (EXPONENT.test(text)) return 'number_ruined';
  return LOST_LETTERS.test(text) ? 'letters_ruined' : undefined;
}

/** Undoes a number format: 9,876,543,210.00 was 9876543210. */
export const withoutNumberFormat = (text: string): string =>
  /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.0+)?$/.test(text)
    ? text.replace(/,|\.0+$/g, '')
    : text;

/** Takes the first of several numbers. */
export function readPhone(text: string): Read<string> {
  // A spreadsheet works +91-98765-43210 out as a sum.
  if (/^-\d+$/.test(text)) return { fault: 'number_ruined' };
  const [first = ''] = withoutNumberFormat(text).split(/[,;/\n]/);
  return { value: first.replace(/\p{Pd}/gu, '-') };
}

export function readDegrees(text: string): Read<number> {
  const value = Number(text.replace(',', '.').replace('−', '-'));
  return Number.isFinite(value) ? { value } : { fault: 'invalid' };
}

export function readVisitTypes(text: string): Read<VisitType[]> {
  const words = (
    text
      .toLowerCase()
      .replaceAll('.', '')
      .match(/[\p{L}\d]+/gu) ?? []
  ).filter(word => !IDLE_WORDS.test(word));
  const meant = words.map(word =>
    VISIT_TYPES.filter(type => VISIT_WORDS[type].test(word)),
  );
  return meant.length > 0 && meant.every(types => types.length > 0)
    ? { value: VISIT_TYPES.filter(type => meant.flat().includes(type)) }
    : { fault: 'visit_type_unknown' };
}

export function readDate(text: string, order?: DateOrder): Read<string> {
  const { dmy, mdy } = readingsOf(text);
  const value = order === 'mdy' ? (mdy ?? dmy) : (dmy ?? mdy);
  if (!value) return { fault: 'date_unreadable' };
  return !order && dmy && mdy && dmy !== mdy
    ? { fault: 'date_ambiguous' }
    : { value };
}

/** Finds an executive by name, email address or id. */
export function assigneeReader(
  executives: Executive[],
): (text: string) => Read<string> {
  const known = new Map<string, Read<string>>();
  for (const { id, name, email } of executives) {
    for (const key of new Set([id, email, tidy(name).toLowerCase()])) {
      known.set(
        key,
        known.has(key) ? { fault: 'assignee_ambiguous' } : { value: id },
      );
    }
  }
  return text => known.get(text.toLowerCase()) ?? { fault: 'assignee_unknown' };
}

/** Leaves out a town or a PIN that the address already has. */
export function joinAddress(parts: string[]): string {
  return parts
    .flatMap(part => part.split('\n'))
    .slice(0, LIMITS.text.address)
    .map(part =>
      withoutNumberFormat(part)
        .replace(/^(\d{3})[. ](\d{3})$/, '$1$2')
        .replace(/^, ?| ?,$/g, ''),
    )
    .reduce((address, part) => {
      const isPin = /^\d{6}$/.test(part);
      const isSaid = isPin
        ? address.includes(part)
        : address.toLowerCase().endsWith(`, ${part.toLowerCase()}`);
      return isSaid || !part
        ? address
        : `${address}${isPin ? ' ' : ', '}${part}`;
    });
}
