import type { ReactNode } from 'react';
import { CardSegment } from './CardSegment';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface CardListProps<Item> extends Omit<VirtualListProps<Item>, 'data' | 'renderItem'> {
  items: Item[];
  renderRow(item: Item): ReactNode;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item extends { id: string }>({ items, renderRow, ...props }: CardListProps<Item>): ReactNode {
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      {...props}
    />
  );
}
