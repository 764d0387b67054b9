import { setPhoto, startPhotoUpload } from '@domain/account/contracts';
import { photoKeyOfCard } from '@domain/fileKeys';
import type { DirectoryCard } from '@domain/people/records';
import { requireOnline } from './failures';
import type { Services } from './services';

/** The device's copy of a card's photo. A photo that was replaced or removed goes from the device too. */
export async function photoUriOf(
  { platform: { downloads, fileStore } }: Services,
  scope: string,
  card: DirectoryCard,
): Promise<string | null> {
  const key = photoKeyOfCard(card.id);
  const path = `${scope}/${key}/${card.photoKey}`;
  const saved = card.photoKey && (await downloads.find(path));
  if (saved) return saved.uri;
  await downloads.remove(`${scope}/${key}`);
  if (!card.photoKey) return null;
  return (await downloads.keep(path, await fileStore.get(key))).uri;
}

/** Resolves to false when the person closes the picker. */
export async function choosePhoto({
  platform,
  store,
  call,
}: Services): Promise<boolean> {
  requireOnline(store);
  const picture = await platform.pickPhoto();
  if (!picture) return false;
  const key = await call(startPhotoUpload, {});
  await platform.fileStore.put(key, picture);
  await call(setPhoto, { key });
  return true;
}
