import type { ApiSchemas, SyncRecord } from './api';

export type RecordType = SyncRecord['recordType'];
type SyncState = 'synced' | 'pending' | 'error';
export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** The columns that the write path and the sync engine maintain. */
export interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  fieldUpdatedAt: Record<string, string>;
  syncState: SyncState;
  syncError: string | null;
}

type ManagedProperty = keyof RecordMetadata | 'recordType' | 'ownerId' | 'remotePath';

interface ApiRecordsByType {
  settings: ApiSchemas['Settings'];
  client: ApiSchemas['Client'];
  procedure: ApiSchemas['Procedure'];
  product: ApiSchemas['Product'];
  appointment: ApiSchemas['Appointment'];
  visitReport: ApiSchemas['VisitReport'];
  productUsage: ApiSchemas['ProductUsage'];
  photo: ApiSchemas['Photo'];
  transaction: ApiSchemas['Transaction'];
  timeOff: ApiSchemas['TimeOff'];
}

/** The editable fields of a record type. The fields that are optional in the API are optional here. */
export type RecordFields<Type extends RecordType> = Omit<ApiRecordsByType[Type], ManagedProperty>;

/** A row of the record type's SQLite table. */
export type LocalRecord<Type extends RecordType> = Required<RecordFields<Type>> & RecordMetadata;

export type Settings = LocalRecord<'settings'>;
export type Client = LocalRecord<'client'>;
export type Procedure = LocalRecord<'procedure'>;
export type Product = LocalRecord<'product'>;
export type Appointment = LocalRecord<'appointment'>;
export type VisitReport = LocalRecord<'visitReport'>;
export type ProductUsage = LocalRecord<'productUsage'>;
export type Transaction = LocalRecord<'transaction'>;
export type TimeOff = LocalRecord<'timeOff'>;

export type Photo = LocalRecord<'photo'> & {
  remotePath: string | null;
  /** The file name within the account's photo directory; null when another device took the photo. */
  localUri: string | null;
  uploadState: UploadState;
};

export type PracticeSettings = Required<RecordFields<'settings'>>;
export type AppointmentStatus = Appointment['status'];
export type PaymentMethod = VisitReport['paymentMethod'];
export type PhotoKind = Photo['kind'];
export type ProductUnit = Product['unit'];
export type SkinType = NonNullable<Client['skinType']>;
