import { eventually, whileDown } from '../support/stack';
import * as contracts from '@domain/documents/contracts';
import { newId } from '@domain/ids';
import { DAY, HOUR } from '@domain/time';
import { drawPdf, plainPdf } from '../../dev/fixtures/pdf';
import { fileStore } from '../../functions/src/core/files';
import { documentsLifecycle } from '../../functions/src/documents/lifecycle';
import { prepareUpload } from '../../functions/src/documents/prepareVersion';
import { sweepAbandonedUploads } from '../../functions/src/documents/uploads';
import { publishPaper } from '../support/documents';
import { mailTo } from '../support/inbox';
import { publishMeeting, scheduleMeeting } from '../support/meetings';
import { database, newBoard, transact } from '../support/world';

let board, other, pdf;
beforeAll(async () => {
  [board, other, pdf] = await Promise.all([
    newBoard(),
    newBoard(),
    plainPdf(['First page.', 'Second page.']),
  ]);
});

const EVERYONE = { accessCommitteeIds: [], visibleToLeaders: false };
const call = (name, input, requestId?) =>
  board.admin.call(contracts[name], input, requestId);
const publish = (uploadId, details = {}, requestId?) =>
  call(
    'publishUpload',
    { uploadId, title: uploadId, ...EVERYONE, ...details },
    requestId,
  );

async function send(bytes = pdf) {
  const { uploadId } = await call('startUpload', { boardId: board.boardId });
  await board.admin.files.put(uploadId, new Blob([bytes]));
  return uploadId;
}

const expectNoTrace = uploadId =>
  eventually(async () => {
    expect(await database.get('uploads', uploadId)).toBeNull();
    expect(await database.get('versions', uploadId)).toBeNull();
    expect(await database.list('textExtract', { parentId: uploadId })).toEqual(
      [],
    );
    expect(await fileStore().list(uploadId)).toEqual([]);
  });

/** What of a version a person gets when they ask for each part by its id. */
async function reachOf(person, { id, documentId }) {
  const parts = {
    paper: person.statusOf(`documents/${documentId}`),
    version: person.statusOf(`versions/${id}`),
    text: person.statusOf(`versions/${id}/textExtract/1`),
    file: person.files.get(id).then(
      () => 200,
      error => error.status,
    ),
  };
  const statuses = await Promise.all(Object.values(parts));
  expect([200, 403]).toEqual(expect.arrayContaining(statuses));
  return Object.keys(parts).filter((_part, index) => statuses[index] === 200);
}
const ALL_OF_IT = ['paper', 'version', 'text', 'file'];

describe('uploading', () => {
  test('a member gets the very bytes that were published, and a repeated request adds nothing', async () => {
    const [uploadId, requestId] = [await send(), newId()];
    const published = await publish(uploadId, {}, requestId);
    expect(await publish(uploadId, {}, requestId)).toEqual(published);
    expect(await database.get('documents', published.documentId)).toMatchObject(
      { versionCount: 1, pageCount: 2, sizeBytes: pdf.length },
    );
    await expect(call('cancelUpload', { uploadId })).rejects.toMatchObject({
      code: 'not-found',
    });
    expect(
      Buffer.from(await (await board.member.files.get(uploadId)).arrayBuffer()),
    ).toEqual(pdf);
  });

  test('two uploads of one title at once become two versions of one paper', async () => {
    const [first, second] = await Promise.all([send(), send()]);
    const results = await Promise.all([
      publish(first, { title: 'Strategy' }),
      publish(second, { title: ' STRATEGY ' }),
    ]);
    expect(results.map(({ version }) => version).sort()).toEqual([1, 2]);
    expect(results[0].documentId).toBe(results[1].documentId);
  });

  test.each([
    [/^Convert to PDF$/, () => 'PK\x03\x04[Content_Types].xml'],
    [/is empty/, () => ''],
    [/cut short/, () => pdf.subarray(0, pdf.length / 2)],
    [
      /needs a password/,
      () => drawPdf(file => file.addPage(), { userPassword: 'secret' }),
    ],
  ])(
    'a bad file is refused with %s and leaves nothing behind',
    async (message, make) => {
      const uploadId = await send(await make());
      await expect(publish(uploadId)).rejects.toThrow(message);
      await expectNoTrace(uploadId);
    },
  );

  test('only the board’s administrator uploads, and only to what is on that board', async () => {
    await expect(
      board.member.call(contracts.startUpload, board),
    ).rejects.toMatchObject({ code: 'permission-denied' });
    const uploadId = await send();
    await expect(
      other.admin.call(contracts.cancelUpload, { uploadId }),
    ).rejects.toMatchObject({ code: 'not-found' });
    const foreign = [
      await other.admin.call(contracts.createFolder, {
        boardId: other.boardId,
        name: 'Theirs',
      }),
      { meetingId: (await scheduleMeeting(other, { draft: true })).id },
      { accessCommitteeIds: [other.auditId] },
    ];
    for (const details of foreign)
      await expect(publish(uploadId, details)).rejects.toMatchObject({
        code: 'not-found',
      });
    await call('cancelUpload', { uploadId });
    await expectNoTrace(uploadId);
  });

  test('an upload survives a file host that is down and a function that died after extracting', async () => {
    const uploadId = await send();
    await whileDown('fileHost', () =>
      expect(publish(uploadId)).rejects.toThrow(/file server did not answer/),
    );
    await prepareUpload(uploadId);
    expect(
      await board.admin.statusOf(`versions/${uploadId}/textExtract/1`),
    ).toBe(403);
    expect(await publish(uploadId)).toMatchObject({ version: 1 });
    expect(
      await database.list('textExtract', { parentId: uploadId }),
    ).toMatchObject([{ text: 'First page.\fSecond page.' }]);
  });

  test('the sweep removes an abandoned upload, and a deletion the uploader’s others', async () => {
    const [abandoned, recent] = await Promise.all([send(), send()]);
    await prepareUpload(abandoned);
    await transact(async work =>
      work.set('uploads', {
        ...(await work.require('uploads', abandoned)),
        expiresAt: 1,
      }),
    );
    await sweepAbandonedUploads(Date.now());
    await expectNoTrace(abandoned);
    expect(await fileStore().list(recent)).toEqual([recent]);
    await documentsLifecycle.eraseUser(board.admin.id);
    await expectNoTrace(recent);
  });
});

describe('access', () => {
  test('an Audit paper is refused to a member who knows its ids, until it is widened with care', async () => {
    const details = { title: 'Findings', accessCommitteeIds: [board.auditId] };
    const { paper, version: first } = await publishPaper(board, details);
    const { version: second } = await publishPaper(board, details);
    const note = await transact(work =>
      work.set('annotations', {
        id: newId(),
        boardId: board.boardId,
        documentId: paper.id,
        versionId: second.id,
        userId: board.auditor.id,
        shared: true,
        deleted: false,
      }),
    );
    expect(await reachOf(board.auditor, second)).toEqual(ALL_OF_IT);
    expect(await reachOf(board.member, second)).toEqual([]);
    expect(await board.admin.statusOf(`annotations/${note.id}`)).toBe(200);
    expect(await board.member.statusOf(`annotations/${note.id}`)).toBe(403);
    const isInUse = id =>
      transact(work => documentsLifecycle.usesCommittee(work, id));
    expect([
      await isInUse(board.auditId),
      await isInUse(other.auditId),
    ]).toEqual([true, false]);

    await expect(publishPaper(board, { title: 'Findings' })).rejects.toThrow(
      /earlier versions 1, 2\./,
    );
    const widening = { documentId: paper.id, ...EVERYONE };
    await expect(call('setPaperAccess', widening)).rejects.toThrow(
      /earlier version 1\./,
    );
    await call('setPaperAccess', { ...widening, earlierVersions: 'withdraw' });
    expect(await reachOf(board.member, second)).toEqual(ALL_OF_IT);
    expect(await reachOf(board.member, first)).toEqual(['paper']);
  });

  test('what was withdrawn stays hidden after later uploads, and can be restored', async () => {
    const upload = () => publishPaper(board, { title: 'Budget' });
    const { paper, version: first } = await upload();
    const { version: wrong } = await upload();
    const stored = () => database.get('documents', paper.id);

    await call('withdrawVersion', { versionId: wrong.id });
    expect(await stored()).toMatchObject({
      currentVersion: 1,
      currentVersionId: first.id,
    });
    await call('withdrawPaper', { documentId: paper.id });
    expect(await reachOf(board.member, first)).toEqual([]);

    const { version: third } = await upload();
    expect(third.version).toBe(3);
    expect(await reachOf(board.member, third)).toEqual(ALL_OF_IT);
    expect(await reachOf(board.member, first)).toEqual(['paper']);
    expect(await reachOf(board.member, wrong)).toEqual(['paper']);
    expect(await reachOf(board.admin, wrong)).toEqual(ALL_OF_IT);

    await call('withdrawVersion', { versionId: third.id });
    expect(await reachOf(board.member, third)).toEqual([]);
    await call('restoreVersion', { versionId: first.id });
    await call('restorePaper', { documentId: paper.id });
    expect(await reachOf(board.member, first)).toEqual(ALL_OF_IT);
    expect(await reachOf(board.member, third)).toEqual(['paper']);
  });

  test('a paper for a draft meeting is hidden until the meeting is published', async () => {
    const draft = await scheduleMeeting(board, { draft: true });
    const { version } = await publishPaper(board, {
      title: 'Merger',
      meetingId: draft.id,
    });
    expect(await reachOf(board.member, version)).toEqual([]);
    await publishMeeting(board, draft);
    expect(await reachOf(board.member, version)).toEqual(ALL_OF_IT);
  });
});

test('each late paper gives one notice to those who can open it, and a batch gives one mail', async () => {
  const startAt = Date.now() + 2 * DAY;
  const { id: meetingId } = await scheduleMeeting(other, {
    startAt,
    endAt: startAt + HOUR,
  });
  async function publishBatch(...papers) {
    const sentWith = [];
    for (const details of papers)
      sentWith.push(
        (await publishPaper(other, { ...details, sentWith })).paper.id,
      );
    return sentWith;
  }
  const inboxOf = async ({ id }) =>
    (await database.list('notifications', { where: [['userId', '==', id]] }))
      .filter(({ topic }) => topic === 'documents')
      .map(({ title }) => title)
      .sort();

  const [, plan] = await publishBatch(
    { title: 'Fraud', meetingId, accessCommitteeIds: [other.auditId] },
    { title: 'Plan', meetingId },
    { title: 'Risks', meetingId },
  );
  await publishBatch({ title: 'Risks', meetingId });
  await publishBatch({ title: 'Articles' }, { title: 'Byelaws' });
  expect(await inboxOf(other.member)).toEqual([
    'Late paper: Plan',
    'New documents, including Byelaws',
    'Paper replaced: Risks',
  ]);
  expect(await inboxOf(other.auditor)).toContain('Late paper: Fraud');
  expect([await inboxOf(other.leader), await inboxOf(other.admin)]).toEqual([
    [],
    [],
  ]);
  await eventually(async () =>
    expect(
      (await mailTo(other.member.email))
        .map(({ subject }) => subject)
        .filter(subject => /paper/i.test(subject))
        .sort(),
    ).toEqual(['Late paper: Plan', 'Paper replaced: Risks']),
  );

  const { paper } = await publishPaper(other, { title: 'Lease' });
  await other.admin.call(contracts.editPaper, {
    ...paper,
    documentId: paper.id,
    meetingId,
  });
  expect(await inboxOf(other.member)).toContain('Late paper: Lease');

  await other.admin.call(contracts.withdrawPaper, { documentId: plan });
  expect(await inboxOf(other.member)).not.toContain('Late paper: Plan');
});

test('folders stay a tree with distinct names, and only an empty one is deleted', async () => {
  const create = async (name, parentId?) =>
    (await call('createFolder', { boardId: board.boardId, name, parentId }))
      .folderId;
  const outer = await create('Policies');
  const inner = await create('Safety', outer);
  await expect(create(' policies')).rejects.toMatchObject({ field: 'name' });
  await expect(
    call('editFolder', { folderId: outer, name: 'Policies', parentId: inner }),
  ).rejects.toThrow(/into itself/);
  await expect(call('deleteFolder', { folderId: outer })).rejects.toThrow(
    /empty/,
  );

  const { paper } = await publishPaper(board, {
    title: 'Fire plan',
    folderId: inner,
  });
  await publishPaper(board, { title: 'Flood plan' });
  await expect(call('deleteFolder', { folderId: inner })).rejects.toThrow(
    /empty/,
  );
  const move = title =>
    call('editPaper', { documentId: paper.id, title, folderId: outer });
  await expect(move('FLOOD PLAN')).rejects.toMatchObject({ field: 'title' });
  await move('Evacuation plan');
  await call('deleteFolder', { folderId: inner });
  expect(
    (await publishPaper(board, { title: 'evacuation plan' })).paper,
  ).toMatchObject({ id: paper.id, currentVersion: 2 });
});
