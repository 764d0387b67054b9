const reactNative = require('@react-native/eslint-config/flat');

const unshipped = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Nothing that ships imports dev/, test/ or bench/.',
};
const firebase = {
  group: ['firebase/*'],
  message: 'Only services talk to Firebase.',
};
const above = (...group) => ({
  group,
  message: 'Imports run navigation → screens → hooks → services.',
});
const ui = ['@navigation/*', '@screens/*', '@native/*'];
const app = [...ui, '@hooks/*', '@services/*', '@store/*', '@components/*'];

const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [unshipped, ...patterns] }],
  },
});

module.exports = [
  { ignores: ['**/lib/', '.local/', 'android/', 'ios/'] },
  ...reactNative,
  { rules: { 'no-void': ['error', { allowAsStatement: true }], curly: 'off' } },
  forbid(['index.js', 'App.tsx', 'src/**']),
  forbid(['functions/**', 'file-host/**'], above(...app)),
  forbid(
    ['domain/**', 'locales/**'],
    firebase,
    above(...app, 'react', 'react-native', 'node:*'),
  ),
  forbid(['src/navigation/**'], firebase, above('@native/*', '@services/*')),
  forbid(
    ['src/screens/**'],
    firebase,
    above('@navigation/*', '@native/*', '@services/*'),
  ),
  forbid(['src/hooks/**'], firebase, above(...ui)),
  forbid(
    ['src/services/**', 'src/store/**'],
    above(...ui, '@hooks/*', '@components/*'),
  ),
  forbid(
    ['src/components/**', 'src/theme/**', 'src/utils/**'],
    firebase,
    above(
      ...ui,
      '@services/*',
      '@store/*',
      '@react-navigation/*',
      '@hooks/*',
      '!@hooks/usePlatform',
    ),
  ),
];
