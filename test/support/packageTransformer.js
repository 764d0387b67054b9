const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

// Turns a package's ES modules into CommonJS for Jest. Babel's preset for phones leaves `import.meta` in.
exports.process = (source, file) => ({
  code: transformSync(source, {
    format: 'cjs',
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(file)) },
  }).code,
});
