// Expo's fetch is native code, so the tests keep Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@exodus',
  '@notifee',
  '@shopify',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  ...['pdfkit', 'fontkit', 'linebreak', 'unicode-', 'brotli', 'dfa', 'png-js'],
];

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
  ],
};

/** Expo's preset resolves the builds that phones run, and installs Expo's runtime polyfills. */
function createPhoneProject(platform, overrides) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonConfig,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    ...overrides,
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/unit/(device|pdf)/'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    },
    createPhoneProject('ios', {
      displayName: 'pdf',
      testMatch: ['<rootDir>/tests/unit/pdf/**/*.test.ts'],
      testEnvironment: '<rootDir>/tests/support/skiaEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPdf.js'],
    }),
    ...['ios', 'android'].flatMap((platform) => [
      createPhoneProject(platform, {
        displayName: platform,
        testMatch: ['<rootDir>/tests/unit/device/**/*.test.{ts,tsx}'],
      }),
      createPhoneProject(platform, {
        displayName: `integration-${platform}`,
        testMatch: ['<rootDir>/tests/integration/**/*.test.{ts,tsx}'],
        resolver: 'react-native-worklets/jest/resolver',
        testEnvironment: '<rootDir>/tests/integration/support/environment.js',
        setupFilesAfterEnv: [
          '<rootDir>/tests/support/setUpPdf.js',
          '<rootDir>/tests/integration/support/setUp.ts',
        ],
      }),
    ]),
  ],
};
