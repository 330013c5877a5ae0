import type { ReactNode } from 'react';
import { useImportUndo } from '../../hooks/useImport';
import { formatCount } from '../../lib/domain/labels';
import type { CompletedImport } from '../../lib/repositories/imports';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/StackHeader';

interface ResultStepProps {
  completedImport: CompletedImport;
  onOpenTab(tabName: 'Clients' | 'Library'): void;
  onUndone(): void;
}

export function ResultStep({ completedImport, onOpenTab, onUndone }: ResultStepProps): ReactNode {
  const { recordType, ids } = completedImport;
  const [undoImport, isUndoing] = useImportUndo(completedImport, onUndone);
  const tabName = recordType === 'client' ? 'Clients' : 'Library';
  return (
    <>
      <StackHeader />
      <EmptyState
        icon="checkmark-done"
        color="success"
        title={`${formatCount(ids.length, recordType)} imported`}
        message="Until you close the app, you can also undo this under Import in Settings."
        action={{ label: `Open ${tabName}`, isDisabled: isUndoing, onPress: () => onOpenTab(tabName) }}
        secondaryAction={{ label: 'Undo import', isLoading: isUndoing, onPress: undoImport }}
      />
    </>
  );
}
