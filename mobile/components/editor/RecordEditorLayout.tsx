import type { ReactNode } from 'react';
import type { RecordEditorControls } from '../../hooks/useRecordEditor';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormLayout } from '../ui/FormLayout';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

interface RecordEditorLayoutProps {
  /** Such as "client"; it completes the title and the button labels. */
  noun: string;
  isNew: boolean;
  editor: RecordEditorControls;
  onDelete(): void;
  children: ReactNode;
}

export function RecordEditorLayout({ noun, isNew, editor, onDelete, children }: RecordEditorLayoutProps): ReactNode {
  const { isSaving, isDeletedRemotely, submitForm } = editor;
  const footer = isDeletedRemotely ? (
    <Banner
      color="warning"
      icon="trash-outline"
      messages={[{ text: `This ${noun} was deleted on another device, so changes can’t be saved.` }]}
    />
  ) : (
    <Button label={`Save ${noun}`} isLoading={isSaving} onPress={submitForm} />
  );

  return (
    <Screen>
      <StackHeader title={isNew ? `New ${noun}` : `Edit ${noun}`}>
        {!isNew && !isDeletedRemotely && (
          <IconButton icon="trash-outline" label={`Delete ${noun}`} onPress={onDelete} />
        )}
      </StackHeader>
      <FormLayout footer={footer}>{children}</FormLayout>
    </Screen>
  );
}
