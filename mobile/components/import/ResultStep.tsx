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
        message="You can also undo this later from Settings › Import, until you close the app."
        action={{ label: `Open ${tabName}`, isDisabled: isUndoing, onPress: () => onOpenTab(tabName) }}
        secondaryAction={{ label: 'Undo import', isLoading: isUndoing, onPress: undoImport }}
      />
    </>
  );
}
