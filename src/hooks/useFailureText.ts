import { TERMS, type ErrorCode } from '@doorproof/domain';
import type { SerializedError } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '../services';
import { useTerms } from './useTerms';

/** The `error` of an API call, a query or a mutation. */
export type Failure = ApiFailure | (SerializedError & { kind?: undefined });

const isKnown = (code: string): code is ErrorCode => code in TERMS.error;

export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const terms = useTerms();
  return useCallback(
    failure => {
      if (failure.kind !== 'refused') {
        return t(`common.failure.${failure.kind ?? 'unknown'}`);
      }
      // A newer server may refuse for a reason that this app has no words for.
      return isKnown(failure.code)
        ? terms(`error.${failure.code}`, failure.values)
        : failure.message;
    },
    [t, terms],
  );
}
