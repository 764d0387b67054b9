import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const FOLDER = '.local/release';
const HERMES = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

export interface ReleaseBundle {
  sourceFiles: string[];
  bytecodeMegabytes: number;
}

/** Bundles index.js with Metro and compiles it with Hermes, as a store build does. */
export function buildReleaseBundle(platform: 'android' | 'ios'): ReleaseBundle {
  const bundle = `${FOLDER}/${platform}.js`;
  mkdirSync(FOLDER, { recursive: true });
  const options = `bundle --entry-file index.js --dev false --minify false --platform ${platform} --bundle-output ${bundle} --sourcemap-output ${bundle}.map`;
  execFileSync('node_modules/.bin/react-native', options.split(' '));
  execFileSync(HERMES, [
    '-O',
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
