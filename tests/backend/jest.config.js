const path = require('node:path');

const commonConfig = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/tests/backend'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
};

module.exports = {
  testTimeout: 120_000,
  // The test files share one set of emulators.
  maxWorkers: 1,
  projects: [
    {
      ...commonConfig,
      displayName: 'server',
      testPathIgnorePatterns: ['<rootDir>/tests/backend/client'],
    },
    {
      ...commonConfig,
      displayName: 'client',
      testMatch: ['<rootDir>/tests/backend/client/*.test.ts'],
      // Selects the React Native build of firebase/auth, in CommonJS.
      testEnvironmentOptions: { customExportConditions: ['react-native', 'browser'] },
    },
  ],
};
