import { resolve } from 'node:path';
import { compareFiles } from './compare';
import { textOfFile } from './text';

const USAGE = 'Usage: npm run -s inspect -- text FILE | compare OLD NEW';

async function inspect([command, ...names]: string[]): Promise<unknown> {
  // npm runs scripts in the project's root, wherever the command was typed.
  const paths = names.map(name => resolve(process.env.INIT_CWD ?? '', name));
  if (command === 'text' && paths.length === 1) return textOfFile(paths[0]);
  if (command === 'compare' && paths.length === 2)
    return compareFiles(paths[0], paths[1]);
  throw new Error(USAGE);
}

inspect(process.argv.slice(2)).then(
  result => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
