import { availableParallelism } from 'node:os';
import path from 'node:path';
import { getDefaultConfig } from '@react-native/metro-config';
import { mergeConfig } from 'metro';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

const reportEvent = (event) => {
  if (event.error) {
    console.error(`Metro ${event.type}: ${event.error.message}`);
  }
};

/** Returns the config of Metro's web platform. Its project root supplies the phone's Babel config. */
export const createMetroConfig = () =>
  mergeConfig(getDefaultConfig(MOBILE_DIRECTORY), {
    watchFolders: [ROOT_DIRECTORY],
    // The default on two cores is 1, which transforms in this process and blocks the backend.
    maxWorkers: availableParallelism(),
    reporter: { update: reportEvent },
    server: { unstable_serverRoot: ROOT_DIRECTORY },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest,
    },
    // A browser needs neither React Native's polyfills nor its InitializeCore.
    serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      publicPath: '/assets?unstable_path=.',
    },
  });
