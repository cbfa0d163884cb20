module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  env: { es2022: true, node: true },
  ignorePatterns: ['dist/', 'mobile/android/', 'mobile/ios/', 'mobile/vendor/'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    { files: ['*.js'], parserOptions: { requireConfigFile: false } },
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/recommended'],
    },
    {
      files: ['common/src/**', 'server/src/**', 'mobile/src/**', 'mobile/index.js'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['@treadcast/dev/*', '**/dev/*'] }],
      },
    },
  ],
};
