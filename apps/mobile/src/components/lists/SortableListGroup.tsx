import type { ReactNode } from 'react';
import type { AccessibilityActionEvent, AccessibilityProps } from 'react-native';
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
  renderItem: (item: Item, reorderActions: ReorderActions) => ReactNode;
  /** Receives the items in their new order. */
  onReorder: (items: Item[]) => void;
}

/** A group of rows inside a `ScrollScreen`, reordered by a long press and drag. */
export function SortableListGroup<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
}: SortableListGroupProps<Item>) {
  const scrollRef = useScreenScrollRef();

  function createReorderActions(item: Item, index: number): ReorderActions {
    return {
      accessibilityActions: [
        { name: 'moveUp', label: translate('common.actions.moveUp') },
        { name: 'moveDown', label: translate('common.actions.moveDown') },
      ],
      onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
        const toIndex = nativeEvent.actionName === 'moveUp' ? Math.max(0, index - 1) : index + 1;
        const reorderedItems = items.filter(({ id }) => id !== item.id);
        reorderedItems.splice(toIndex, 0, item);
        onReorder(reorderedItems);
      },
    };
  }

  return (
    <Sortable.Grid
      data={items}
      scrollableRef={scrollRef}
      overDrag="vertical"
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      onDragStart={() => playHaptic('selection')}
      onDragEnd={({ data }) => onReorder(data)}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item, createReorderActions(item, index))}
        </ListGroupCell>
      )}
    />
  );
}
