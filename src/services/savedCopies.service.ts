import { canOpen } from '@domain/access';
import { cardOfPhotoKey } from '@domain/fileKeys';
import type { Membership } from '@domain/people/records';
import { savedKey } from './savedData.service';
import { scopeOf } from './scope';
import type { Services } from './services';
import { purgeClosedThreads } from './threads.service';

/** A PDF or a part of its text, on this device. */
export interface SavedFile {
  path: string;
  sizeBytes: number;
  boardId: string;
  documentId: string;
  versionId: string;
}

export async function savedPaperFiles(
  { platform }: Services,
  scope: string,
): Promise<SavedFile[]> {
  return (await platform.downloads.list(scope)).flatMap(file => {
    const [, boardId, documentId, name = ''] = file.path.split('/');
    return cardOfPhotoKey(documentId)
      ? []
      : [{ ...file, boardId, documentId, versionId: name.split('.')[0] }];
  });
}

export async function removeFiles(
  { platform }: Services,
  files: SavedFile[],
): Promise<void> {
  await Promise.all(files.map(({ path }) => platform.downloads.remove(path)));
}

/** The papers or meetings that were opened here, and so have more than a title saved. */
function openedIds(
  { memory, saved }: Services,
  { userId, boardId }: Membership,
  collection: 'documents' | 'meetings',
): string[] {
  const folder = savedKey(userId, { boardId, collection, id: '' }).slice(0, -1);
  return memory.keysUnder(folder).flatMap(key => {
    const data = saved.read(key);
    return data && !Array.isArray(data) ? [data.id] : [];
  });
}

async function checkPaper(
  services: Services,
  membership: Membership,
  id: string,
  files: SavedFile[],
): Promise<void> {
  const { records, saved } = services;
  const { boardId, userId } = membership;
  const source = { boardId, collection: 'documents', id } as const;
  const paper = await records.fetchOne(source);
  if (!paper) return services.forget(boardId, id);
  if (!canOpen(membership, paper)) {
    saved.write(savedKey(userId, source), source, paper);
    return services.forgetContents(boardId, id);
  }
  for (const versionId of new Set(files.map(file => file.versionId))) {
    if (versionId === paper.currentVersionId) continue;
    if (
      await records.fetchOne({ boardId, collection: 'versions', id: versionId })
    )
      continue;
    services.forget(boardId, versionId);
    await removeFiles(
      services,
      files.filter(file => file.versionId === versionId),
    );
  }
}

/** Asks the server about all that is saved for a board, and removes what a fresh token is refused. */
export async function purgeLostCopies(
  services: Services,
  membership: Membership,
): Promise<void> {
  const { boardId, userId } = membership;
  const meetingIds = openedIds(services, membership, 'meetings');
  const paperIds = openedIds(services, membership, 'documents');
  const files = await savedPaperFiles(services, scopeOf(userId, boardId));
  await Promise.all([
    purgeClosedThreads(services, membership),
    ...[...new Set([...paperIds, ...files.map(file => file.documentId)])].map(
      id =>
        checkPaper(
          services,
          membership,
          id,
          files.filter(file => file.documentId === id),
        ),
    ),
    ...meetingIds.map(async id => {
      if (
        !(await services.records.fetchOne({
          boardId,
          collection: 'meetings',
          id,
        }))
      )
        services.forget(boardId, id);
    }),
  ]);
}
