const MOBILE_FILES = ['mobile/**/*.js', 'dev/preview/**/*.js', 'test/mobile/**/*.js'];

const RESTRICTED_IMPORT_ZONES = [
  { target: ['./mobile', './server', './common'], from: ['./dev', './test', './bench'] },
  { target: ['./mobile', './common'], from: './server' },
  { target: ['./server', './common'], from: './mobile' },
  {
    target: ['./mobile/App.js', './mobile/src/!(services)/**/*'],
    from: './mobile/src/services',
    message: 'Only mobile/index.js imports native adapters; use the injected services.',
  },
];

module.exports = {
  root: true,
  env: { es2024: true, node: true },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
  plugins: ['import'],
  extends: ['eslint:recommended'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    eqeqeq: 'error',
    'no-console': 'error',
    'no-nested-ternary': 'error',
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/named': 'error',
    'import/no-restricted-paths': ['error', { zones: RESTRICTED_IMPORT_ZONES }],
  },
  overrides: [
    {
      files: MOBILE_FILES,
      extends: ['@react-native'],
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['jsx'] } },
      },
    },
    {
      files: ['dev/**/*.js', 'bench/**/*.js', 'server/src/cli/*.js'],
      rules: { 'no-console': 'off' },
    },
    { files: ['dev/preview/**/*.js', 'test/browser/**/*.js'], env: { browser: true } },
    { files: ['test/mobile/**/*.js', 'test/common/**/*.js'], env: { jest: true } },
  ],
};
