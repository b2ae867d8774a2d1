module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|lucide-react-native|nativewind|standard-navigation))',
  ],
  // A file's first test also transforms and loads the whole app.
  testTimeout: 120_000,
};
