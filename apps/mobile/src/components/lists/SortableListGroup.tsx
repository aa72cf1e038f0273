import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import Sortable from 'react-native-sortables';

import { translate } from '@/i18n/translate';

import { playHaptic } from '../haptics';
import { useScreenScrollRef } from '../screen/ScrollContent';
import { ListGroupCell } from './ListGroup';

/** The "Move up" and "Move down" actions, which a row passes to its main pressable. */
export type ReorderActions = Required<
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>
>;

interface SortableListGroupProps<Item> {
  items: Item[];
  /** With a stable function, a row renders again only when its item or index changes. */
  renderItem: (item: Item, reorderActions: ReorderActions) => ReactNode;
  /** Receives the items in their new order. */
  onReorder: (items: Item[]) => void;
  /** A last row that cannot be moved. */
  footer?: ReactNode;
  separatorInset?: number;
}

/** A group of rows inside a `ScrollScreen`, reordered by a long press and drag. */
export function SortableListGroup<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  footer,
  separatorInset,
}: SortableListGroupProps<Item>) {
  const scrollRef = useScreenScrollRef();
  const lastRowIndex = footer ? items.length : items.length - 1;
  const latestProps = useRef({ items, onReorder });
  useLayoutEffect(() => {
    latestProps.current = { items, onReorder };
  });

  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const reorderActions: ReorderActions = {
        accessibilityActions: [
          { name: 'moveUp', label: translate('common.actions.moveUp') },
          { name: 'moveDown', label: translate('common.actions.moveDown') },
        ],
        onAccessibilityAction({ nativeEvent }) {
          const toIndex = nativeEvent.actionName === 'moveUp' ? Math.max(0, index - 1) : index + 1;
          const reorderedItems = latestProps.current.items.filter(({ id }) => id !== item.id);
          reorderedItems.splice(toIndex, 0, item);
          latestProps.current.onReorder(reorderedItems);
        },
      };
      return (
        <ListGroupCell
          isFirst={index === 0}
          isLast={index === lastRowIndex}
          separatorInset={separatorInset}
        >
          {renderItem(item, reorderActions)}
        </ListGroupCell>
      );
    },
    [renderItem, lastRowIndex, separatorInset],
  );

  return (
    <View>
      {items.length > 0 && (
        <Sortable.Grid
          data={items}
          scrollableRef={scrollRef}
          overDrag="vertical"
          activeItemScale={1.03}
          inactiveItemOpacity={1}
          onDragStart={() => playHaptic('selection')}
          onDragEnd={({ data }) => onReorder(data)}
          renderItem={renderCell}
        />
      )}
      {footer && (
        <ListGroupCell isFirst={items.length === 0} isLast>
          {footer}
        </ListGroupCell>
      )}
    </View>
  );
}
