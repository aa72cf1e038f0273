import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { OptionChips } from '@/components/forms/OptionChips';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import { toLifeAreaOption } from '../../lifeAreas/lifeAreaOptions';

interface LifeAreaFilterProps {
  lifeAreas: LifeArea[];
  /** Undefined selects all life areas. */
  selectedLifeAreaId: string | undefined;
  onSelect: (lifeAreaId: string | undefined) => void;
}

export function LifeAreaFilter({ lifeAreas, selectedLifeAreaId, onSelect }: LifeAreaFilterProps) {
  return (
    <View style={styles.container}>
      <ChipRow>
        <OptionChips
          options={[
            { value: undefined, label: translate('goals.list.all') },
            ...lifeAreas.map(toLifeAreaOption),
          ]}
          selectedValue={selectedLifeAreaId}
          onSelect={onSelect}
        />
        <Chip
          icon="options-outline"
          label={translate('goals.list.editLifeAreas')}
          onPress={() => router.navigate('/life-areas')}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
