import type { ReactNode } from 'react';
import { useImportPlan } from '../../hooks/useImport';
import type { LoadedSource } from '../../hooks/useImportSource';
import { formatCount } from '../../lib/domain/labels';
import { isFieldRole } from '../../lib/import/columnRoles';
import { listChosenRecords, type RowChoices } from '../../lib/import/importPlan';
import type { ImportOptions, ImportRecord } from '../../lib/import/importTypes';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { PinnedFooter } from '../ui/PinnedFooter';
import { QueryFallback } from '../ui/QueryFallback';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { ScrollContent } from '../ui/ScrollContent';
import { StackHeader } from '../ui/StackHeader';
import { TextButton } from '../ui/TextButton';
import { FormatQuestionCard } from './FormatQuestionCard';
import { ImportPlanList } from './ImportPlanList';

interface ReviewStepProps {
  loadedSource: LoadedSource;
  options: ImportOptions;
  choices: RowChoices;
  onChangeOptions(options: ImportOptions): void;
  onChangeChoices(choices: RowChoices): void;
  onEditColumns(): void;
  onImport(records: ImportRecord[]): void;
}

export function ReviewStep(props: ReviewStepProps): ReactNode {
  const { loadedSource, options, choices, onChangeOptions, onChangeChoices, onEditColumns, onImport } = props;
  const planQuery = useImportPlan(loadedSource, options);
  const plan = planQuery.data;
  const question = plan?.question;
  const isTable = loadedSource.source.kind === 'table';
  const matchedColumnCount = options.columnRoles.filter(isFieldRole).length;
  const isAwaitingAnswer = Boolean(question && options[question.optionName] === undefined);
  // Placeholder data was read with the previous answer.
  const isPlanReady = plan !== undefined && !planQuery.isPlaceholderData && !isAwaitingAnswer;
  const records = isPlanReady ? listChosenRecords(plan, choices) : [];

  const header = (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon={isTable ? 'document-text-outline' : 'people-outline'} />}
          title={loadedSource.title}
          subtitle={
            isTable ? `${formatCount(matchedColumnCount, 'column')} matched` : 'Nothing is added until you tap Import'
          }
          trailing={isTable && <TextButton label="Edit" accessibilityLabel="Edit columns" onPress={onEditColumns} />}
        />
      </RowGroup>
      {question && (
        <FormatQuestionCard
          question={question}
          answer={options[question.optionName]}
          onAnswer={(answer) => onChangeOptions({ ...options, [question.optionName]: answer })}
        />
      )}
    </>
  );

  return (
    <>
      <StackHeader title="Review import" />
      {isPlanReady ? (
        <ImportPlanList
          plan={plan}
          rowLabel={isTable ? 'Row' : 'Contact'}
          choices={choices}
          onChangeChoices={onChangeChoices}
          header={header}
        />
      ) : (
        <ScrollContent>
          {header}
          {!isAwaitingAnswer && <QueryFallback isCompact queries={[planQuery]} />}
        </ScrollContent>
      )}
      <PinnedFooter>
        <Button
          label={records.length > 0 ? `Import ${formatCount(records.length, options.recordType)}` : 'Import'}
          isDisabled={records.length === 0}
          onPress={() => onImport(records)}
        />
      </PinnedFooter>
    </>
  );
}
