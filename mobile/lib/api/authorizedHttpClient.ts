import type { AxiosInstance, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { Tokens } from '../../types/api';
import { hasErrorCode } from './apiError';
import { createAuthApi } from './authApi';
import { createHttpClient } from './httpClient';

export interface AuthorizationOptions {
  apiUrl: string;
  tokens: Tokens;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  saveTokens(tokens: Tokens): Promise<void>;
  /** Called when the server refuses the refresh token; a network failure does not call it. */
  onSessionExpired(): void;
}

const UNAUTHORIZED_STATUS = 401;

/** Sends the access token, and after a 401 refreshes it and repeats the request once. */
export function createAuthorizedHttpClient(options: AuthorizationOptions): AxiosInstance {
  const { apiUrl, signal, saveTokens, onSessionExpired } = options;
  const authApi = createAuthApi(apiUrl, signal);
  const retryClient = createHttpClient(apiUrl, signal);
  let tokens = options.tokens;
  let activeRefresh: Promise<void> | null = null;

  function getAuthorizationHeader(): string {
    return `Bearer ${tokens.accessToken}`;
  }

  function addAuthorization(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    config.headers.Authorization = getAuthorizationHeader();
    return config;
  }

  async function refreshAccessToken(): Promise<void> {
    try {
      const nextTokens = await authApi.refreshTokens({ refreshToken: tokens.refreshToken });
      // Stored before use: using the new refresh token invalidates the stored one.
      await saveTokens(nextTokens);
      tokens = nextTokens;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) onSessionExpired();
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  async function retryIfUnauthorized(response: AxiosResponse): Promise<AxiosResponse> {
    if (response.status !== UNAUTHORIZED_STATUS) return response;
    const isTokenAlreadyRefreshed = response.config.headers.Authorization !== getAuthorizationHeader();
    if (!isTokenAlreadyRefreshed) {
      activeRefresh ??= refreshAccessToken();
      await activeRefresh;
    }
    return retryClient.request({ ...addAuthorization(response.config), validateStatus: (status) => status < 300 });
  }

  const httpClient = createHttpClient(apiUrl, signal);
  httpClient.defaults.validateStatus = (status) => status < 300 || status === UNAUTHORIZED_STATUS;
  httpClient.interceptors.request.use(addAuthorization);
  httpClient.interceptors.response.use(retryIfUnauthorized);
  return httpClient;
}
