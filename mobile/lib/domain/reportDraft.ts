import type { Photo, ProductUsage, VisitReport } from '../../types/records';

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
