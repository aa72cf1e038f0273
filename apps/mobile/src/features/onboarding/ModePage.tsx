import { profileSchema, type Profile } from '@longarc/core/rows/profile';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CheckMark } from '@/components/forms/CheckMark';
import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import { OnboardingPage } from './OnboardingPage';
import { SetupSignOutButton } from './SetupSignOutButton';

const MODE_ICONS = { basic: 'person-outline', advanced: 'people-outline' } as const;

interface ModePageProps {
  mode: Profile['mode'];
  onSelect: (mode: Profile['mode']) => void;
  onContinue: () => void;
}

export function ModePage({ mode: selectedMode, onSelect, onContinue }: ModePageProps) {
  const { colors } = useTheme();
  return (
    <OnboardingPage
      name="mode"
      footer={
        <>
          <SetupSignOutButton />
          <Button label={translate('common.actions.continue')} onPress={onContinue} />
        </>
      }
    >
      {profileSchema.shape.mode.options.map((mode) => (
        <ChoiceTile
          key={mode}
          isSelected={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <View style={styles.titleRow}>
            <Icon name={MODE_ICONS[mode]} size={22} color="primary" />
            <Text variant="headline" style={styles.title}>
              {translate(`onboarding.mode.${mode}.title`)}
            </Text>
            <CheckMark
              isChecked={mode === selectedMode}
              tint={mode === selectedMode ? colors.primary : colors.outline}
            />
          </View>
          <Text variant="subhead" color="textSecondary">
            {translate(`onboarding.mode.${mode}.description`)}
          </Text>
        </ChoiceTile>
      ))}
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACE.sm, padding: SPACE.lg, borderWidth: 2, borderRadius: CORNER_RADIUS.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
