import Share from 'react-native-share';
import type { Shareable } from '@typings/platform';
import { explainFullDisk, fileAt, fs, pathOfUri, scratchPath } from './disk';

function write(item: Shareable, path: string): Promise<unknown> {
  if ('file' in item) return fs.cp(pathOfUri(item.file.uri), path);
  return 'text' in item
    ? fs.writeFile(path, item.text, 'utf8')
    : fs.writeFile(path, item.base64, 'base64');
}

/** Other apps see a file's own name, and on Android can be given only files in the cache. */
export async function share(item: Shareable): Promise<void> {
  const folder = scratchPath();
  const path = `${folder}/${item.name.replace(/[/\\:*?"<>|]/g, '-').slice(-80)}`;
  await fs.mkdir(folder);
  await write(item, path).catch(explainFullDisk);
  await Share.open({
    url: (await fileAt(path)).uri,
    type: item.mimeType,
    failOnCancel: false,
  });
}
