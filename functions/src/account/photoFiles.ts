import { newId } from '@domain/ids';
import { fileStore } from '../core/files';

/** The owner is in the key, so that erasure also finds files that no record names. */
const prefixOf = (userId: string): string => `portrait-${userId}-`;

export const newPhotoKey = (userId: string): string =>
  prefixOf(userId) + newId();

export async function erasePhotos(userId: string): Promise<void> {
  const files = fileStore();
  for (const key of await files.list(prefixOf(userId))) await files.remove(key);
}
