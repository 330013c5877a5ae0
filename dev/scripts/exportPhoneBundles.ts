// Exports the iOS and Android bundles to mobile/dist, and fails if either contains a module from dev/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, runNpm } from './environment';

const mobileDirectory = path.join(ROOT_DIRECTORY, 'mobile');
const outputDirectory = path.join(mobileDirectory, 'dist');
const DEV_MODULE_PATTERN = /^(\/|(\.\.\/)*)(dev|tests|backend)\/|\/__tests__\/|node_modules\/react-native-web\//;

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

runNpm(
  mobileDirectory,
  ['exec', '--', 'expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com',
  },
);

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0)
    throw new Error(`The ${platform} bundle contains development modules: ${devModules.join(', ')}`);

  const megabyteCount = statSync(path.join(outputDirectory, bundle)).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}
