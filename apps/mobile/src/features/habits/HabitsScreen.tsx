import { translate } from '@/i18n/translate';

import { TabScreen } from '../navigation/TabScreen';

export function HabitsScreen() {
  return <TabScreen title={translate('common.tabs.habits')}>{null}</TabScreen>;
}
