import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from './app/App';
import { nativeAdapters } from './lib/adapters/native/nativeAdapters';
import { getConfiguredApiUrl, requireHttpsUrl } from './lib/config';

const apiUrl = requireHttpsUrl(getConfiguredApiUrl());

function Root(): ReactNode {
  return <App apiUrl={apiUrl} adapters={nativeAdapters} />;
}

registerRootComponent(Root);
