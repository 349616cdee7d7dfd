const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'remixicon',
  'react-redux',
  'react-error-boundary',
  'eventsource-parser',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [createProject('ios'), createProject('android')],
};
