import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { dependencies } from '../package.json';
import { buildReleaseBundle } from './releaseBundle';

const UNSHIPPED = /^(dev|test|bench|functions)\/|react-native-web\/|pdfjs-dist/;

function unlinkedLibraries(): string[] {
  const linked = JSON.parse(
    execFileSync('node_modules/.bin/react-native', ['config'], {
      encoding: 'utf8',
    }),
  ).dependencies;
  return Object.keys(dependencies)
    .filter(
      name =>
        name !== 'react-native' &&
        readdirSync(`node_modules/${name}`).some(file =>
          file.endsWith('.podspec'),
        ),
    )
    .filter(
      name => !linked[name]?.platforms.android || !linked[name]?.platforms.ios,
    );
}

async function bundleFaults(platform: 'android' | 'ios'): Promise<string[]> {
  const { sourceFiles } = await buildReleaseBundle(platform, '-O0');
  console.log(
    `${platform}: ${sourceFiles.length} modules bundled and compiled`,
  );
  if (!sourceFiles.includes('App.tsx'))
    return [`The ${platform} bundle does not list App.tsx`];
  return sourceFiles
    .filter(file => UNSHIPPED.test(file))
    .map(file => `The ${platform} bundle holds ${file}`);
}

async function main(): Promise<void> {
  const faults = [
    unlinkedLibraries().map(name => `${name} is not linked on both platforms`),
    ...(await Promise.all([bundleFaults('android'), bundleFaults('ios')])),
  ].flat();
  faults.forEach(fault => console.error(fault));
  process.exitCode = faults.length > 0 ? 1 : 0;
}

void main();
