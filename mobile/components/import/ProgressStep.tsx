import type { ReactNode } from 'react';
import { formatCount } from '../../lib/domain/labels';
import type { ImportType } from '../../lib/import/importTypes';
import { EmptyState } from '../ui/EmptyState';
import { LabeledProgress } from '../ui/LabeledProgress';
import { PinnedFooter } from '../ui/PinnedFooter';

interface ProgressStepProps {
  recordType: ImportType;
  completedCount: number;
  totalCount: number;
}

export function ProgressStep({ recordType, completedCount, totalCount }: ProgressStepProps): ReactNode {
  return (
    <>
      <EmptyState icon="download-outline" title="Importing…" message="Keep Dermafolio open for a moment." />
      <PinnedFooter>
        <LabeledProgress
          label={`Adding ${formatCount(totalCount, recordType)}`}
          fraction={completedCount / totalCount}
        />
      </PinnedFooter>
    </>
  );
}
