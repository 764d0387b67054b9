import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const FOLDER = '.local/release';
const HERMES = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

export interface ReleaseBundle {
  sourceFiles: string[];
  bytecodeMegabytes: number;
}

/** Bundles index.js with Metro and compiles it with Hermes. A store build uses `-O`, which takes seven times as long as `-O0`. */
export async function buildReleaseBundle(
  platform: 'android' | 'ios',
  optimisation: '-O' | '-O0',
): Promise<ReleaseBundle> {
  const bundle = `${FOLDER}/${platform}.js`;
  mkdirSync(FOLDER, { recursive: true });
  const options = `bundle --entry-file index.js --dev false --minify false --platform ${platform} --bundle-output ${bundle} --sourcemap-output ${bundle}.map`;
  await run('node_modules/.bin/react-native', options.split(' '));
  await run(HERMES, [
    optimisation,
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  const { sections }: { sections: { map: { sources: string[] } }[] } =
    JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return {
    sourceFiles: sections
      .flatMap(({ map }) => map.sources)
      .map(source => relative('.', source)),
    bytecodeMegabytes: statSync(`${bundle}.hbc`).size / 1e6,
  };
}
