import type { ReactNode } from 'react';

import { translate } from '@/i18n/translate';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** A skeleton of the real layout. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of a query. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={translate('common.errors.loadTitle')}
      message={translate('common.errors.loadMessage')}
    >
      <Button size="small" label={translate('common.actions.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
