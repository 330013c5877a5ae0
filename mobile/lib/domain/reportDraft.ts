import type { Photo, Procedure, Product, ProductUnit, ProductUsage, VisitReport } from '../../types/records';
import { findActiveItems, type Catalog } from './catalog';
import type { DisplayedPhoto } from './photos';

export interface DraftUsage extends Pick<ProductUsage, 'id' | 'productId' | 'batch' | 'unit' | 'unitCost'> {
  /** Null until the user enters it. */
  quantity: number | null;
}

export interface DraftPhoto extends Pick<Photo, 'id' | 'kind' | 'zone' | 'width' | 'height' | 'localUri'> {
  /** Null follows the visit's date. */
  takenAt: string | null;
}

export interface ReportValues extends Pick<
  VisitReport,
  'date' | 'procedureIds' | 'amountPaid' | 'paymentMethod' | 'notes'
> {
  usages: DraftUsage[];
  photos: DraftPhoto[];
}

export interface ReportDraft {
  reportId: string;
  clientId: string;
  appointmentId: string | null;
  /** False when the draft edits a saved report. */
  isNewReport: boolean;
  /** The prefilled or saved values that `values` started from. */
  initialValues: ReportValues;
  values: ReportValues;
  /** The price as typed, which may be invalid; null while it is unchanged. */
  amountText: string | null;
  /** True while the system camera or gallery is open for this draft. At most one draft has it. */
  isAwaitingPicker: boolean;
}

export function hasDraftChanges({ values, initialValues, amountText }: ReportDraft): boolean {
  return amountText !== null || JSON.stringify(values) !== JSON.stringify(initialValues);
}

/** A dose is never prefilled, so the quantity and the batch start empty. */
export function buildDraftUsage(id: string, product: Product): DraftUsage {
  return { id, productId: product.id, quantity: null, batch: null, unit: product.unit, unitCost: product.unitCost };
}

/** A usage without a stored unit has its product's. */
export function getUsageUnit(usage: Pick<DraftUsage, 'unit'>, product: Product | undefined): ProductUnit {
  return usage.unit ?? product?.unit ?? 'unit';
}

/** A cost applies to one unit only, so it is unknown for a unit other than the usage's or the product's. */
export function changeUsageUnit(usage: DraftUsage, product: Product | undefined, unit: ProductUnit): DraftUsage {
  if (unit === getUsageUnit(usage, product)) return usage;
  return { ...usage, unit, unitCost: unit === product?.unit ? product.unitCost : null };
}

interface ProcedureChange {
  previousProcedures: Procedure[];
  procedures: Procedure[];
  products: Catalog<Product>;
  createId(): string;
}

/** Adds the usual products of added procedures, and drops those of removed procedures unless they are filled in. */
export function applyProcedureChange(usages: DraftUsage[], change: ProcedureChange): DraftUsage[] {
  const previousIds = new Set(change.previousProcedures.flatMap(({ productIds }) => productIds));
  const currentIds = new Set(change.procedures.flatMap(({ productIds }) => productIds));

  const keptUsages = usages.filter(({ productId, quantity, batch }) => {
    const isObsolete = previousIds.has(productId) && !currentIds.has(productId);
    return !isObsolete || quantity !== null || batch !== null;
  });
  const addedIds = [...currentIds].filter(
    (id) => !previousIds.has(id) && !usages.some(({ productId }) => productId === id),
  );
  const addedUsages = findActiveItems(change.products, addedIds).map((product) =>
    buildDraftUsage(change.createId(), product),
  );
  return [...keptUsages, ...addedUsages];
}

/** `savedPhotos` provides the backup state of the photos that a saved report already has. */
export function buildDisplayedPhoto(photo: DraftPhoto, visitDate: string, savedPhotos: Photo[]): DisplayedPhoto {
  const savedPhoto = savedPhotos.find(({ id }) => id === photo.id);
  return {
    ...photo,
    takenAt: photo.takenAt ?? visitDate,
    remotePath: savedPhoto?.remotePath ?? null,
    uploadState: savedPhoto?.uploadState ?? 'local',
  };
}
