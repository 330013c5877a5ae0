import type { ReactNode } from 'react';
import { useExportRunner, type InteractiveExportTask } from '../../hooks/useExportRunner';
import { useSheet } from '../../hooks/useSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabeledProgress } from '../ui/LabeledProgress';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { MissingPhotoList } from './MissingPhotoList';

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
  const { state, startExport, cancelExport } = useExportRunner(async (task) => {
    await runExport(task);
    sheet.closeSheet();
  });

  const footer =
    state.status === 'incomplete' ? (
      <Button label="Share anyway" icon="share-outline" onPress={state.resumeExport} />
    ) : (
      <Button label={actionLabel} icon="share-outline" isLoading={state.status === 'running'} onPress={startExport} />
    );

  return (
    <Sheet controller={sheet} title={title} footer={footer}>
      {state.status === 'failed' && <Banner color="danger" icon="alert-circle" messages={[FAILURE_MESSAGE]} />}
      {(state.status === 'idle' || state.status === 'failed') && children}
      {state.status === 'incomplete' && <MissingPhotoList photos={state.missingPhotos} />}
      {state.status === 'running' && (
        <>
          <Card>
            <LabeledProgress {...state.progress} />
            <Text variant="caption" color="secondaryText">
              Keep Dermafolio open until the file is ready.
            </Text>
          </Card>
          <TextButton label="Cancel export" isDisabled={state.progress.fraction === 1} onPress={cancelExport} />
        </>
      )}
    </Sheet>
  );
}
