import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

import { useHasOpenSheet } from '../overlays/sheetStack';
import { useBottomBarRegistration } from '../overlays/bottomBars';
import { useTheme } from '../theme/ThemeProvider';
import { SPACE } from '../theme/tokens';
import { useBottomInset } from './bottomInset';

const ScrollRefContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

/** Returns the enclosing scroll view, which a drag scrolls when it reaches an edge. */
export function useScreenScrollRef() {
  return use(ScrollRefContext);
}

export interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The space to keep between the caret and the keyboard. */
  keyboardOffset?: number;
  children: ReactNode;
}

/** Scrolls its children with the screen's margins and gap, and keeps the focused field in view. */
export function ScrollContent({
  footer,
  keyboardOffset = SPACE.xl,
  refreshControl,
  children,
}: ScrollContentProps) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasOpenSheet = useHasOpenSheet();
  const [footerHeight, setFooterHeight] = useState(0);
  useBottomBarRegistration(footer ? footerHeight : 0);

  return (
    <ScrollRefContext value={scrollRef}>
      <KeyboardAwareScrollView
        // The library's ref is the underlying scroll view with one added method.
        ref={scrollRef as unknown as Ref<KeyboardAwareScrollViewRef>}
        bottomOffset={footerHeight + keyboardOffset}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACE.lg : bottomInset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          enabled={!hasOpenSheet}
          offset={{ opened: bottomInset - SPACE.md }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingBottom: bottomInset - SPACE.xs },
            isKeyboardVisible && { backgroundColor: colors.background },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </ScrollRefContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
