import type { PickedFile } from '@typings/files';
import type { Shareable } from '@typings/platform';
import { toLocalFile } from './localFiles';

const PHOTO_SIDE = 512;

function chooseFiles(options: {
  multiple?: boolean;
  accept?: string;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export async function pickFiles(): Promise<PickedFile[]> {
  return (await chooseFiles({ multiple: true })).map(file => ({
    ...toLocalFile(file),
    name: file.name,
  }));
}

export async function pickPhoto(): Promise<PickedFile | null> {
  const [file] = await chooseFiles({ accept: 'image/*' });
  if (!file) return null;
  const picture = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_SIDE / Math.max(picture.width, picture.height),
  );
  const canvas = new OffscreenCanvas(
    picture.width * scale,
    picture.height * scale,
  );
  canvas
    .getContext('2d')
    ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return {
    ...toLocalFile(await canvas.convertToBlob({ type: 'image/jpeg' })),
    name: file.name,
  };
}

function addressOf(item: Shareable): string {
  if ('file' in item) return item.file.uri;
  return 'text' in item
    ? toLocalFile(new Blob([item.text], { type: item.mimeType })).uri
    : `data:${item.mimeType};base64,${item.base64}`;
}

/** A download stands in for the share sheet. */
export async function share(item: Shareable): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: addressOf(item),
    download: item.name,
  }).click();
}
