import * as z from 'zod';
import { MB } from '../limits';
import {
  describeProblem,
  messagesByField,
  type Problem,
} from '../rules/problems';
import { ERRORS_BY_STATUS } from '../wording/error-texts';
import { english, type ErrorCode, type TermValues } from '../wording/translate';

export const valuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.number()]),
);

/** Codes are plain strings here, because a newer server may know more of them than the app. */
export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      values: valuesSchema.optional(),
      fields: z.record(z.string(), z.string()).optional(),
      problems: z
        .array(
          z.object({
            field: z.string(),
            code: z.string(),
            values: valuesSchema.optional(),
          }),
        )
        .optional(),
    }),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

interface RefusalDetails {
  values?: TermValues;
  problems?: readonly Problem[];
  /** More of the reply, beside `error`. */
  beside?: object;
  retryAfterS?: number;
}

/** A request that the API turns down, with the reply that says why. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: RefusalDetails;

  constructor(code: ErrorCode, details: RefusalDetails = {}) {
    const [only, second] = details.problems ?? [];
    super(
      only && !second && isSentenceAboutFile(only)
        ? describeProblem(only)
        : english(`error.${code}`, details.values),
    );
    this.code = code;
    this.details = details;
    this.status = Number(
      Object.entries(ERRORS_BY_STATUS).find(([, texts]) => code in texts)?.[0],
    );
  }

  static invalid(...problems: Problem[]): Refusal {
    return new Refusal('validation', { problems });
  }

  static tooLarge(limitBytes: number): Refusal {
    return new Refusal('too_large', {
      values: { limit: `${limitBytes / MB} MB` },
    });
  }

  get body(): ErrorBody {
    const { values, problems, beside } = this.details;
    return {
      ...beside,
      error: {
        code: this.code,
        message: this.message,
        values,
        fields: problems && messagesByField(problems),
        problems: problems && [...problems],
      },
    };
  }
}

// A problem with a whole file reads well alone, where "This is required." needs its field.
const isSentenceAboutFile = (problem: Problem): boolean =>
  problem.field === 'file' && problem.code !== 'required';
