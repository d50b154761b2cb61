import type { ReactNode } from 'react';
import type { Failure } from '../../hooks';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface LoadedProps<Data> {
  query: {
    currentData?: Data;
    error?: Failure;
    isFetching: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** A query's data, or else its loading, error or offline state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return query.error && !query.isFetching ? (
    <ErrorState failure={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
