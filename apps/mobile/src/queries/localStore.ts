import { keepPreviousData, useMutation, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { ReadContext, TableName, Transaction } from '@/data/db/localStore';
import { useAccount } from '@/state/AccountContext';

const PAGE_ROW_COUNT = 60;

interface LocalQueryOptions<Data> {
  /** Must hold every value that `read` depends on. */
  queryKey: QueryKey;
  /** The tables that `read` selects from. A change to any of them runs it again. */
  tables: TableName[];
  /** Must resolve to null, not undefined, when there is no row. */
  read: (context: ReadContext) => Promise<Data>;
  /** Keeps showing the last result while a new `queryKey` loads, as during a search. */
  keepsPreviousData?: boolean;
}

export function useLocalQuery<Data>({
  queryKey,
  tables,
  read,
  keepsPreviousData,
}: LocalQueryOptions<Data>) {
  const { store } = useAccount();
  return useQuery({
    queryKey,
    queryFn: () => store.read(read),
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

interface PagedLocalQueryOptions<Row> extends Pick<LocalQueryOptions<Row>, 'queryKey' | 'tables'> {
  read: (context: ReadContext, limit: number) => Promise<Row[]>;
}

/** Reads the start of a long list. `loadMore` extends it by a page, in one consistent query. */
export function usePagedLocalQuery<Row>({ queryKey, tables, read }: PagedLocalQueryOptions<Row>) {
  const [limit, setLimit] = useState(PAGE_ROW_COUNT);
  const { data, isError, refetch } = useLocalQuery({
    queryKey: [...queryKey, limit],
    tables,
    read: (context) => read(context, limit),
    keepsPreviousData: true,
  });

  function loadMore() {
    if (data && data.length >= limit) setLimit(limit + PAGE_ROW_COUNT);
  }
  return { data, isError, refetch, loadMore };
}

/** Runs a repository function in a transaction. A failure shows a toast unless `hasInlineError`. */
export function useLocalMutation<Result, Variables = void>(
  write: (transaction: Transaction, variables: Variables) => Promise<Result>,
  {
    hasInlineError,
    onSuccess,
  }: { hasInlineError?: boolean; onSuccess?: (result: Result, variables: Variables) => void } = {},
) {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (variables: Variables) =>
      store.write((transaction) => write(transaction, variables)),
    meta: { hasInlineError },
    onSuccess,
  });
}
