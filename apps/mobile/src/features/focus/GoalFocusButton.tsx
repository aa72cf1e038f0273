import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { translate } from '@/i18n/translate';

/** The play button of a goal. */
export function GoalFocusButton({ goalId, title }: { goalId: string; title: string }) {
  return (
    <IconButton
      variant="tonal"
      icon="play"
      label={translate('focus.startOnTask', { title })}
      onPress={() => router.navigate({ pathname: '/focus', params: { goalId } })}
    />
  );
}
