import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useRecord } from '../../hooks/useRecords';
import { useReportForm } from '../../hooks/useReportForm';
import type { Catalog } from '../../lib/domain/catalog';
import { buildDisplayedPhoto, type ReportDraft } from '../../lib/domain/reportDraft';
import type { Client, Photo, Procedure, Product } from '../../types/records';
import { AllergyBanner } from '../clients/AllergyBanner';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormControl } from '../ui/FormControl';
import { FormLayout } from '../ui/FormLayout';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { InstantFields } from './InstantFields';
import { PreviousVisitCard } from './PreviousVisitCard';
import { ReportPaymentSection } from './ReportPaymentSection';
import { ReportPhotosSection } from './ReportPhotosSection';
import { ReportProceduresSection } from './ReportProceduresSection';
import { ReportProductsSection } from './ReportProductsSection';
import { VisitHeader } from './VisitHeader';

const AUTOSAVE_FAILURE_MESSAGE = { title: 'Draft not saved.', text: 'Check that this phone has free space.' };

interface ReportEditorProps {
  openedDraft: ReportDraft;
  client: Client;
  /** The photos of all the client's saved reports. */
  savedPhotos: Photo[];
  procedures: Catalog<Procedure>;
  products: Catalog<Product>;
  onSaved(): void;
  onDiscarded(): void;
}

export function ReportEditor(props: ReportEditorProps): ReactNode {
  const { openedDraft, client, savedPhotos, procedures, products } = props;
  const { reportId, isNewReport, appointmentId } = openedDraft;
  const { form, photos, hasChanges, hasAutosaveFailed, isSaving, submitForm, requestDiscard } = useReportForm(props);
  const [runPicker, isPicking] = useAsyncHandler((openPicker: () => Promise<void>) => openPicker());
  const { data: savedReport } = useRecord('visitReport', isNewReport ? undefined : reportId);
  const date = useWatch({ control: form.control, name: 'date' });

  const isDeleted = Boolean(client.deletedAt ?? savedReport?.deletedAt);
  const deletionMessage = {
    title: `This ${client.deletedAt ? 'client' : 'report'} was deleted.`,
    text: 'Saving undoes that.',
  };
  const dateFields = (
    <FormControl control={form.control} name="date">
      {(field) => <InstantFields dateLabel="Visit date" timeLabel="Visit time" {...field} />}
    </FormControl>
  );
  const footer = (
    <>
      {hasAutosaveFailed && <Banner color="warning" icon="alert-circle" messages={[AUTOSAVE_FAILURE_MESSAGE]} />}
      <Button label="Save report" isLoading={isSaving} isDisabled={isPicking} onPress={submitForm} />
    </>
  );

  return (
    <Screen>
      <StackHeader title={isNewReport ? 'Visit report' : 'Edit report'}>
        {hasChanges && (
          <IconButton
            icon={isNewReport ? 'trash-outline' : 'arrow-undo-outline'}
            label="Discard draft"
            onPress={requestDiscard}
          />
        )}
      </StackHeader>
      <FormLayout footer={footer}>
        <VisitHeader
          clientName={client.name}
          date={date}
          trailing={
            hasChanges && !hasAutosaveFailed && <Badge color="secondaryText" icon="checkmark" label="Draft saved" />
          }
        />
        {isDeleted && <Banner color="warning" icon="trash-outline" messages={[deletionMessage]} />}
        <AllergyBanner client={client} />
        {appointmentId === null && dateFields}
        <ReportPhotosSection
          draft={openedDraft}
          photos={photos.map((photo) => buildDisplayedPhoto(photo, date, savedPhotos))}
          savedPhotos={savedPhotos}
          runPicker={runPicker}
        />
        <ReportProceduresSection form={form} catalog={procedures} products={products} isNewReport={isNewReport} />
        <ReportProductsSection form={form} client={client} catalog={products} />
        <ReportPaymentSection form={form} />
        <FormTextField control={form.control} name="notes" label="Notes" placeholder="Notes" isLabelHidden multiline />
        {appointmentId !== null && dateFields}
        <PreviousVisitCard clientId={client.id} beforeDate={date} excludedReportId={reportId} />
      </FormLayout>
    </Screen>
  );
}
