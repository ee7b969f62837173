import { QueryClient } from '@tanstack/query-core';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The health store and a hub on the LAN need no internet access. Sync runs invalidate
      // queries, so nothing expires or is retried on a timer.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A mutation's variables can hold the token, so none is cached.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
