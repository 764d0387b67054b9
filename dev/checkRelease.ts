import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { dependencies } from '../package.json';
import { buildReleaseBundle } from './releaseBundle';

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

const faults = unlinkedLibraries().map(
  name => `${name} is not linked on both platforms`,
);

for (const platform of ['android', 'ios'] as const) {
  const { sourceFiles, bytecodeMegabytes } = buildReleaseBundle(platform);
  console.log(
    `${platform}: ${sourceFiles.length} modules, ${bytecodeMegabytes.toFixed(1)} MB of bytecode`,
  );
  if (!sourceFiles.includes('App.tsx'))
    faults.push(`The ${platform} bundle does not list App.tsx`);
  const strays = sourceFiles.filter(file =>
    /^(dev|test|bench|functions)\/|react-native-web\/|pdfjs-dist/.test(file),
  );
  faults.push(...strays.map(file => `The ${platform} bundle holds ${file}`));
}

faults.forEach(fault => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
