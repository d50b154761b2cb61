import {
  messagesByField,
  TERMS,
  type ErrorCode,
  type ProblemCode,
} from '@doorproof/domain';
import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '../services';
import { useTerms } from './useTerms';

/** The `error` of an API call, a query or a mutation. */
export type Failure = ApiFailure | (SerializedError & { kind?: undefined });

// A newer server may refuse for a reason that this app has no words for.
const isKnownError = (code: string): code is ErrorCode => code in TERMS.error;
const isKnownProblem = (code: string): code is ProblemCode =>
  code in TERMS.problem;

export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const terms = useTerms();
  return useCallback(
    failure => {
      if (failure.kind !== 'refused') {
        return t(`common.failure.${failure.kind ?? 'unknown'}`);
      }
      return isKnownError(failure.code)
        ? terms(`error.${failure.code}`, failure.values)
        : failure.message;
    },
    [t, terms],
  );
}

/** What the server found wrong with each field, in the user's language. */
export function useRefusedFields(): (
  failure: Failure,
) => Record<string, string> {
  const terms = useTerms();
  return failure => {
    const problems = (failure.kind === 'refused' && failure.problems) || [];
    return messagesByField(
      problems.map(({ code, ...problem }) => ({
        ...problem,
        code: isKnownProblem(code) ? code : 'invalid',
      })),
      terms,
    );
  };
}
