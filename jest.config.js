// Packages that ship only ES modules, which Jest must convert.
const ES_MODULES =
  '@noble|fontkit|restructure|brotli|dfa|unicode-properties|unicode-trie|linebreak';
const PHONE_MODULES =
  '[^/]*react-native[^/]*|@react-navigation|@shopify|@sentry|@?firebase|@reduxjs|immer|react-redux|standard-navigation';

const project = (displayName, folders, converted) => ({
  displayName,
  testMatch: folders.map(
    folder => `<rootDir>/test/${folder}/**/*.test.{ts,tsx}`,
  ),
  transformIgnorePatterns: [`/node_modules/(?!(${converted})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
});

const transform = {
  '/node_modules/.+\\.m?js$': '<rootDir>/test/support/packageTransformer.js',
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
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/phone/support/nativeModules.ts',
      ],
    },
  ],
};
