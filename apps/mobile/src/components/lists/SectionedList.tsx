import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { SPACE } from '../theme/tokens';
import { ListGroupCell } from './ListGroup';

interface SectionedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'refreshControl' | 'onEndReached'
> {
  items: Item[];
  /** Consecutive items with the same key share a card. */
  getSectionKey: (item: Item) => string;
  renderSectionHeader: (firstItem: Item) => ReactNode;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the list, above its first section. */
  header?: ReactElement;
  separatorInset?: number;
  paddingBottom: number;
}

/** A virtualized list of rows in cards, each card under a header. */
export function SectionedList<Item extends { id: string }>({
  items,
  getSectionKey,
  renderSectionHeader,
  renderRow,
  header,
  separatorInset,
  paddingBottom,
  ...listProps
}: SectionedListProps<Item>) {
  const isSameSection = (item: Item, neighbor: Item | undefined) =>
    neighbor !== undefined && getSectionKey(neighbor) === getSectionKey(item);

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      // Anchoring would hide a row that is added at the top, and follow one that moves down.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
      renderItem={({ item, index }) => {
        const isFirst = !isSameSection(item, items[index - 1]);
        const isLast = !isSameSection(item, items[index + 1]);
        return (
          <>
            {isFirst && renderSectionHeader(item)}
            <ListGroupCell isFirst={isFirst} isLast={isLast} separatorInset={separatorInset}>
              {renderRow(item)}
            </ListGroupCell>
          </>
        );
      }}
    />
  );
}
