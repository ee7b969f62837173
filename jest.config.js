// These packages ship only ES modules, which Jest must transform.
const ESM_PACKAGES = '@noble|@scure|d3-|internmap|make-plural|p-map|yaml/browser';
const REACT_NATIVE_PACKAGES = '@?react-native|@?expo|@shopify|standard-navigation';

function createTransform(caller) {
  const presets = [require.resolve('expo/internal/babel-preset')];
  return { '\\.m?[jt]sx?$': ['babel-jest', { presets, caller }] };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/real-hub/'],
  transform: createTransform(),
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}|expo/virtual))`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transform: createTransform({ name: 'metro', bundler: 'metro', platform }),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/test/support/setUpComponentTests.js',
    ],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}|${REACT_NATIVE_PACKAGES}))`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first component test transforms React Native on a cold cache.
  testTimeout: 60_000,
  projects: [nodeProject, createComponentProject('ios'), createComponentProject('android')],
};
