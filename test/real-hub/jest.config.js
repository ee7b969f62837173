const { projects } = require('../../jest.config');

for (const name of ['HUB_URL', 'HUB_TOKEN']) {
  if (!process.env[name]) {
    throw new Error(
      `${name} is not set. These tests need a disposable Home Assistant and an administrator's token: they restart the hub, change its time zone, and delete its mobile devices and sensor states.`,
    );
  }
}

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'hub',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/real-hub/**/*.test.ts'],
  testPathIgnorePatterns: [],
  // A test can restart the hub twice.
  testTimeout: 240_000,
};
