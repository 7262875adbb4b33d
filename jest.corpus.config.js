module.exports = {
  ...require('./jest.config'),
  testMatch: ['<rootDir>/test/corpus/**/*.test.{ts,tsx}'],
  testTimeout: 300_000,
};
