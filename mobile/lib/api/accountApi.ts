import type { ApiSchemas, PullResponse, PushResponse, SyncRecord } from '../../types/api';
import { ApiError } from './apiError';
import { createAuthorizedHttpClient, type AuthorizationOptions } from './authorizedHttpClient';
import { createFileUploadAdapter, type FileSender } from './fileUploadAdapter';

/** Android applies a timeout to the whole transfer, so a photo needs more than the default. */
const PHOTO_TIMEOUT_MS = 120_000;
/** The server removes every record and photo file before it responds. */
const DELETION_TIMEOUT_MS = 120_000;

export type PhotoSize = 'full' | 'thumbnail';

/** The routes of a signed-in account. Every method rejects with `ApiError`. */
export interface AccountApi {
  pushRecords(records: SyncRecord[]): Promise<PushResponse>;
  pullRecords(cursor: string | null): Promise<PullResponse>;
  /** Returns the photo's `remotePath`. */
  uploadPhoto(photoId: string, sendFile: FileSender): Promise<string>;
  downloadPhoto(photoId: string, size: PhotoSize): Promise<Uint8Array>;
  deleteAccount(): Promise<void>;
  isServerAvailable(): Promise<boolean>;
}

export function createAccountApi(options: AuthorizationOptions): AccountApi {
  const httpClient = createAuthorizedHttpClient(options);

  return {
    async pushRecords(records) {
      const response = await httpClient.post<PushResponse>('/sync/push', { records });
      return response.data;
    },

    async pullRecords(cursor) {
      const response = await httpClient.get<PullResponse>('/sync/pull', { params: { since: cursor } });
      return response.data;
    },

    async uploadPhoto(photoId, sendFile) {
      const response = await httpClient.put<ApiSchemas['UploadResponse']>(`/photos/${photoId}`, undefined, {
        adapter: createFileUploadAdapter(sendFile),
        timeout: PHOTO_TIMEOUT_MS,
      });
      // A native upload reports no headers, so a captive portal's page arrives here as a success.
      if (!response.data.remotePath) throw new ApiError('unexpected_response', 'Upload response has no remotePath');
      return response.data.remotePath;
    },

    async downloadPhoto(photoId, size) {
      const response = await httpClient.get<ArrayBuffer>(`/photos/${photoId}`, {
        params: { size },
        responseType: 'arraybuffer',
        timeout: PHOTO_TIMEOUT_MS,
      });
      return new Uint8Array(response.data);
    },

    async deleteAccount() {
      await httpClient.delete('/account', { timeout: DELETION_TIMEOUT_MS });
    },

    async isServerAvailable() {
      try {
        await httpClient.get('/health');
        return true;
      } catch {
        return false;
      }
    },
  };
}
