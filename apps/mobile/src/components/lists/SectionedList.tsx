import type { ReactElement, ReactNode } from 'react';

import { ListGroupCell } from './ListGroup';
import { ScreenList, type ScreenListProps } from './ScreenList';

interface SectionedListProps<Item> extends Pick<
  ScreenListProps<Item>,
  | 'ref'
  | 'paddingBottom'
  | 'refreshControl'
  | 'onEndReached'
  | 'onEndReachedThreshold'
  | 'ListEmptyComponent'
> {
  items: Item[];
  /** Consecutive items with the same key share a card. */
  getSectionKey: (item: Item) => string;
  renderSectionHeader: (firstItem: Item) => ReactNode;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the list, above its first section. */
  header?: ReactElement;
  separatorInset?: number;
}

/** A virtualized list of rows in cards, each card under a header. */
export function SectionedList<Item extends { id: string }>({
  items,
  getSectionKey,
  renderSectionHeader,
  renderRow,
  header,
  separatorInset,
  ...listProps
}: SectionedListProps<Item>) {
  const isSameSection = (item: Item, neighbor: Item | undefined) =>
    neighbor !== undefined && getSectionKey(neighbor) === getSectionKey(item);

  return (
    <ScreenList
      {...listProps}
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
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
