import type { ReactNode } from 'react';
import { useSheet } from '../../hooks/useSheet';
import type { BreakdownEntry } from '../../lib/domain/finance';
import type { ColorName } from '../../lib/theme/colors';
import { Sheet } from '../ui/Sheet';
import { SheetList } from '../ui/SheetList';
import { BreakdownRow } from './BreakdownRow';

export interface BreakdownProps {
  title: string;
  entries: BreakdownEntry[];
  total: number;
  color: ColorName;
}

export function BreakdownSheet({
  title,
  entries,
  total,
  color,
  onClose,
}: BreakdownProps & { onClose(): void }): ReactNode {
  const sheet = useSheet(onClose);
  return (
    <Sheet controller={sheet} title={title} size="full">
      <SheetList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <BreakdownRow entry={item} total={total} color={color} />}
      />
    </Sheet>
  );
}
