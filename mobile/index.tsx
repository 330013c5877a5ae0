import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from './app/App';
import { startApp } from './app/startApp';
import { nativeAdapters } from './lib/adapters/native/nativeAdapters';
import { getConfiguredApiUrl, requireHttpsUrl } from './lib/config';

const runtime = startApp(requireHttpsUrl(getConfiguredApiUrl()), nativeAdapters);

function Root(): ReactNode {
  return <App {...runtime} />;
}

registerRootComponent(Root);
