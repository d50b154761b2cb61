import { ERROR_TEXTS } from './error-texts';
import { FLAG_TEXTS } from './flag-texts';
import { LABELS } from './labels';
import { PROBLEM_TEXTS } from './problem-texts';
import { SHEET_TEXTS } from './sheet-texts';

/** The English that the server and the app share, in i18next's format. */
export const TERMS = {
  ...LABELS,
  ...FLAG_TEXTS,
  problem: { ...PROBLEM_TEXTS, ...SHEET_TEXTS },
  error: ERROR_TEXTS,
};

type Terms = typeof TERMS;
export type TermKey = {
  [Group in keyof Terms]: `${Group}.${keyof Terms[Group] & string}`;
}[keyof Terms];
export type ProblemCode = keyof Terms['problem'];
export type ErrorCode = keyof Terms['error'];
export type TermValues = Record<string, string | number>;
export type Translate = (key: TermKey, values?: TermValues) => string;

const TEXT_BY_KEY = new Map(
  Object.entries(TERMS).flatMap(([group, texts]) =>
    Object.entries<string>(texts).map(([name, text]) => [
      `${group}.${name}`,
      text,
    ]),
  ),
);

export const english: Translate = (key, values) => {
  const text = TEXT_BY_KEY.get(key) ?? key;
  return values
    ? text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]))
    : text;
};
