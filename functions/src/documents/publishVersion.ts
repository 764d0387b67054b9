import type { EarlierVersions } from '@domain/documents/contracts';
import { widensAccess } from '@domain/documents/exposure';
import type { Paper, PaperAccess, Version } from '@domain/documents/records';
import { newId } from '@domain/ids';
import { activeMembers } from '../access/members';
import { storePaper } from '../access/papers';
import type { Work } from '../core/Work';
import {
  checkedAccess,
  checkedMeetingLink,
  requireChangeable,
} from './placement';
import type { PreparedVersion } from './prepareVersion';
import { paperTitled, unusedTitle } from './titles';
import { namedUpload } from './uploads';
import { asCurrent, settleExposed, standingVersions } from './versions';

export interface Publication
  extends
    PaperAccess,
    Pick<Paper, 'title' | 'folderId' | 'meetingId'>,
    Partial<Pick<Paper, 'minutesAccess'>> {
  earlierVersions?: EarlierVersions;
}

/** The one step that makes a prepared file a version: the next of the paper with its title, or a first. */
export async function publishVersion(
  work: Work,
  prepared: PreparedVersion,
  publication: Publication,
): Promise<{ paper: Paper; version: Version }> {
  const { folderId, meetingId, minutesAccess = null } = publication;
  const { boardId, userId } = await namedUpload(work, {
    uploadId: prepared.id,
  });
  const title = minutesAccess
    ? await unusedTitle(work, boardId, publication.title)
    : publication.title;
  const [earlier, access] = await Promise.all([
    paperTitled(work, boardId, title),
    checkedAccess(work, boardId, publication),
    work.requireOnBoard('folders', folderId, boardId),
  ]);
  if (earlier) requireChangeable(earlier);
  const isCirculating =
    !!earlier && !earlier.withdrawn && !earlier.heldForDraft;
  const link = await checkedMeetingLink(
    work,
    boardId,
    meetingId,
    isCirculating,
  );

  if (
    earlier &&
    (earlier.withdrawn ||
      widensAccess(earlier, access, await activeMembers(work, boardId)))
  ) {
    // What was withdrawn with its paper stays so when the paper returns.
    const choice = earlier.withdrawn ? 'withdraw' : publication.earlierVersions;
    settleExposed(work, await standingVersions(work, earlier.id), choice);
  }

  work.delete('uploads', prepared.id);
  const version = work.set('versions', {
    ...prepared,
    boardId,
    documentId: earlier?.id ?? newId(),
    version: (earlier?.versionCount ?? 0) + 1,
    storageKey: prepared.id,
    mimeType: 'application/pdf',
    withdrawn: false,
    uploadedBy: userId,
    uploadedAt: work.now,
  });
  const paper = await storePaper(work, {
    id: version.documentId,
    boardId,
    folderId,
    title: earlier?.title ?? title,
    versionCount: version.version,
    withdrawn: false,
    minutesAccess,
    ...asCurrent(version),
    ...access,
    ...link,
  });
  return { paper, version };
}
