import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CheckMark } from '@/components/forms/CheckMark';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { Text } from '@/components/Text';
import { useLifeAreaColor, useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import type { LifeAreaDraft } from '@/data/repositories/onboarding';
import { translate } from '@/i18n/translate';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';

import { CustomLifeAreaSection } from './CustomLifeAreaSection';
import { OnboardingPage } from './OnboardingPage';
import type { LifeAreaOption, LifeAreaSelection } from './useLifeAreaSelection';

const TILE_MARGIN = 5;

interface LifeAreasPageProps {
  selection: LifeAreaSelection;
  onBack: () => void;
  onContinue: (lifeAreas: LifeAreaDraft[]) => void;
}

export function LifeAreasPage({ selection, onBack, onContinue }: LifeAreasPageProps) {
  const { options, selectedLifeAreas, form, toggleOption, addOption } = selection;
  const [isSubmitted, setIsSubmitted] = useState(false);

  /** A name that was typed but not yet added counts as chosen. */
  async function submitPage() {
    if (form.getValues('name').trim() !== '') {
      await form.handleSubmit((values) => onContinue([...selectedLifeAreas, addOption(values)]))();
    } else if (selectedLifeAreas.length > 0) {
      onContinue(selectedLifeAreas);
    } else {
      setIsSubmitted(true);
    }
  }

  return (
    <OnboardingPage
      name="lifeAreas"
      onBack={onBack}
      footer={
        <>
          {isSubmitted && selectedLifeAreas.length === 0 && (
            <FieldMessage error={translate('onboarding.lifeAreas.required')} />
          )}
          <Button label={translate('common.actions.continue')} onPress={submitPage} />
        </>
      }
    >
      <View style={styles.grid}>
        {options.map((option) => (
          <LifeAreaTile key={option.id} option={option} onToggle={() => toggleOption(option.id)} />
        ))}
      </View>
      <CustomLifeAreaSection selection={selection} />
    </OnboardingPage>
  );
}

function LifeAreaTile({ option, onToggle }: { option: LifeAreaOption; onToggle: () => void }) {
  const { colors, shadows } = useTheme();
  const tint = useLifeAreaColor(option.color);
  const hasLargeText = useScaledLineCount() > 1;
  return (
    <View style={[styles.cell, { width: hasLargeText ? '100%' : '50%' }]}>
      <ChoiceTile
        role="checkbox"
        aria-label={option.name}
        isSelected={option.isSelected}
        onPress={onToggle}
        style={[
          styles.tile,
          { backgroundColor: colors.surface, boxShadow: shadows.card },
          option.isSelected && { borderColor: tint },
        ]}
      >
        <CheckMark isChecked={option.isSelected} tint={tint} />
        <Text weight="semibold" numberOfLines={2} style={styles.name}>
          {option.name}
        </Text>
      </ChoiceTile>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: SPACE.xs,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS.card,
  },
  name: { flex: 1 },
});
