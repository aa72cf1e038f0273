import { translate } from '@/i18n/translate';

import { TabScreen } from '../navigation/TabScreen';

export function TasksScreen() {
  return <TabScreen title={translate('common.tabs.tasks')}>{null}</TabScreen>;
}
