module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Omits the Paper components that the app does not import.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // Only the phone entry reads build configuration. metro.config.js sets API_URL.
      test: './index.js',
      plugins: [['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }]],
    },
  ],
};
