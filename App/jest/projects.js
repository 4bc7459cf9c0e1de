const path = require('node:path');

const preset = require('@react-native/jest-preset');

const rootDir = path.join(__dirname, '..');

// These packages ship as ES modules, or as React Native source.
const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  'cookie',
  'countries-and-timezones',
  'country-to-currency',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const project = (platform, tests) => ({
  ...preset,
  displayName: platform,
  rootDir,
  testMatch: [tests],
  haste: { ...preset.haste, defaultPlatform: platform },
  transform: {
    ...preset.transform,
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(rootDir, 'babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // The stand-in server needs this package's build for Node.
    '^yaml$': require.resolve('yaml'),
  },
  setupFiles: [...preset.setupFiles, require.resolve('./native-modules')],
});

// What draws runs as both platforms. Plain logic needs only one.
module.exports = [
  project('ios', '**/*.test.{ts,tsx}'),
  project('android', '**/*.test.tsx'),
];
