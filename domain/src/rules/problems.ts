import type * as z from 'zod';
import {
  english,
  type ProblemCode,
  type TermValues,
  type Translate,
} from '../wording/translate';

/** What is wrong with one field, in a form that any language can word. */
export interface Problem {
  field: string;
  code: ProblemCode;
  values?: TermValues;
}

export const describeProblem = (
  problem: Omit<Problem, 'field'>,
  translate: Translate = english,
): string => translate(`problem.${problem.code}`, problem.values);

/** The first message for each field at fault. */
export const messagesByField = (
  problems: readonly Problem[],
  translate: Translate = english,
): Record<string, string> =>
  Object.fromEntries(
    [...problems]
      .reverse()
      .map(problem => [problem.field, describeProblem(problem, translate)]),
  );

function explainIssue(issue: z.core.$ZodIssue): Omit<Problem, 'field'> {
  if (issue.code === 'custom' && issue.params) {
    return issue.params as Omit<Problem, 'field'>;
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  if (issue.code === 'too_big') {
    const values = { max: Number(issue.maximum) };
    if (issue.origin === 'array') {
      return { code: 'too_many', values };
    }
    return { code: issue.origin === 'string' ? 'too_long' : 'too_big', values };
  }
  if (issue.code === 'too_small' && issue.inclusive) {
    return issue.origin === 'array'
      ? { code: 'required' }
      : { code: 'too_small', values: { min: Number(issue.minimum) } };
  }
  const isDate =
    issue.code === 'invalid_format' && issue.format.startsWith('date');
  return { code: isDate ? 'invalid_date' : 'invalid' };
}

export type Checked<Value> =
  { ok: true; value: Value } | { ok: false; problems: Problem[] };

export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return { ok: true, value: result.data };
  }
  const problems = result.error.issues.map(issue => ({
    field: issue.path.join('.'),
    ...explainIssue(issue),
  }));
  return { ok: false, problems };
}
