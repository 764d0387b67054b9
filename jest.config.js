// Packages that ship only ES modules, which Babel must convert.
const ES_MODULES = 'fast-check|pure-rand|@noble';

const onNode = (displayName, folders) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: folders.map(folder => `<rootDir>/test/${folder}/**/*.test.ts`),
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.local/'],
});

module.exports = {
  testTimeout: 90_000,
  projects: [onNode('unit', ['unit']), onNode('server', ['rules', 'server'])],
};
