import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '~/lib/diagnostics/logError';

/** Logs every failed query and mutation. The first element of a key is a literal; later ones can hold a position or name. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        logError(`query ${String(queryKey[0])}`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { options }) =>
        logError(String(options.mutationKey?.[0] ?? 'mutation'), error),
    }),
    defaultOptions: {
      // Retries would multiply the request timeout and repeat a rate-limited request.
      // Queries also read SQLite, so they must run offline.
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}
