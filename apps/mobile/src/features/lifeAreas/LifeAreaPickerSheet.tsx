import type { Option } from '@/components/forms/OptionList';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { translate } from '@/i18n/translate';
import { useLifeAreas } from '@/queries/lifeAreas';

import { filterSelectableLifeAreas, toLifeAreaOption } from './lifeAreaOptions';

interface LifeAreaPickerSheetProps {
  selectedLifeAreaId: string | null;
  onSelect: (lifeAreaId: string | null) => void;
  onClose: () => void;
}

export function LifeAreaPickerSheet({
  selectedLifeAreaId,
  onSelect,
  onClose,
}: LifeAreaPickerSheetProps) {
  const { data: lifeAreas = [] } = useLifeAreas();
  const options: Option<string | null>[] = [
    { value: null, label: translate('lifeAreas.none'), icon: 'remove-circle-outline' },
    ...filterSelectableLifeAreas(lifeAreas, selectedLifeAreaId).map(toLifeAreaOption),
  ];
  return (
    <OptionSheet
      title={translate('lifeAreas.pickerTitle')}
      options={options}
      selectedValue={selectedLifeAreaId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
