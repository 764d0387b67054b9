import { database, newBoard, newPerson } from '../support/world';
import { setPaperAccess } from '@domain/documents/contracts';
import { deleteAgendaItem } from '@domain/meetings/contracts';
import {
  approveMinutes,
  checkMinutes,
  circulateMinutes,
  exportMinutes,
  MAX_PART_LENGTH,
  saveMinutesText,
  startMinutes,
} from '@domain/minutes/contracts';
import { CLOSING, partId } from '@domain/minutes/records';
import { DAY } from '@domain/time';
import { lifecycles } from '../../functions/src/lifecycles';
import { newActionItem } from '../support/actionItems';
import { markPresence, recuse } from '../support/decisions';
import { publishPaper } from '../support/documents';
import {
  addAgendaItem,
  endMeeting,
  scheduleMeeting,
} from '../support/meetings';
import { filedPapers, textOfPdf, writeMinutes } from '../support/minutes';

let board, admin, member, auditor, leader;
beforeAll(async () => {
  board = await newBoard();
  ({ admin, member, auditor, leader } = board);
});

async function heldMeeting(items, details = {}) {
  const running = await scheduleMeeting(board, {
    startAt: Date.now() - DAY,
    ...details,
  });
  const keys = [];
  for (const item of items)
    keys.push((await addAgendaItem(board, running, item)).id);
  return {
    meeting: await endMeeting(board, running),
    meetingId: running.id,
    keys,
  };
}

const revisionOf = async meetingId =>
  (await database.require('minutes', meetingId)).revision;
const textOf = async paper =>
  textOfPdf(await admin.files.get(paper.currentVersionId));

async function readersOf(path) {
  const people = Object.entries({ member, auditor, leader });
  const statuses = await Promise.all(
    people.map(([, person]) => person.statusOf(path)),
  );
  return people
    .filter((_, index) => statuses[index] === 200)
    .map(([name]) => name);
}

test('minutes go from draft to circulated to approved, and are then locked', async () => {
  const ahead = await scheduleMeeting(board);
  await expect(
    admin.call(startMinutes, { meetingId: ahead.id }),
  ).rejects.toThrow('once the meeting has started');

  const meeting = await scheduleMeeting(board, { startAt: Date.now() - DAY });
  const meetingId = meeting.id;
  const save = (text, baseRevision) =>
    admin.call(saveMinutesText, {
      meetingId,
      key: CLOSING,
      text,
      baseRevision,
    });
  const approve = revision =>
    admin.call(approveMinutes, { meetingId, revision });
  await expect(member.call(startMinutes, { meetingId })).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await admin.call(startMinutes, { meetingId });
  await expect(admin.call(circulateMinutes, { meetingId })).rejects.toThrow(
    'End the meeting',
  );
  await endMeeting(board, meeting);
  const seen = await revisionOf(meetingId);
  await expect(approve(seen)).rejects.toThrow('Circulate the minutes');

  await admin.call(circulateMinutes, { meetingId });
  expect(
    await database.require(
      'notifications',
      `minutes-${meetingId}_${member.id}`,
    ),
  ).toMatchObject({ linkType: 'minutes', linkId: meetingId });
  await expect(save('x'.repeat(MAX_PART_LENGTH + 1), 0)).rejects.toMatchObject({
    field: 'text',
  });
  await save(
    `${'The board talked at length. '.repeat(700)}It rose at noon.`,
    0,
  );
  await expect(approve(seen)).rejects.toThrow('changed a moment ago');

  const revision = await revisionOf(meetingId);
  const outcomes = await Promise.allSettled([
    approve(revision),
    approve(revision),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  await expect(save('Rewritten.', 1)).rejects.toThrow(
    'can no longer be changed',
  );
  const papers = await database.list('documents', {
    where: [['meetingId', '==', meetingId]],
  });
  expect(papers).toHaveLength(1);
  const text = await textOf(papers[0]);
  expect(text.match(/talked/g)).toHaveLength(700);
  expect(text).toContain(`Page 2 of ${papers[0].pageCount}`);

  const asked = { meetingId, documentId: papers[0].id };
  await expect(member.call(exportMinutes, asked)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await admin.call(exportMinutes, asked);
  expect(
    await database.list('auditLog', {
      where: [
        ['boardId', '==', board.boardId],
        ['action', '==', exportMinutes.name],
      ],
    }),
  ).toMatchObject([{ actorId: admin.id, title: papers[0].title }]);
});

test('of two editors who save at once, one is kept and the other is told', async () => {
  const {
    meetingId,
    keys: [key],
  } = await heldMeeting([{}]);
  await writeMinutes(admin.identity, meetingId, 'draft');
  const texts = ['Agreed.', 'Deferred.'];
  const outcomes = await Promise.allSettled(
    texts.map(text =>
      admin.call(saveMinutesText, { meetingId, key, text, baseRevision: 0 }),
    ),
  );

  const winner = outcomes.findIndex(({ status }) => status === 'fulfilled');
  expect(outcomes[1 - winner].reason.message).toContain('Someone else saved');
  expect(
    await database.require('minuteParts', partId(meetingId, key)),
  ).toMatchObject({ text: texts[winner], revision: 1 });
});

test('recusals and restricted papers close an item’s text, even after circulation, and each set of readers gets an annex', async () => {
  const { paper } = await publishPaper(board, { title: 'Fraud report' });
  const { meeting, meetingId, keys } = await heldMeeting([
    { title: 'Budget' },
    { title: 'Supplier' },
    { title: 'Controls', documentIds: [paper.id] },
    { title: 'Insurance', documentIds: [paper.id] },
  ]);
  const texts = [
    'Costs are flat.',
    'Birch bid lowest.',
    'Cash is missing.',
    'A claim was made.',
  ];
  await writeMinutes(
    admin.identity,
    meetingId,
    'circulated',
    Object.fromEntries(keys.map((key, index) => [key, texts[index]])),
  );
  const readersOfParts = () =>
    Promise.all(
      keys.map(key => readersOf(`minuteParts/${partId(meetingId, key)}`)),
    );
  const everyone = ['member', 'auditor', 'leader'];
  expect(await readersOfParts()).toEqual(keys.map(() => everyone));

  await newActionItem(board, {
    title: 'Call the police',
    ownerUserId: auditor.id,
    meetingId,
    agendaItemId: keys[3],
  });
  await admin.call(setPaperAccess, {
    documentId: paper.id,
    accessCommitteeIds: [board.auditId],
    visibleToLeaders: false,
  });
  await admin.call(deleteAgendaItem, { meetingId, agendaItemId: keys[3] });
  await recuse(board, member, keys[1]);
  expect(await readersOfParts()).toEqual([
    everyone,
    ['auditor', 'leader'],
    ['auditor'],
    ['auditor'],
  ]);

  await admin.call(approveMinutes, {
    meetingId,
    revision: await revisionOf(meetingId),
  });
  const filed = await Promise.all(
    (await filedPapers(meeting)).map(async each => {
      const text = await textOf(each);
      return [
        await readersOf(`versions/${each.currentVersionId}`),
        [...texts, 'Call the police', 'Fraud report'].filter(secret =>
          text.includes(secret),
        ),
      ];
    }),
  );
  expect(filed).toEqual([
    [everyone, [texts[0]]],
    [['auditor', 'leader'], [texts[1]]],
    [['auditor'], [texts[2], texts[3], 'Call the police']],
  ]);
});

test('a committee’s minutes reach its members and guests alone', async () => {
  const { meeting } = await heldMeeting([], {
    committeeId: board.auditId,
    guestUserIds: [leader.id],
  });
  await writeMinutes(admin.identity, meeting.id, 'approved');
  const [paper] = await filedPapers(meeting);
  expect(await readersOf(`documents/${paper.id}`)).toEqual([
    'auditor',
    'leader',
  ]);
  expect(
    await database.get('notifications', `minutes-${meeting.id}_${member.id}`),
  ).toBeNull();
});

test('names print properly and outlive a data deletion; a character that the font lacks is reported', async () => {
  const names = [
    'Inês Łukasiewicz',
    'Δήμητρα Παππά',
    'Ольга Щербакова',
    'Wang 王',
  ];
  const people = [];
  for (const name of names)
    people.push(await board.seat(await newPerson(name)));
  const { meeting, meetingId } = await heldMeeting([]);
  await markPresence(board, meetingId, people);
  await newActionItem(board, { meetingId, ownerUserId: people[0].id });
  await writeMinutes(admin.identity, meetingId, 'circulated');
  await board.seat(people[0], { status: 'removed' });
  const parts = await database.list('minuteParts', {
    where: [['meetingId', '==', meetingId]],
  });
  expect(JSON.stringify(parts)).toContain(people[0].id);
  expect(JSON.stringify(parts)).not.toContain(names[0]);

  const revision = await revisionOf(meetingId);
  await expect(
    admin.call(approveMinutes, { meetingId, revision }),
  ).rejects.toThrow('lacks these characters: 王');
  const { unprintable } = await admin.call(checkMinutes, { meetingId });
  await admin.call(approveMinutes, { meetingId, revision, unprintable });

  await Promise.all(
    lifecycles.map(({ eraseUser }) => eraseUser?.(people[0].id)),
  );
  const text = await textOf((await filedPapers(meeting))[0]);
  for (const name of [...names.slice(0, 3), 'Wang [U+738B]'])
    expect(text).toContain(name);
});
