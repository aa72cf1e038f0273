import { MutationCache, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';

import type { LocalStore, TableName } from '@/data/db/localStore';
import { getErrorMessage, isExpectedError } from '@/services/errorMessage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tables` are those whose changes invalidate the query. */
    queryMeta: { tables: TableName[] };
    /** `hasInlineError` is for a mutation whose form shows the failure itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

interface ErrorHandlers {
  showMessage: (message: string) => void;
  reportError: (error: unknown) => void;
}

export function createQueryClient({ showMessage, reportError }: ErrorHandlers): QueryClient {
  function reportIfUnexpected(error: unknown) {
    if (!isExpectedError(error)) reportError(error);
  }

  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: reportIfUnexpected }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        reportIfUnexpected(error);
        if (!mutation.meta?.hasInlineError) showMessage(getErrorMessage(error));
      },
    }),
  });
}

/** Refreshes the queries that read a table whenever it changes. Returns a function that unsubscribes. */
export function invalidateOnChange(queryClient: QueryClient, store: LocalStore): () => void {
  return store.subscribe((changedTables) => {
    const filters: QueryFilters = {
      predicate: (query) => query.meta?.tables.some((table) => changedTables.has(table)) ?? false,
    };
    // An editor that opens later must not fill its form from an outdated result.
    queryClient.removeQueries({ ...filters, type: 'inactive' });
    // Invalidation alone does not restart a first fetch, which may have read the old rows.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
}
