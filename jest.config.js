// Packages that ship only ES modules, which Jest must convert.
const ES_MODULES =
  '@noble|fontkit|restructure|brotli|dfa|unicode-properties|unicode-trie|linebreak';
const PHONE_MODULES =
  '[^/]*react-native[^/]*|@react-navigation|@shopify|@sentry|@?firebase|@reduxjs|immer|react-redux|standard-navigation';

const PACKAGE_TRANSFORMER = '<rootDir>/test/support/packageTransformer.js';

const project = (displayName, folders, converted) => ({
  displayName,
  testMatch: folders.map(
    folder => `<rootDir>/test/${folder}/**/*.test.{ts,tsx}`,
  ),
  transformIgnorePatterns: [`/node_modules/(?!(${converted})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
});

const transform = {
  '/node_modules/.+\\.m?js$': PACKAGE_TRANSFORMER,
  '\\.tsx?$': 'babel-jest',
};

module.exports = {
  testTimeout: 90_000,
  projects: [
    { ...project('unit', ['unit'], ES_MODULES), transform },
    {
      ...project('server', ['rules', 'server'], ES_MODULES),
      transform,
      setupFiles: ['<rootDir>/test/support/stack.ts'],
    },
    {
      ...project('phone', ['phone'], `${ES_MODULES}|${PHONE_MODULES}`),
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/phone/support/resolver.js',
      transform: {
        // Large packages that need none of Babel's slow work for React Native.
        '/node_modules/(@?firebase|@sentry/(?!react-native)[^/]+|@reduxjs|@noble)/.+\\.m?js$':
          PACKAGE_TRANSFORMER,
        '\\.mjs$': 'babel-jest',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/phone/support/nativeModules.ts',
      ],
    },
  ],
};
