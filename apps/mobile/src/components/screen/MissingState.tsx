import type { ComponentProps } from 'react';

import { translate } from '@/i18n/translate';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { navigateBack } from './navigateBack';

/** Replaces a screen's content when its row is deleted or no longer shared. */
export function MissingState(props: Omit<ComponentProps<typeof EmptyState>, 'children'>) {
  return (
    <EmptyState {...props}>
      <Button size="small" label={translate('common.actions.goBack')} onPress={navigateBack} />
    </EmptyState>
  );
}
