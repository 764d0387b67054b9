import { objectionTo } from '@domain/documents/folderTree';
import { MAX_FOLDERS } from '@domain/documents/limits';
import type { Folder } from '@domain/documents/records';
import { titleKey } from '@domain/documents/titles';
import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { Work } from '../core/Work';

/** The only way to write a folder, which keeps the tree a tree. */
export async function storeFolder(work: Work, folder: Folder): Promise<Folder> {
  if (folder.parentId)
    await work.requireOnBoard('folders', folder.parentId, folder.boardId);
  const folders = await work.list('folders', {
    where: [['boardId', '==', folder.boardId]],
  });
  const objection = objectionTo(folder, folders);
  if (objection)
    throw new Refusal(objection.message, { field: objection.field });
  if (folders.filter(({ id }) => id !== folder.id).length >= MAX_FOLDERS)
    throw new Refusal(t('documents.folders.tooMany', { max: MAX_FOLDERS }));
  return work.set('folders', folder);
}

/** The top-level folder of that name, made if the board has none. */
export async function folderNamed(
  work: Work,
  boardId: string,
  name: string,
): Promise<Folder> {
  const topLevel = await work.list('folders', {
    where: [
      ['boardId', '==', boardId],
      ['parentId', '==', null],
    ],
  });
  return (
    topLevel.find(folder => titleKey(folder.name) === titleKey(name)) ??
    storeFolder(work, { id: newId(), boardId, parentId: null, name })
  );
}
