module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.js'],
  transform: { '\\.(js|mjs|ts|tsx)$': ['babel-jest', { cwd: __dirname }] },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|lucide-react-native|uuid))',
  ],
  testTimeout: 120_000,
};
