import { isBuiltin } from 'node:module';
import { buildSync } from 'esbuild';
import { dependencies } from '../../../functions/package.json';

// Here every package is found in the app's node_modules. A deploy installs only these.
test('functions/package.json lists every package that the functions load', () => {
  const { metafile } = buildSync({
    entryPoints: [
      'functions/src/index.ts',
      'functions/src/documents/extract/worker.ts',
    ],
    bundle: true,
    platform: 'node',
    packages: 'external',
    external: ['#pdfWorker'],
    outdir: 'unwritten',
    write: false,
    metafile: true,
  });
  const loaded = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter(path => !isBuiltin(path) && !path.startsWith('#'))
    .map(path => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);

  expect(loaded).toContain('firebase-admin');
  expect(loaded.filter(name => !(name in dependencies))).toEqual([]);
});
