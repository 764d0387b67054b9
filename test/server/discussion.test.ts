import {
  deleteAnnouncement,
  postAnnouncement,
} from '@domain/discussion/contracts';
import { mentionOf } from '@domain/discussion/mentions';
import { tellOfComment } from '../../functions/src/discussion/commentNotices';
import { deleteCommitteeAction } from '../../functions/src/people/deleteCommittee';
import { saveCommitteeAction } from '../../functions/src/people/saveCommittee';
import { addComment, announce, noticesOf, writeAs } from '../support/account';
import { recuse } from '../support/decisions';
import { mailTo, waitForMail } from '../support/inbox';
import { addAgendaItem, scheduleMeeting } from '../support/meetings';
import { eventually } from '../support/stack';
import { database, newBoard, transact } from '../support/world';

const discussionNoticesOf = async person =>
  (await noticesOf(person)).filter(({ linkType }) =>
    ['thread', 'announcement'].includes(linkType),
  );
const hearsOnly = (person, ...titles) =>
  eventually(async () =>
    expect(
      (await discussionNoticesOf(person)).map(({ title }) => title).sort(),
    ).toEqual(titles),
  );

async function newThread(board, meeting = {}) {
  const item = await addAgendaItem(
    board,
    await scheduleMeeting(board, meeting),
    { title: 'Tender' },
  );
  return { subjectType: 'agendaItem', subjectId: item.id };
}

test('a mention tells only those who can open the subject, once, and goes with its comment', async () => {
  const board = await newBoard();
  const { admin, member, auditor, leader } = board;
  const thread = await newThread(board);
  await recuse(board, member, thread.subjectId);
  const text = `The price is too high, ${mentionOf(member.id)} and ${mentionOf(leader.id)}`;
  const comment = await addComment(board, auditor, thread, text);

  await hearsOnly(leader, 'Audrey Auditor mentioned you');
  await hearsOnly(admin, 'Audrey Auditor commented');
  await hearsOnly(member);
  await eventually(async () => {
    const mail = (await mailTo(leader.email)).find(({ subject }) =>
      subject.includes('mentioned'),
    );
    expect(mail.text).toContain('“Tender”');
    expect(mail.text).not.toContain('price');
  });

  const told = await discussionNoticesOf(leader);
  await transact(work => tellOfComment(work, comment.id, null));
  await writeAs(auditor, `comments/${comment.id}`, {
    text: text + mentionOf(admin.id),
    editedAt: Date.now(),
  });
  await hearsOnly(
    admin,
    'Audrey Auditor commented',
    'Audrey Auditor mentioned you',
  );
  expect(await discussionNoticesOf(leader)).toEqual(told);

  await addComment(board, leader, thread, 'It was the lowest bid.');
  await hearsOnly(auditor, 'Lee Executive commented');
  await transact(work => work.delete('comments', comment.id));
  await hearsOnly(leader);
});

test('losing a seat takes back the notices of that committee’s threads and announcements', async () => {
  const board = await newBoard();
  const { admin, auditor, member, boardId, auditId: committeeId } = board;
  const thread = await newThread(board, { committeeId });
  await addComment(
    board,
    admin,
    thread,
    mentionOf(auditor.id) + mentionOf(member.id),
  );
  await announce(board, { committeeId, title: 'For Audit' });
  await announce(board, { title: 'For all' });
  await hearsOnly(
    auditor,
    'Ada Secretary mentioned you',
    'For Audit',
    'For all',
  );
  await hearsOnly(member, 'For all');

  await saveCommitteeAction.perform(admin.identity, {
    boardId,
    committeeId,
    name: 'Audit',
    userIds: [],
    chairUserId: null,
  });
  await hearsOnly(auditor, 'For all');
});

test('an administrator posts to a committee, and can delete the announcement', async () => {
  const [{ admin, auditor, member, boardId, auditId: committeeId }, other] =
    await Promise.all([newBoard(), newBoard()]);
  const input = {
    boardId,
    committeeId,
    title: 'New auditor',
    text: '<b>Monday</b> at ten.',
  };
  await expect(auditor.call(postAnnouncement, input)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(
    admin.call(postAnnouncement, { ...input, committeeId: other.auditId }),
  ).rejects.toMatchObject({ code: 'not-found' });

  const { announcementId } = await admin.call(postAnnouncement, input);
  expect(await auditor.statusOf(`announcements/${announcementId}`)).toBe(200);
  expect(await member.statusOf(`announcements/${announcementId}`)).toBe(403);
  expect(await waitForMail(auditor.email)).toMatchObject([
    {
      subject: input.title,
      text: expect.stringContaining(input.text),
      html: false,
    },
  ]);
  await expect(
    deleteCommitteeAction.perform(admin.identity, { committeeId }),
  ).rejects.toMatchObject({ code: 'failed-precondition' });

  await admin.call(deleteAnnouncement, { announcementId });
  expect(await database.get('announcements', announcementId)).toBeNull();
  await hearsOnly(auditor);
});
