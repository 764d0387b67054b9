// The PDF worker loads this file, and starts faster without the time zone library.
const HOUR = 3_600_000;

export const MAX_PAGES = 5000;
/** One page's text and word boxes must fit one Firestore record. */
export const MAX_PAGE_CHARACTERS = 150_000;
export const MAX_FILE_CHARACTERS = 25_000_000;
export const READING_TIME = { perPage: 20_000, perFile: 180_000 };
export const READING_MEMORY = 512 * 1024 * 1024;

export const MAX_FILES_AT_ONCE = 40;
export const UPLOAD_LIFETIME = 6 * HOUR;
/** A paper is late when it is added this close to its meeting. */
export const LATE_WITHIN = 7 * 24 * HOUR;
export const MAX_ACCESS_COMMITTEES = 30;

export const MAX_FOLDERS = 1000;
export const MAX_FOLDER_DEPTH = 8;
