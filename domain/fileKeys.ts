const PHOTO_PREFIX = 'photo-of-';

/** The key by which colleagues ask the file host for the photo on a directory card. */
export const photoKeyOfCard = (cardId: string): string => PHOTO_PREFIX + cardId;

export const cardOfPhotoKey = (key: string): string | null =>
  key.startsWith(PHOTO_PREFIX) ? key.slice(PHOTO_PREFIX.length) : null;

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
