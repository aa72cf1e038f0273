import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { translate } from '@/i18n/translate';

/** The header of Focus while no session is active. */
export function FocusHeader() {
  return (
    <NavigationBar isModal title={translate('focus.title')}>
      <IconButton
        icon="time-outline"
        label={translate('history.title')}
        onPress={() => router.navigate('/history')}
      />
    </NavigationBar>
  );
}
