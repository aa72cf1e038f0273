import { translate } from '@/i18n/translate';

import { TabScreen } from '../navigation/TabScreen';

export function ReviewTabScreen() {
  return <TabScreen title={translate('common.tabs.review')}>{null}</TabScreen>;
}
