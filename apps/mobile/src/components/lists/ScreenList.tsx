import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomInset } from '../screen/bottomInset';
import { SPACE } from '../theme/tokens';

export interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  ref?: Ref<FlashListRef<Item>>;
  /** Defaults to the padding that clears the tab bar and the home indicator. */
  paddingBottom?: number;
}

/** A virtualized list with the screen's margins. */
export function ScreenList<Item>({ paddingBottom, ...listProps }: ScreenListProps<Item>) {
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isEmpty = !listProps.data?.length;
  return (
    <FlashList
      // Anchoring would hide a row that is added at the top, and follow one that moves down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        // Lets an empty state center itself in the free height, unless the keyboard covers that.
        flexGrow: isEmpty && !isKeyboardVisible ? 1 : 0,
        paddingHorizontal: SPACE.lg,
        paddingBottom: paddingBottom ?? bottomInset,
      }}
      {...listProps}
    />
  );
}
