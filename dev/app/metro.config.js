const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// The web build inlines app.config.ts, and Metro's cache key omits the variables that it reads.
config.cacheVersion = [config.cacheVersion, process.env.EXPO_PUBLIC_API_URL, process.env.PORT].join();

module.exports = config;
