// Calendar days are KST on every device, so the tests run in a time zone far from Korea.
process.env.TZ = 'America/Los_Angeles';

// These packages publish JSX or ES modules.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const transform = {
  '\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: './mobile/babel.config.js' }],
  '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/test/mobile/**/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.js'],
  transform,
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
});

export default {
  testTimeout: 60_000,
  maxWorkers: '100%',
  // A worker's heap grows with each test file that loads React Native.
  workerIdleMemoryLimit: '1GB',
  projects: [
    { displayName: 'common', testMatch: ['<rootDir>/test/common/**/*.test.js'], transform },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
