const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'country-to-currency',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupNativeMocks.js'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`, '/plugin/', '/babel-preset/'],
    clearMocks: true,
  };
}

// A .test.ts file runs once in Node. A .test.tsx file uses React Native and runs under both platform presets.
module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  maxWorkers: 2,
  projects: [
    { displayName: 'node', testEnvironment: 'node', testMatch: ['<rootDir>/__tests__/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
