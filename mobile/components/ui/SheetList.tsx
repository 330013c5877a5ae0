import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { VirtualList, type VirtualListProps } from './VirtualList';

/** The virtualized body of a full-size `Sheet`. */
export function SheetList<Item>(props: VirtualListProps<Item>): ReactNode {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return <VirtualList renderScrollComponent={renderScrollComponent} {...props} />;
}
