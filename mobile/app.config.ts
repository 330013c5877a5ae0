import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server's address to app.json. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build requires EXPO_PUBLIC_API_URL to be an https:// URL, received ${apiUrl}`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
