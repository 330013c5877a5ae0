import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSession } from '../contexts/SessionContext';
import { useFormatters } from '../contexts/SettingsContext';
import { formatItemNames, type Catalog } from '../lib/domain/catalog';
import { hasDraftChanges, type DraftPhoto, type DraftUsage, type ReportDraft } from '../lib/domain/reportDraft';
import { reportFormSchema, type ReportFormInput, type ReportFormOutput } from '../lib/forms/reportForm';
import { discardDraft } from '../lib/photos/cleanUpPhotoFiles';
import { enqueuePhotoTask } from '../lib/photos/photoQueue';
import { updateDraft } from '../lib/repositories/reportDrafts';
import { saveVisitReport } from '../lib/repositories/saveVisitReport';
import { requestConfirmation } from '../lib/stores/confirmationStore';
import type { Product } from '../types/records';
import { useAsyncHandler } from './useAsyncHandler';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useEditorForm } from './useEditorForm';
import { useCurrentDraft } from './useReportDrafts';

export type ReportForm = UseFormReturn<ReportFormInput, unknown, ReportFormOutput>;

interface ReportFormOptions {
  openedDraft: ReportDraft;
  products: Catalog<Product>;
  onSaved(): void;
  onDiscarded(): void;
}

interface ReportEditor {
  form: ReportForm;
  /** Photos are not form values: they can arrive after the editor has closed. */
  photos: DraftPhoto[];
  hasChanges: boolean;
  hasAutosaveFailed: boolean;
  isSaving: boolean;
  submitForm(): void;
  requestDiscard(): void;
}

async function confirmDroppedUsages(usages: DraftUsage[], products: Catalog<Product>): Promise<boolean> {
  const productIds = usages.filter(({ quantity }) => quantity === null).map(({ productId }) => productId);
  if (productIds.length === 0) return true;
  return requestConfirmation({
    title: productIds.length === 1 ? 'Save without this product?' : 'Save without these products?',
    message: `No quantity is entered for ${formatItemNames(products, productIds)}.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

function confirmDraftDiscard({ isNewReport }: ReportDraft): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard draft?',
    message: isNewReport
      ? 'What you entered and the photos you added will be removed from this app.'
      : 'The report stays as you last saved it. Photos you added since will be removed from this app.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** The report's form, which writes every change to the draft until it is saved or discarded. */
export function useReportForm({ openedDraft, products, onSaved, onDiscarded }: ReportFormOptions): ReportEditor {
  const session = useSession();
  const { formatAmountInput } = useFormatters();
  // State alone would admit an autosave before the next render, which would recreate the deleted draft.
  const isClosingRef = useRef(false);
  const [isClosing, setIsClosing] = useState(false);
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const draft = useCurrentDraft(openedDraft, isClosing);

  function closeDraft(deleteDraft: () => Promise<void>): Promise<void> {
    isClosingRef.current = true;
    setIsClosing(true);
    return deleteDraft().catch((error: unknown) => {
      isClosingRef.current = false;
      setIsClosing(false);
      throw error;
    });
  }

  const { date, procedureIds, paymentMethod, notes, usages } = openedDraft.values;
  const initialAmountText = formatAmountInput(openedDraft.values.amountPaid);
  const amountPaid = openedDraft.amountText ?? initialAmountText;
  const { form, isSaving, submitForm } = useEditorForm({
    schema: reportFormSchema,
    defaultValues: { date, procedureIds, amountPaid, paymentMethod, notes, usages },
    confirmSave: (values) => confirmDroppedUsages(values.usages, products),
    saveValues: (values) =>
      closeDraft(() => enqueuePhotoTask(() => saveVisitReport(session.database, openedDraft, values))),
    onSaved,
  });

  const saveDraft = useEffectEvent(({ amountPaid, ...fields }: ReportFormInput) => {
    if (isClosingRef.current) return;
    const amountText = amountPaid === initialAmountText ? null : amountPaid;
    updateDraft(session.database, openedDraft, (draft) => ({
      ...draft,
      amountText,
      values: { ...draft.values, ...fields },
    })).then(
      () => setHasAutosaveFailed(false),
      () => setHasAutosaveFailed(true),
    );
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }), [form]);

  const [requestDiscard] = useAsyncHandler(async () => {
    if (!(await confirmDraftDiscard(openedDraft))) return;
    await closeDraft(() => discardDraft(session, openedDraft.reportId));
    onDiscarded();
  });

  useDiscardConfirmation(hasAutosaveFailed && !isClosing);

  const { photos } = draft.values;
  return { form, photos, hasChanges: hasDraftChanges(draft), hasAutosaveFailed, isSaving, submitForm, requestDiscard };
}
