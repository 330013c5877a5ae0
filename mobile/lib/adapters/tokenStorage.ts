type TokenStorageKey = 'accessToken' | 'refreshToken' | 'accountId' | 'email';

export interface TokenStorage {
  /** Returns null for a missing or undecryptable value. */
  getValue(key: TokenStorageKey): Promise<string | null>;
  setValue(key: TokenStorageKey, value: string): Promise<void>;
  deleteValue(key: TokenStorageKey): Promise<void>;
}
