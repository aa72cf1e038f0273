import { useEffect } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { DARK_COLORS } from '../theme/colors';
import { createStyleHook, ThemeProvider } from '../theme/ThemeProvider';
import { DARK_THEME } from '../theme/themes';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { useHasOpenSheet } from './sheetStack';
import { hideToast, useCurrentToast } from './toasts';

const VISIBLE_DURATION_MS = 6_000;
/** Clears the button at the foot of a screen. */
const FOOTER_HEIGHT = 66;

/** Shows the current toast above the bottom bars, or at the top while a sheet or keyboard is open. */
export function ToastView({ floatingBarHeight }: { floatingBarHeight: number }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useCurrentToast();
  const hasOpenSheet = useHasOpenSheet();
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
      : { bottom: Math.max(floatingBarHeight, insets.bottom + FOOTER_HEIGHT) + SPACE.sm };

  return (
    <ThemeProvider theme={DARK_THEME}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(200)}
        exiting={FadeOut.duration(150)}
        style={[styles.toast, position]}
      >
        <Text variant="subhead" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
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
  message: { flex: 1, marginHorizontal: SPACE.lg, marginVertical: SPACE.md },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
