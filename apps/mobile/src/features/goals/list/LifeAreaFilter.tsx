import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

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
        <Chip
          role="radio"
          label={translate('goals.list.all')}
          isSelected={selectedLifeAreaId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {lifeAreas.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            dotColor={color}
            isSelected={id === selectedLifeAreaId}
            onPress={() => onSelect(id)}
          />
        ))}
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
