const transformed = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@tanstack',
  '@shopify',
]

/** Runs the phone's own code. Logic that needs no React Native is tested by Vitest, in `*.test.ts`. */
module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/setup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/no-styles.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformed.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  cacheDirectory: '<rootDir>/../.cache/jest',
  maxWorkers: 2,
  // Generous, because this only catches a hang.
  testTimeout: 120_000,
}
