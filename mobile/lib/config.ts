import Constants from 'expo-constants';

/** The server's base URL from the Expo config, without a trailing slash; null when the build sets none. */
export function getConfiguredApiUrl(): string | null {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  return typeof apiUrl === 'string' && apiUrl !== '' ? apiUrl.replace(/\/+$/, '') : null;
}

/** Health data must not be sent unencrypted, so the production entry accepts only HTTPS. */
export function requireHttpsUrl(apiUrl: string | null): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${apiUrl}`);
  }
  return apiUrl;
}
