module.exports = {
  preset: 'jest-expo/android',
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/mocks.js'],
  // Metro's entry point. In the CommonJS build, worklets capture the whole react-native module.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['dynamic-import-node'],
        // Metro passes the same flag, so components run as the React Compiler emits them.
        caller: { name: 'metro', platform: 'android', supportsReactCompiler: true },
      },
    ],
  },
  // The listed packages ship Flow, TypeScript or ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|@gorhom|@shopify|@noble|mime/|nanoid|p-limit|pretty-bytes|standard-navigation|yocto-queue|yoga-layout)',
    '/node_modules/@react-native/babel-preset/',
  ],
};
