import type { Preset } from '@longarc/core/rows/preset';
import { useRef } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { PRESET_ICONS } from './presetOptions';

/** How far from the left edge a preselected tile is shown, which leaves room for the one before it. */
const SELECTED_TILE_OFFSET = 150;

export interface PresetPickerProps {
  presets: Preset[];
  selectedId: string | null;
  onSelect: (presetId: string) => void;
}

/** Tiles that fill the row, and scroll under the screen's margins when there are more. */
export function PresetPicker({ presets, selectedId, onSelect }: PresetPickerProps) {
  const scrollView = useRef<ScrollView>(null);

  function scrollToTile({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollView.current?.scrollTo({
      x: Math.max(0, layout.x - SELECTED_TILE_OFFSET),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={translate('presets.title')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.tiles}
    >
      {presets.map(({ id, kind, name, durationMin }) => (
        <ChoiceTile
          key={id}
          aria-label={`${name}, ${formatMinutes(durationMin)}`}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={(event) => id === selectedId && scrollToTile(event)}
          style={styles.tile}
        >
          <Icon name={PRESET_ICONS[kind]} color={id === selectedId ? 'primary' : 'textSecondary'} />
          <Text variant="subhead" weight="semibold" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatMinutes(durationMin)}
          </Text>
        </ChoiceTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  tiles: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  tile: { flexGrow: 1, minWidth: 108, maxWidth: 220, paddingHorizontal: 11, paddingVertical: 9 },
  name: { marginTop: SPACE.xs },
});
