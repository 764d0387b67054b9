import { watch } from 'node:fs';

const SETTLED_AFTER = 300;

/** Reacts once to a burst of edits, such as a checkout, since the emulators miss changes that come fast. */
export function onEdit(folders: string[], react: () => void): void {
  let timer: NodeJS.Timeout | undefined;
  for (const folder of folders) {
    watch(folder, { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(react, SETTLED_AFTER);
    });
  }
}
