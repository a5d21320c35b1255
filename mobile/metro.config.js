const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { assertReleaseApiUrl, readApiUrl } = require('./apiUrl.config');

const DEBUG_API_URL = 'http://127.0.0.1:3000';

const defaultConfig = getDefaultConfig(__dirname);
const configuredApiUrl = readApiUrl(process.env, path.join(__dirname, '.env'));

// react-native-dotenv inlines this variable into index.js.
process.env.API_URL = configuredApiUrl || DEBUG_API_URL;

module.exports = mergeConfig(defaultConfig, {
  // The repository root holds the hoisted node_modules and the common workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  // The transform cache ignores the environment, so it would otherwise keep a previous API_URL.
  cacheVersion: process.env.API_URL,
  transformer: {
    // Metro calls this for every bundle, even when all of its modules are cached.
    getTransformOptions: (entryFiles, options, getDependencies) => {
      if (!options.dev) {
        assertReleaseApiUrl(configuredApiUrl);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
