import { translate } from '@/i18n/translate';

import { TabScreen } from '../navigation/TabScreen';

export function GoalsScreen() {
  return <TabScreen title={translate('common.tabs.goals')}>{null}</TabScreen>;
}
