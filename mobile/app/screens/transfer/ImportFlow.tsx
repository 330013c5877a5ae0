import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ColumnMappingStep } from '../../../components/import/ColumnMappingStep';
import { ProgressStep } from '../../../components/import/ProgressStep';
import { ResultStep } from '../../../components/import/ResultStep';
import { ReviewStep } from '../../../components/import/ReviewStep';
import { Screen } from '../../../components/ui/Screen';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useImportAction } from '../../../hooks/useImport';
import type { LoadedSource } from '../../../hooks/useImportSource';
import { hasNameColumn } from '../../../lib/import/columnRoles';
import type { RowChoices } from '../../../lib/import/importPlan';
import type { ImportRecord } from '../../../lib/import/importTypes';
import { suggestOptions } from '../../../lib/import/parseSource';
import type { CompletedImport } from '../../../lib/repositories/imports';
import { playImpactHaptic } from '../../../utils/haptics';

/**
 * The steps that follow the choice of a file or of contacts. They replace the content of that screen, because a
 * source is too large to be a route parameter.
 */
export function ImportFlow({ loadedSource, onExit }: { loadedSource: LoadedSource; onExit(): void }): ReactNode {
  const { source, recordType } = loadedSource;
  const navigation = useNavigation();
  const importRecords = useImportAction(recordType);
  const [options, setOptions] = useState(() => suggestOptions(source, recordType));
  const isReviewable = source.kind === 'contacts' || hasNameColumn(options.columnRoles);
  const [isMappingColumns, setIsMappingColumns] = useState(!isReviewable);
  const [choices, setChoices] = useState<RowChoices>({ excludedRowNumbers: [], copiedAllergyRowNumbers: [] });
  const [progress, setProgress] = useState({ completedCount: 0, totalCount: 0 });
  const [completedImport, setCompletedImport] = useState<CompletedImport | null>(null);

  const [startImport, isImporting] = useAsyncHandler(async (records: ImportRecord[]) => {
    const reportProgress = (completedCount: number): void =>
      setProgress({ completedCount, totalCount: records.length });
    reportProgress(0);
    setCompletedImport(await importRecords(records, reportProgress));
    playImpactHaptic();
  });

  // Back returns to the previous step, and does nothing while the transaction runs.
  usePreventRemove(completedImport === null, () => {
    if (isImporting) return;
    if (isMappingColumns && isReviewable) setIsMappingColumns(false);
    else onExit();
  });

  function renderStep(): ReactNode {
    if (completedImport) {
      return (
        <ResultStep
          completedImport={completedImport}
          onOpenTab={(tabName) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName }))}
          onUndone={() => setCompletedImport(null)}
        />
      );
    }
    if (isImporting) return <ProgressStep recordType={recordType} {...progress} />;
    if (isMappingColumns && source.kind === 'table') {
      return (
        <ColumnMappingStep
          source={source}
          options={options}
          onChangeOptions={setOptions}
          onContinue={() => setIsMappingColumns(false)}
        />
      );
    }
    return (
      <ReviewStep
        loadedSource={loadedSource}
        options={options}
        choices={choices}
        onChangeOptions={setOptions}
        onChangeChoices={setChoices}
        onEditColumns={() => setIsMappingColumns(true)}
        onImport={startImport}
      />
    );
  }

  return <Screen>{renderStep()}</Screen>;
}
