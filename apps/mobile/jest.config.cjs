const { availableParallelism } = require('node:os');

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
