import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '@/i18n/translate';

import { Button } from '../Button';
import { SheetHandle } from '../overlays/SheetHandle';
import { Text } from '../Text';
import { GRADIENTS } from '../theme/colors';
import { createStyleHook } from '../theme/ThemeProvider';
import { CORNER_RADIUS, MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { navigateBack } from './navigateBack';
import { ScrollContent } from './ScrollContent';

interface EditorScreenProps {
  title: string;
  /** Absent while there is nothing to save, such as during loading. */
  onSave?: () => unknown;
  isSaving?: boolean;
  saveLabel?: string;
  children: ReactNode;
}

/** A full-height form with Cancel and Save, for a route in the `(modal)` group. */
export function EditorScreen({
  title,
  onSave,
  isSaving,
  saveLabel = translate('common.actions.save'),
  children,
}: EditorScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { paddingTop: insets.top + SPACE.sm }]}>
      <StatusBar style="light" />
      <View style={styles.sheet}>
        <SheetHandle />
        <View style={styles.bar}>
          <Touchable onPress={navigateBack} style={styles.cancelButton}>
            <Text color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {translate('common.actions.cancel')}
            </Text>
          </Touchable>
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Button
            size="small"
            label={saveLabel}
            disabled={!onSave}
            isBusy={isSaving}
            onPress={onSave}
          />
        </View>
        <ScrollContent>{children}</ScrollContent>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  backdrop: { flex: 1, backgroundColor: isDark ? 'black' : GRADIENTS.focus[1] },
  sheet: {
    flex: 1,
    borderTopLeftRadius: CORNER_RADIUS.sheet,
    borderTopRightRadius: CORNER_RADIUS.sheet,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  cancelButton: {
    minWidth: 70,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACE.xs,
  },
  title: { flex: 1 },
}));
