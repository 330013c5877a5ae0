import type { ExpoConfig } from 'expo/config';
import { expo as productionConfig } from '../../mobile/app.json';

const config: ExpoConfig = {
  name: productionConfig.name,
  slug: 'dermafolio-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: productionConfig.backgroundColor,
  experiments: productionConfig.experiments,
  web: { output: 'single', favicon: '../../mobile/assets/icon.png' },
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL, apiPort: process.env.PORT },
};

export default config;
