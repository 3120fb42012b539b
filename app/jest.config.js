const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@notifee',
  'phosphor-react-native',
];

function projectFor(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')}))`],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 30_000 };
