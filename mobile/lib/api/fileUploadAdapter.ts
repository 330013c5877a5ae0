import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Sends one file as the multipart field `file` of a PUT. It resolves for any HTTP status. */
export type FileSender = (request: UploadRequest) => Promise<UploadResponse>;

async function sendWithTimeout(sendFile: FileSender, config: InternalAxiosRequestConfig): Promise<UploadResponse> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  const timer = setTimeout(abortUpload, config.timeout);
  config.signal?.addEventListener?.('abort', abortUpload);
  try {
    return await sendFile({
      url: `${config.baseURL}${config.url}`,
      headers: { Authorization: String(config.headers.Authorization) },
      signal: controller.signal,
    });
  } catch (error) {
    throw new AxiosError(String(error), controller.signal.aborted ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
  } finally {
    clearTimeout(timer);
    config.signal?.removeEventListener?.('abort', abortUpload);
  }
}

/** Routes a native file upload through axios, so that it shares the token refresh and the error mapping. */
export function createFileUploadAdapter(sendFile: FileSender): AxiosAdapter {
  return async (config) => {
    const { status, body } = await sendWithTimeout(sendFile, config);
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Upload failed with status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
