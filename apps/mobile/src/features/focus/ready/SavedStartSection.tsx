import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Section } from '@/components/lists/Section';
import { Text } from '@/components/Text';
import { createStyleHook, useTheme } from '@/components/theme/ThemeProvider';
import { getLifeAreaColor } from '@/components/theme/themes';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { SessionSetup } from '@/data/repositories/sessionCommands';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useSavedStarts } from '@/queries/savedStarts';

import { NewSavedStartSheet } from '../../presets/NewSavedStartSheet';

interface SavedStartSectionProps {
  /** The current set-up, which the last tile saves. */
  setup: SessionSetup;
  onStart: (setup: SessionSetup) => void;
}

export function SavedStartSection({ setup, onStart }: SavedStartSectionProps) {
  const { data: savedStarts = [] } = useSavedStarts();
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <Section
      title={translate('presets.savedStarts.title')}
      action={{
        label: translate('common.actions.edit'),
        accessibleLabel: translate('presets.savedStarts.editAll'),
        onPress: () => router.navigate('/saved-starts'),
      }}
    >
      <ChipRow>
        {savedStarts.map((savedStart) => (
          <Tile
            key={savedStart.id}
            aria-label={translate('focus.startOnTask', { title: savedStart.label })}
            icon="play"
            color={savedStart.color}
            title={savedStart.label}
            subtitle={formatMinutes(savedStart.setup.plannedMin)}
            onPress={() => onStart(savedStart.setup)}
          />
        ))}
        <Tile
          aria-label={translate('presets.savedStarts.saveSetup')}
          icon="add"
          color={null}
          title={translate('presets.savedStarts.saveSetup')}
          subtitle={translate('presets.savedStarts.saveSetupHint')}
          onPress={() => setIsFormOpen(true)}
        />
      </ChipRow>
      {isFormOpen && <NewSavedStartSheet selection={setup} onClose={() => setIsFormOpen(false)} />}
    </Section>
  );
}

interface TileProps extends TouchableProps {
  icon: IconName;
  /** A life area's colour name. */
  color: string | null;
  title: string;
  subtitle: string;
}

function Tile({ icon, color, title, subtitle, ...props }: TileProps) {
  const styles = useStyles();
  const theme = useTheme();
  const tint = color ? getLifeAreaColor(theme, color) : theme.colors.primary;
  return (
    <Touchable {...props} style={styles.tile}>
      <View style={[styles.icon, { backgroundColor: `${tint}29` }]}>
        <Icon name={icon} size={17} tint={tint} />
      </View>
      <View style={styles.labels}>
        <Text variant="subhead" weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: 288,
    padding: 10,
    paddingRight: 14,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.surface,
  },
  icon: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
  labels: { flexShrink: 1 },
}));
