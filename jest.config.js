const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish only ES modules, so Babel has to transform them too.
const ES_MODULE_PACKAGES = ['@shopify/flash-list', 'kdbush', 'supercluster'];

function createProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/mockLibraries.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/resetState.js'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a test file loads much of React Native.
  testTimeout: 60_000,
};
