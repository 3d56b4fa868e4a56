import type { ReactNode } from 'react';

import { hasErrorCode } from '@/integrations/apiResult';

import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';

export type QueryResult<Data> = { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };

type Props<Data> = {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  notFoundTitle?: string;
  notFoundDescription?: string;
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, or its loading or error state. Cached data takes precedence over any error but 404. */
export function QueryBoundary<Data>({ query, skeleton, notFoundTitle, notFoundDescription, children }: Props<Data>) {
  if (hasErrorCode(query.error, 'not_found'))
    return <NotFoundState title={notFoundTitle} description={notFoundDescription} />;
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  return skeleton;
}
