const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Expo's fetch is native, so tests keep Node's Request and Response.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker that has loaded React Native many times needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/modules'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('.pnpm|', '.pnpm|@gorhom|'),
    ),
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  })),
};
