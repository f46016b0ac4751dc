import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorState} from 'components/ErrorState';
import {LoadingState} from 'components/LoadingState';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';

export type QueryProgress = Pick<
  UseQueryResult,
  'error' | 'errorUpdateCount' | 'isFetching'
> & {refetch(): unknown};

/** The loading or error state of a query that has no data yet. The error stays in place during a retry. */
export function QueryFallback({query}: {query: QueryProgress}): ReactElement {
  const message = useErrorMessage(query.error);
  return query.errorUpdateCount > 0 ? (
    <ErrorState
      message={message}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />
  ) : (
    <LoadingState />
  );
}
