import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playHaptic } from '../haptics';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { createStyleHook, useTheme } from '../theme/ThemeProvider';
import { TONE_COLORS, type Tone } from '../theme/themes';
import { Touchable } from '../Touchable';

const ACTION_WIDTH = 76;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeableRowProps {
  /** A change closes the row, because a virtualized list reuses it for another item. */
  itemId: string;
  /** Runs when a swipe to the right is released. */
  leadingAction?: SwipeAction;
  /** The buttons that a swipe to the left reveals. */
  trailingActions: SwipeAction[];
  /** Must offer the same actions as accessibility actions. */
  children: ReactNode;
}

export function SwipeableRow({
  itemId,
  leadingAction,
  trailingActions,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  useEffect(() => {
    if (swipedItemId !== null && swipedItemId !== itemId) swipeable.current?.close();
  }, [itemId, swipedItemId]);

  function runAction({ onPress }: SwipeAction) {
    playHaptic('selection');
    swipeable.current?.close();
    onPress();
  }

  // The buttons exist only during a swipe, which keeps long lists light and hides them from screen readers.
  function renderActions(actions: SwipeAction[]) {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {swipedItemId === itemId &&
          actions.map((action) => (
            <ActionButton key={action.label} {...action} onPress={() => runAction(action)} />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={ACTION_WIDTH}
      renderLeftActions={leadingAction && (() => renderActions([leadingAction]))}
      renderRightActions={() => renderActions(trailingActions)}
      onSwipeableOpenStartDrag={() => setSwipedItemId(itemId)}
      onSwipeableWillOpen={(direction) => {
        if (direction === SwipeDirection.RIGHT && leadingAction) runAction(leadingAction);
      }}
      onSwipeableClose={() => setSwipedItemId(null)}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

function ActionButton({ label, icon, tone, onPress }: SwipeAction) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Text variant="small" weight="bold" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
