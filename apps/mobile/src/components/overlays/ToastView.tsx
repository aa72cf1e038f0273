import { useEffect } from 'react';
import { Pressable } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { DARK_COLORS } from '../theme/colors';
import { createStyleHook, ThemeProvider } from '../theme/ThemeProvider';
import { DARK_THEME } from '../theme/themes';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { useBottomBarHeight } from './bottomBars';
import { useHasOpenSheet } from './sheetStack';
import { hideToast, useCurrentToast } from './toasts';

const VISIBLE_DURATION_MS = 6_000;

/**
 * Shows the current toast above the bottom bars, or at the top while a sheet or keyboard is open.
 * A press on its message dismisses it.
 */
export function ToastView() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useCurrentToast();
  const hasOpenSheet = useHasOpenSheet();
  const bottomBarHeight = useBottomBarHeight();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const position =
    hasOpenSheet || isKeyboardVisible
      ? { top: insets.top + SPACE.sm }
      : { bottom: Math.max(bottomBarHeight, insets.bottom + SPACE.sm) + SPACE.sm };

  return (
    <ThemeProvider theme={DARK_THEME}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(200)}
        exiting={FadeOut.duration(150)}
        style={[styles.toast, position]}
      >
        <Pressable accessible={false} focusable={false} onPress={hideToast} style={styles.message}>
          <Text variant="subhead" numberOfLines={4}>
            {message}
          </Text>
        </Pressable>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="subhead" weight="bold" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </ThemeProvider>
  );
}

const useStyles = createStyleHook(({ isDark, shadows }) => ({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: isDark ? DARK_COLORS.separator : DARK_COLORS.surface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
