import { plainPdf } from '../../../dev/fixtures/pdf';
import type { Quarter } from '../quarter';
import { meetingIn } from './dates';

async function arrangeFolders({ boardId, byAdmin, unique }: Quarter) {
  const { folderId: parentId } = await byAdmin('documents.createFolder', {
    boardId,
    name: unique('Finance'),
  });
  const { folderId } = await byAdmin('documents.createFolder', {
    boardId,
    parentId,
    name: 'Drafts',
  });
  await byAdmin('documents.editFolder', { folderId, parentId, name: 'Old' });
  await byAdmin('documents.deleteFolder', { folderId });
  return parentId;
}

/** Returns a paper in two versions, which every member can open. */
export async function filePapers(quarter: Quarter): Promise<string> {
  const { boardId, auditId, admin, member, byAdmin, unique } = quarter;
  const folderId = await arrangeFolders(quarter);
  const { meetingId } = await byAdmin('meetings.createMeeting', {
    ...meetingIn(5),
    boardId,
    committeeId: auditId,
    guestUserIds: [member.id],
    publish: true,
  });
  const place = { title: unique('Budget'), folderId, meetingId };

  async function send(text: string) {
    const { uploadId } = await byAdmin('documents.startUpload', { boardId });
    const pdf = (await plainPdf([text])) as BlobPart;
    await admin.files.put(uploadId, new Blob([pdf]));
    return uploadId;
  }
  const publish = (uploadId: string, sentWith: string[]) =>
    byAdmin('documents.publishUpload', {
      ...place,
      uploadId,
      sentWith,
      accessCommitteeIds: [auditId],
      visibleToLeaders: false,
    });

  await byAdmin('documents.cancelUpload', { uploadId: await send('Wrong.') });
  const versionId = await send('Spending rises by four per cent.');
  const { documentId } = await publish(versionId, []);
  await publish(await send('Spending rises by six per cent.'), [documentId]);
  await byAdmin('documents.editPaper', { ...place, documentId });
  await byAdmin('documents.withdrawVersion', { versionId });
  await byAdmin('documents.restoreVersion', { versionId });
  await byAdmin('documents.withdrawPaper', { documentId });
  await byAdmin('documents.restorePaper', { documentId });
  for (const accessCommitteeIds of [[auditId], []])
    await byAdmin('documents.setPaperAccess', {
      documentId,
      accessCommitteeIds,
      visibleToLeaders: false,
      earlierVersions: 'keep',
    });
  await byAdmin('meetings.cancelMeeting', { meetingId });
  return documentId;
}
