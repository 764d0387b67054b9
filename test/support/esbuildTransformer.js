const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

// Babel's preset for phones is far slower, and leaves `import.meta` in.
exports.process = (source, file) => {
  const isOurs = !file.includes('/node_modules/');
  const { code } = transformSync(source, {
    format: 'cjs',
    loader: isOurs ? 'ts' : 'js',
    sourcefile: file,
    sourcemap: isOurs && 'inline',
    supported: { 'dynamic-import': false },
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(file)) },
  });
  return { code };
};
