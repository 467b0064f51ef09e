const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mock-native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/react-native-skia|'),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
