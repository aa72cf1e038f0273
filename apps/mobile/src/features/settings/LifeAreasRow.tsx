import { router } from 'expo-router';

import { ListRow } from '@/components/lists/ListRow';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useLifeAreas } from '@/queries/lifeAreas';

export function LifeAreasRow() {
  const activeLifeAreas = useLifeAreas().data?.filter(({ archived }) => !archived);
  return (
    <ListRow
      icon="grid-outline"
      iconColor="primary"
      title={translate('settings.lifeAreas')}
      value={activeLifeAreas && formatNumber(activeLifeAreas.length)}
      onPress={() => router.navigate('/life-areas')}
    />
  );
}
