/** Tests that run on Node. The app's tests have their own configuration in mobile/. */
export default {
  roots: ['common', 'server', 'dev'],
  testMatch: ['**/__tests__/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }] },
  testTimeout: 60_000,
};
