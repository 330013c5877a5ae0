import type { ReactNode } from 'react';
import { useExportRunner, type InteractiveExportTask } from '../../hooks/useExport';
import { useSheet } from '../../hooks/useSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabeledProgress } from '../ui/LabeledProgress';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ExportSheetProps {
  title: string;
  actionLabel: string;
  runExport(task: InteractiveExportTask): Promise<void>;
  onClose(): void;
  /** The export's options, which its progress replaces. */
  children: ReactNode;
}

const FAILURE_MESSAGE = {
  title: 'Couldn’t create the file.',
  text: 'Check that this phone has free space, then try again.',
};

export function ExportSheet({ title, actionLabel, runExport, onClose, children }: ExportSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { progress, hasFailed, startExport, cancelExport } = useExportRunner(async (task) => {
    await runExport(task);
    sheet.closeSheet();
  });

  const footer = progress ? (
    <Button label="Cancel export" variant="secondary" isDisabled={progress.fraction === 1} onPress={cancelExport} />
  ) : (
    <Button label={actionLabel} icon="share-outline" onPress={startExport} />
  );

  return (
    <Sheet controller={sheet} title={title} footer={footer}>
      {hasFailed && <Banner color="danger" icon="alert-circle" messages={[FAILURE_MESSAGE]} />}
      {progress ? (
        <Card>
          <LabeledProgress {...progress} />
          <Text variant="caption" color="secondaryText">
            Keep Dermafolio open until the file is ready.
          </Text>
        </Card>
      ) : (
        children
      )}
    </Sheet>
  );
}
