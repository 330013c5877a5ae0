import '@expo/metro-runtime';
import { App } from '@dermafolio/mobile/app/App';
import { startApp } from '@dermafolio/mobile/app/startApp';
import type { Adapters } from '@dermafolio/mobile/lib/adapters/adapters';
import { nativeAdapters } from '@dermafolio/mobile/lib/adapters/native/nativeAdapters';
import { getConfiguredApiUrl } from '@dermafolio/mobile/lib/config';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { createBrowserAdapters } from './browser/browserAdapters';

const DEFAULT_API_PORT = 3000;

/** The development API runs on Metro's host, which a phone on the same network can reach. */
function getDevelopmentApiUrl(): string {
  const metroHost = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${metroHost}:${Constants.expoConfig?.extra?.apiPort ?? DEFAULT_API_PORT}`;
}

const apiUrl = getConfiguredApiUrl() ?? getDevelopmentApiUrl();
const adapters: Adapters = Platform.OS === 'web' ? createBrowserAdapters() : nativeAdapters;
const runtime = startApp(apiUrl, adapters);

function DevelopmentRoot(): ReactNode {
  return <App {...runtime} />;
}

registerRootComponent(DevelopmentRoot);
