import { create, type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError, throwApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** A captive portal answers any request with status 200 and its own page. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ApiError('unreachable', `Response from ${response.config.url} has content type text/html`);
  }
  return response;
}

/** Its requests reject with `ApiError`. Aborting `signal` cancels current and future requests. */
export function createHttpClient(apiUrl: string, signal?: AbortSignal): AxiosInstance {
  const httpClient = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });
  httpClient.interceptors.response.use(rejectHtmlResponse, throwApiError);
  return httpClient;
}
