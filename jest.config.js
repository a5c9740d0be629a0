import {fileURLToPath} from 'node:url';

const configFile = fileURLToPath(new URL('mobile/babel.config.js', import.meta.url));

// These are published as ES modules or with JSX.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@noble',
  '@sayem314',
  '@scure',
  'gifted-charts-core',
  'react-error-boundary',
  'uuid',
];

export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/mobile', '<rootDir>/rules', '<rootDir>/tests'],
  testMatch: [
    '<rootDir>/mobile/__tests__/**/*.test.js',
    '<rootDir>/tests/{acceptance,app,simulation}/**/*.test.js',
  ],
  transform: {'^.+\\.(js|ts|tsx)$': ['babel-jest', {configFile}]},
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/doubles/install.js'],
  // A file's first test also waits for Babel to compile the app.
  testTimeout: 60_000,
};
