import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useSyncContext } from './runtimeHooks';

/** `useQuery` with its key scoped to the active sync context, so demo and real data never mix. */
export function useContextQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const { contextId } = useSyncContext();
  return useQuery({ ...options, queryKey: [contextId, ...options.queryKey] });
}
