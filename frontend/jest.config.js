const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-remember',
  '@10play/tentap-editor/(?!lib-web)',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  // React schedules updates made outside act with setImmediate.
  fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
  // The package's `require` export names a file that it does not ship.
  moduleNameMapper: {
    '^@10play/tentap-editor/web$': '<rootDir>/../node_modules/@10play/tentap-editor/lib-web/index.umd.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // React Native transforms its modules on first use, which is inside the first test of a file.
  testTimeout: 120_000,
  // A worker with a heap near 1 GB takes longer to exit than the 500 ms that Jest allows, which is reported as a leak.
  workerIdleMemoryLimit: '400MB',
};
