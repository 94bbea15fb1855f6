import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LoadErrorView } from './LoadErrorView';
import { Screen } from './Screen';

/** Shown until a database query has data. A read takes milliseconds, so pending has no spinner. */
export function QueryFallbackScreen({ query }: { query: UseQueryResult }): ReactElement {
  return <Screen>{query.isError && <LoadErrorView onRetry={query.refetch} />}</Screen>;
}
