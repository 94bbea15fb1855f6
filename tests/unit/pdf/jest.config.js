const preset = require('jest-expo/ios/jest-preset');
const path = require('node:path');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@?expo',
  '@shopify',
  '@exodus',
  'pdfkit',
  'fontkit',
  'linebreak',
  'unicode-',
  'brotli',
  'dfa',
  'png-js',
];

// Expo's preset resolves the builds that phones run, and installs Expo's UTF-8-only TextDecoder.
module.exports = {
  displayName: 'pdf',
  rootDir: path.resolve(__dirname, '../../..'),
  preset: 'jest-expo/ios',
  testEnvironment: '<rootDir>/tests/support/skiaEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPdf.js'],
  testMatch: ['<rootDir>/tests/unit/pdf/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
