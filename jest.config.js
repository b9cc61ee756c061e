const SOURCE_PATTERN = '^.+\\.(js|jsx|mjs|ts|tsx)$'
const ROOTS = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test']

const ES_MODULE_PACKAGES = ['@meshtastic', '@exodus']
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'supercluster',
  'kdbush'
]

const ignoreAllPackagesExcept = (names) => [`node_modules/(?!(${names.join('|')}))`]

module.exports = {
  // The first test of a suite also transforms the modules that it imports lazily.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ROOTS,
      testMatch: ['**/*.spec.js'],
      testEnvironment: 'node',
      transform: { [SOURCE_PATTERN]: ['babel-jest', require('./dev/babel.node')] },
      transformIgnorePatterns: ignoreAllPackagesExcept(ES_MODULE_PACKAGES)
    },
    {
      displayName: 'screens',
      roots: ROOTS,
      testMatch: ['**/*.spec.jsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/screensSetup.js'],
      transform: {
        [SOURCE_PATTERN]: 'babel-jest',
        '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')
      },
      transformIgnorePatterns: ignoreAllPackagesExcept([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES])
    }
  ]
}
