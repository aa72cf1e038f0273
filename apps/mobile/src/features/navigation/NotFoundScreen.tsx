import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { translate } from '@/i18n/translate';

import { useSplashDismissal } from './useSplashDismissal';

export function NotFoundScreen() {
  useSplashDismissal();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={translate('common.errors.notFoundTitle')}
        message={translate('common.errors.notFoundMessage')}
      >
        <Button
          size="small"
          label={translate('common.errors.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
