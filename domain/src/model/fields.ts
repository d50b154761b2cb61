import * as z from 'zod';
import type { ProblemCode, TermValues } from '../wording/translate';

export const textLength = (text: string): number => [...text.trim()].length;

/** Options for a refinement whose failure is reported as the given problem. */
export const failsAs = (code: ProblemCode, values?: TermValues) => ({
  params: { code, values },
});

// PostgreSQL refuses NUL and lone surrogates, and no other control character is meant as text.
const UNSTORABLE = /[^\t\n\r -\uD7FF\uE000-\u{10FFFF}]/gu;

export const text = (max: number) =>
  z
    .string()
    .overwrite(value => value.replace(UNSTORABLE, '').trim())
    .refine(value => textLength(value) <= max, failsAs('too_long', { max }))
    .meta({ maxLength: max });

export const requiredText = (max: number) =>
  text(max).refine(value => value !== '', failsAs('required'));

/** Left out and null both read as null. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

/** A form sends a choice that was not made as an empty text, which reads as null too. */
export const optionalChoice = <const Value extends string>(
  values: readonly Value[],
) =>
  z
    .preprocess(
      (value: Value | '' | null) => (value === '' ? null : value),
      z.enum(values).nullable(),
    )
    .default(null);

export const blankAsNull = (max: number) =>
  text(max)
    .nullable()
    .overwrite(value => value || null);

export const optionalText = (max: number) => blankAsNull(max).default(null);

export const id = z.guid().toLowerCase();
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const count = z.int().min(0);
/** No fix is worse than the way round the world. */
export const accuracyM = z.number().min(0).max(40_000_000);

/** A query or a form brings a number as text. */
export const numberAsText = <Schema extends z.ZodType<number, number>>(
  schema: Schema,
) =>
  z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && value.trim() ? Number(value) : value,
    schema,
  );

const isPlausibleYear = (value: string) => /^(19|2\d)/.test(value);

// One spelling for each instant, so that equal ones compare and hash as equal.
const inUtc = (value: string) => new Date(value).toJSON() ?? value;

export const instant = z.iso
  .datetime({ offset: true })
  .overwrite(inUtc)
  .refine(isPlausibleYear, failsAs('invalid_date'));

export const calendarDate = z.iso
  .date()
  .refine(isPlausibleYear, failsAs('invalid_date'));

export const email = requiredText(254)
  .toLowerCase()
  .refine(value => z.regexes.email.test(value), failsAs('invalid_email'));

function isPhoneNumber(value: string): boolean {
  const digits = value.replace(/\D/g, '').length;
  return /^\(?\+?[\d\s().-]+$/.test(value) && digits >= 6 && digits <= 15;
}

export const phoneNumber = requiredText(30).refine(
  isPhoneNumber,
  failsAs('invalid_phone'),
);
