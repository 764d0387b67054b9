import { TEXT_LIMITS } from '../fields';
import { fold } from '../fold';
import { cutTo } from '../shorten';

/** Two titles, or two folders' names, are the same when their keys are. */
export function titleKey(title: string): string {
  return title
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Sorts "Item 2" before "Item 10". */
export function sortKey(title: string): string {
  return fold(titleKey(title)).replace(/\d+/g, digits =>
    digits.padStart(8, '0'),
  );
}

export function titleOfFile(fileName: string): string {
  return cutTo(fileName.replace(/\.pdf$/i, '').trim(), TEXT_LIMITS.title);
}
