const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** Builds the Metro configuration for an Expo project at or below the repository root. */
function createMetroConfig(projectRoot) {
  // Expo's defaults, plus the debug ID by which Sentry matches a bundle to its source map.
  const config = getSentryExpoConfig(projectRoot, { enableSourceContextInDevelopment: false });
  config.watchFolders = [repositoryRoot];
  config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];
  // The browser's QR decoder is served as an asset instead of from a CDN.
  config.resolver.assetExts.push('wasm');
  // An export inlines the settings, but Metro's cache key does not include them.
  if (process.env.NODE_ENV === 'production') {
    const settings = Object.entries(process.env).filter(([key]) => key.startsWith('EXPO_PUBLIC_'));
    config.cacheVersion = JSON.stringify(settings.sort());
  }

  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
