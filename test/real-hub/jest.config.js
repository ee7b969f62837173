const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'hub',
  rootDir: '../..',
  globalSetup: '<rootDir>/test/real-hub/checkEnvironment.js',
  testMatch: ['<rootDir>/test/real-hub/**/*.test.ts'],
  testPathIgnorePatterns: [],
  // A test can restart the hub twice.
  testTimeout: 240_000,
};
