import type { ApiSchemas, Tokens } from '../../types/api';
import { createHttpClient } from './httpClient';

/** The routes that need no access token. */
interface AuthApi {
  requestCode(request: ApiSchemas['CodeRequest']): Promise<void>;
  verifyCode(request: ApiSchemas['VerifyRequest']): Promise<Tokens>;
  refreshTokens(request: ApiSchemas['RefreshRequest']): Promise<Tokens>;
  revokeSession(request: ApiSchemas['RefreshRequest']): Promise<void>;
}

export function createAuthApi(apiUrl: string, signal?: AbortSignal): AuthApi {
  const httpClient = createHttpClient(apiUrl, signal);

  async function postJson<Response>(path: string, body: object): Promise<Response> {
    const response = await httpClient.post<Response>(path, body);
    return response.data;
  }

  return {
    requestCode: (request) => postJson('/auth/request-code', request),
    verifyCode: (request) => postJson('/auth/verify', request),
    refreshTokens: (request) => postJson('/auth/refresh', request),
    revokeSession: (request) => postJson('/auth/sign-out', request),
  };
}
