import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useNavigation } from 'expo-router';
import { useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { translate } from '@/i18n/translate';

import { Text } from '../Text';
import { createStyleHook, ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '../theme/tokens';
import { confirmDiscard } from './dialogs';
import { SheetHandle } from './SheetHandle';
import { InsideSheetContext, useSheetRegistration } from './sheetStack';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
/** Above the system's scroll threshold, so that a picker wheel or a row of chips gets a drag first. */
const PAN_ACTIVATION_OFFSETS: [number, number] = [-12, 12];

interface SheetProps {
  title: string;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  /** Keeps the height fixed while the content changes, as during a search. */
  isFullHeight?: boolean;
  /** Makes dismissing ask first. */
  hasUnsavedChanges?: boolean;
  /** Buttons that stay in view while a long sheet scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render in a portal, one
 * commit after their parent, so the value of a text input must be state of a component inside it.
 */
export function Sheet({
  title,
  isTitleHidden = false,
  isFullHeight = false,
  hasUnsavedChanges = false,
  footer,
  onClose,
  children,
}: SheetProps) {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const isCovered = useSheetRegistration(sheetId);
  const [hasOpened, setHasOpened] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + SPACE.xl;
  const bottomInset = insets.bottom + SPACE.md;
  const scrollRef = useScrollToFocusedInput(topInset + footerHeight, !isCovered);
  const requestClose = () => (hasUnsavedChanges ? confirmDiscard(onClose, theme) : onClose());
  useBackButton(requestClose, !isCovered);
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // A link or a notification can open another screen under the sheet.
  const navigation = useNavigation();
  useEffect(() => {
    if (!hasUnsavedChanges) return navigation.addListener('blur', onClose);
  }, [navigation, hasUnsavedChanges, onClose]);

  return (
    <Portal>
      {/* The portal host renders a list, in which an unkeyed sheet would inherit another's state. */}
      <ThemeProvider key={sheetId} theme={theme}>
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal={!isCovered}
          aria-hidden={isCovered}
          onAccessibilityEscape={requestClose}
          entering={FadeIn.duration(160)}
          exiting={FadeOut.duration(160)}
          style={styles.scrim}
        >
          <Pressable
            role="button"
            aria-label={translate('common.actions.close')}
            // The second tap of a double tap lands here while the sheet slides in.
            disabled={!hasOpened}
            onPress={requestClose}
            style={StyleSheet.absoluteFill}
          />
          <BottomSheet
            // The library's defaults would hide the content from screen readers behind one slider.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            topInset={topInset}
            activeOffsetY={PAN_ACTIVATION_OFFSETS}
            enablePanDownToClose={!hasUnsavedChanges}
            keyboardBlurBehavior="restore"
            onChange={() => setHasOpened(true)}
            onClose={onClose}
            style={styles.sheet}
          >
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
              <View
                style={[styles.content, { paddingBottom: footer ? footerHeight : bottomInset }]}
              >
                {!isTitleHidden && (
                  <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
                    {title}
                  </Text>
                )}
                <InsideSheetContext value>{children}</InsideSheetContext>
              </View>
            </BottomSheetScrollView>
            {footer && (
              // The sheet takes the height of the scrolled content, so the footer overlaps its padding.
              <View
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomInset }]}
              >
                {footer}
              </View>
            )}
          </BottomSheet>
        </Animated.View>
      </ThemeProvider>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: CORNER_RADIUS.sheet,
    borderTopRightRadius: CORNER_RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.outline}80`,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  footer: {
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingTop: SPACE.md,
    backgroundColor: colors.background,
  },
  title: { paddingHorizontal: SPACE.xs },
}));
