/** Published as ES modules, in addition to the packages that jest-expo transforms. */
const ESM_PACKAGES = ['immer', 'react-redux'];

function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The Node build, because React Native's XMLHttpRequest is a mock in Jest.
      '^axios$': require.resolve('axios'),
      // The prebuilt file has no compiled worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/components/setup.tsx'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/globalSetup.ts',
  globalTeardown: '<rootDir>/test/globalTeardown.ts',
  testTimeout: 60_000,
};
