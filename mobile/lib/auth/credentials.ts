import type { Tokens } from '../../types/api';
import type { TokenStorage } from '../adapters/tokenStorage';

export interface Credentials extends Tokens {
  email: string;
}

/** Returns null unless every value is present. */
export async function loadCredentials(storage: TokenStorage): Promise<Credentials | null> {
  const [accountId, email, accessToken, refreshToken] = await Promise.all([
    storage.getValue('accountId'),
    storage.getValue('email'),
    storage.getValue('accessToken'),
    storage.getValue('refreshToken'),
  ]);
  return accountId && email && accessToken && refreshToken ? { accountId, email, accessToken, refreshToken } : null;
}

export async function saveTokens(storage: TokenStorage, tokens: Tokens): Promise<void> {
  await storage.setValue('refreshToken', tokens.refreshToken);
  await storage.setValue('accessToken', tokens.accessToken);
}

/** `accountId` is removed first and written last, so an interrupted save never pairs it with another account's tokens. */
export async function saveCredentials(storage: TokenStorage, credentials: Credentials): Promise<void> {
  await storage.deleteValue('accountId');
  await saveTokens(storage, credentials);
  await storage.setValue('email', credentials.email);
  await storage.setValue('accountId', credentials.accountId);
}

export async function clearCredentials(storage: TokenStorage): Promise<void> {
  await storage.deleteValue('accountId');
  await storage.deleteValue('refreshToken');
  await storage.deleteValue('accessToken');
  await storage.deleteValue('email');
}
