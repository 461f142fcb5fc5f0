function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const SOURCE = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[SOURCE];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { [SOURCE]: [transformer, { ...options, presets: ['babel-preset-expo'] }] },
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
