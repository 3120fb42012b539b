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

/** The tests of code that asks which platform it is on, or calls a native module that differs. */
const ON_BOTH = [
  'services/**/*',
  'components/common/**/*',
  'components/clients/*',
  'data/{live,purchases}/*',
  'screens/{Clients,Messages,Register}/*',
];

function projectFor(platform, tests) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: tests.map((path) => `<rootDir>/src/${path}.test.ts?(x)`),
    setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')}))`],
  };
}

module.exports = {
  projects: [projectFor('ios', ['**/*']), projectFor('android', ON_BOTH)],
  testTimeout: 120_000,
  // Most of a first run is compiling React Native, which each further worker would do again.
  maxWorkers: 1,
};
