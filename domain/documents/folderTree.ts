import { t } from '../text';
import { MAX_FOLDER_DEPTH } from './limits';
import type { Folder } from './records';
import { sortKey, titleKey } from './titles';

/** By name. A null parent means the top level. */
export function foldersIn(
  folders: Folder[],
  parentId: string | null,
): Folder[] {
  return folders
    .filter(folder => folder.parentId === parentId)
    .map(folder => ({ folder, key: sortKey(folder.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ folder }) => folder);
}

/** From the top level down to the folder itself. */
export function pathTo(folders: Folder[], folderId: string | null): Folder[] {
  const folder = folders.find(({ id }) => id === folderId);
  return folder ? [...pathTo(folders, folder.parentId), folder] : [];
}

/** Such as "Committees / Audit". */
export function pathText(folders: Folder[], folderId: string | null): string {
  return pathTo(folders, folderId)
    .map(({ name }) => name)
    .join(' / ');
}

/** Every folder that can be reached from the top level, each before those that it holds. */
export function folderPaths(
  folders: Folder[],
  parentId: string | null = null,
): { id: string; path: string }[] {
  return foldersIn(folders, parentId).flatMap(({ id }) => [
    { id, path: pathText(folders, id) },
    ...folderPaths(folders, id),
  ]);
}

function levelsFrom(folders: Folder[], folderId: string): number {
  const below = folders
    .filter(({ parentId }) => parentId === folderId)
    .map(({ id }) => levelsFrom(folders, id));
  return 1 + Math.max(0, ...below);
}

/** Why a folder cannot have this name and place, if it cannot. */
export function objectionTo(
  folder: Folder,
  folders: Folder[],
): { field: 'name' | 'parentId'; message: string } | null {
  const above = pathTo(folders, folder.parentId);
  if (above.some(({ id }) => id === folder.id))
    return { field: 'parentId', message: t('documents.folders.insideItself') };
  if (above.length + levelsFrom(folders, folder.id) > MAX_FOLDER_DEPTH)
    return {
      field: 'parentId',
      message: t('documents.folders.tooDeep', { max: MAX_FOLDER_DEPTH }),
    };
  const isTaken = foldersIn(folders, folder.parentId).some(
    ({ id, name }) =>
      id !== folder.id && titleKey(name) === titleKey(folder.name),
  );
  return isTaken
    ? { field: 'name', message: t('documents.folders.nameTaken') }
    : null;
}
