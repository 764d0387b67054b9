const { paths } = require('./tsconfig.json').compilerOptions;

// Packages that ship only ES modules, which Jest must convert.
const ES_MODULES =
  '@noble|fontkit|restructure|brotli|dfa|unicode-properties|unicode-trie|linebreak';
const PHONE_MODULES =
  '[^/]*react-native[^/]*|@react-navigation|@shopify|@sentry|@?firebase|@reduxjs|immer|react-redux|standard-navigation';

const ESBUILD = '<rootDir>/test/support/esbuildTransformer.js';
const STACK = '<rootDir>/test/support/stack.ts';

const project = (folder, converted) => ({
  displayName: folder,
  testMatch: [`<rootDir>/test/${folder}/**/*.test.{ts,tsx}`],
  transformIgnorePatterns: [`/node_modules/(?!(${converted})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
});

const inNode = (folder, setupFiles = []) => ({
  ...project(folder, ES_MODULES),
  setupFiles,
  transform: { '/node_modules/.+\\.m?js$|\\.ts$': ESBUILD },
  moduleNameMapper: Object.fromEntries(
    Object.entries(paths).map(([alias, [target]]) => [
      `^${alias.replace('*', '(.*)')}`,
      `<rootDir>/${target.replace('*', '$1')}`,
    ]),
  ),
});

module.exports = {
  testTimeout: 90_000,
  projects: [
    inNode('unit'),
    inNode('rules', [STACK]),
    inNode('server', [STACK]),
    {
      ...project('phone', `${ES_MODULES}|${PHONE_MODULES}`),
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/phone/support/resolver.js',
      transform: {
        // Large packages that need none of Babel's slow work for React Native.
        '/node_modules/(@?firebase|@sentry/(?!react-native)[^/]+|@reduxjs|@noble)/.+\\.m?js$':
          ESBUILD,
        '\\.mjs$': 'babel-jest',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/phone/support/nativeModules.ts',
      ],
    },
  ],
};
