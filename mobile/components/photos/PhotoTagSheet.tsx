import type { ReactNode } from 'react';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { PHOTO_KIND_LABELS } from '../../lib/domain/labels';
import { listZones, type DisplayedPhoto, type PhotoTag } from '../../lib/domain/photos';
import { photoFormSchema, type PhotoFormOutput } from '../../lib/forms/reportForm';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';
import { FormControl } from '../ui/FormControl';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { InstantFields } from '../visits/InstantFields';
import { ZoneChips } from './ZoneChips';

const COMMON_ZONES = ['Full face', 'Forehead', 'Cheeks', 'Eyes', 'Lips', 'Chin', 'Neck'].map((zone) => ({ zone }));

interface PhotoTagSheetProps {
  photo: DisplayedPhoto;
  /** Their zones are offered first. */
  clientPhotos: PhotoTag[];
  /** Shown above the fields. */
  preview?: ReactNode;
  saveTag(values: PhotoFormOutput): Promise<void>;
  /** Adds a Remove button. Resolves with whether the photo was removed. */
  removePhoto?(): Promise<boolean>;
  onClose(): void;
}

export function PhotoTagSheet(props: PhotoTagSheetProps): ReactNode {
  const { photo, clientPhotos, preview, saveTag, removePhoto, onClose } = props;
  const sheet = useSheet(onClose);
  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: photoFormSchema,
    defaultValues: { kind: photo.kind, zone: photo.zone ?? '', takenAt: photo.takenAt },
    saveValues: saveTag,
    onSaved: sheet.closeSheet,
  });
  const [handleRemove] = useAsyncHandler(async () => {
    if (await removePhoto?.()) sheet.closeSheet();
  });
  const zones = listZones([...clientPhotos, ...COMMON_ZONES]);

  const footer = (
    <FieldRow>
      {removePhoto && <Button label="Remove" icon="trash-outline" variant="danger" onPress={handleRemove} />}
      <Button label="Done" isLoading={isSaving} onPress={submitForm} />
    </FieldRow>
  );
  return (
    <Sheet controller={sheet} title="Photo details" hasUnsavedChanges={hasUnsavedChanges} footer={footer}>
      {preview}
      <FormControl control={form.control} name="kind">
        {(field) => <SegmentedControl label="Tag" options={PHOTO_KIND_LABELS} {...field} />}
      </FormControl>
      <FormTextField control={form.control} name="zone" label="Zone" placeholder="Optional, such as forehead" />
      <FormControl control={form.control} name="zone">
        {({ value, onChange }) => (
          <ZoneChips zones={zones} emptyLabel="No zone" value={value} onChange={(zone) => onChange(zone ?? '')} />
        )}
      </FormControl>
      <FormControl control={form.control} name="takenAt">
        {(field) => <InstantFields dateLabel="Date taken" timeLabel="Time taken" {...field} />}
      </FormControl>
    </Sheet>
  );
}
