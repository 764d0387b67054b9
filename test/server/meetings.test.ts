import { database, newBoard, newPerson, transact } from '../support/world';
import ICAL from 'ical.js';
import * as contracts from '@domain/meetings/contracts';
import { detailsOf, wallTimesOf } from '@domain/meetings/details';
import { DAY, HOUR } from '@domain/time';
import { meetingsLifecycle } from '../../functions/src/meetings/lifecycle';
import {
  sendDueReminders,
  startDueMeetings,
} from '../../functions/src/meetings/sweeps';
import { mailTo, waitForMail } from '../support/inbox';
import {
  addAgendaItem,
  ageMeeting,
  cancelMeeting,
  endMeeting,
  scheduleMeeting,
  setRsvp,
} from '../support/meetings';

const stored = meeting => database.require('meetings', meeting.id);
const edit = async (board, meeting, changes) =>
  board.admin.call(contracts.editMeeting, {
    meetingId: meeting.id,
    ...detailsOf(await stored(meeting)),
    ...changes,
  });
const movedBy = (meeting, shift) =>
  wallTimesOf({
    ...meeting,
    startAt: meeting.startAt + shift,
    endAt: meeting.endAt + shift,
  });
const rsvpOf = async (meeting, person) =>
  (await database.get('attendance', person.id, meeting.id))?.rsvp;
const noticesOf = async person =>
  (
    await database.list('notifications', {
      where: [['userId', '==', person.id]],
    })
  ).map(({ title }) => title);

async function calendarMail(person, count) {
  const mails = await waitForMail(person.email, count);
  return mails
    .map(mail => {
      const file = mail.attachments.find(
        ({ filename }) => filename === 'meeting.ics',
      );
      const calendar = new ICAL.Component(ICAL.parse(file.content.toString()));
      const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
      return {
        mail,
        event,
        source: file.content.toString(),
        method: calendar.getFirstPropertyValue('method'),
      };
    })
    .sort((a, b) => a.event.sequence - b.event.sequence);
}

test('publishing, moving twice and cancelling send one calendar event, sequences 0 to 3, its title whole', async () => {
  const board = await newBoard();
  const title = `${'a'.repeat(65)}🎉, <b>`;
  const meeting = await scheduleMeeting(board, {
    title,
    location: 'Room 1; east wing',
    attendeeIds: [board.member.id],
  });
  await edit(board, meeting, movedBy(meeting, HOUR));
  await edit(board, meeting, {});
  await edit(board, meeting, movedBy(meeting, DAY));
  await board.admin.call(contracts.cancelMeeting, { meetingId: meeting.id });

  const sent = await calendarMail(board.member, 4);
  expect(
    sent.map(({ event, method }) => [
      event.sequence,
      method,
      event.startDate.toJSDate() - meeting.startAt,
    ]),
  ).toEqual([
    [0, 'REQUEST', 0],
    [1, 'REQUEST', HOUR],
    [2, 'REQUEST', DAY],
    [3, 'CANCEL', DAY],
  ]);
  for (const { event, mail } of sent) {
    expect([event.uid, event.summary, event.location]).toEqual([
      sent[0].event.uid,
      title,
      'Room 1; east wing',
    ]);
    expect(mail.subject).toContain(title);
    expect(mail.text).toContain(title);
    expect(mail.html).toBe(false);
  }
  expect(await mailTo(board.auditor.email)).toEqual([]);
});

test('a meeting goes from draft to completed, by administrators only', async () => {
  const board = await newBoard();
  const { admin, member } = board;
  const meeting = await scheduleMeeting(board, {
    draft: true,
    attendeeIds: [member.id],
  });
  const ids = { meetingId: meeting.id };
  expect(await member.statusOf(`meetings/${meeting.id}`)).toBe(403);
  expect(await noticesOf(member)).toEqual([]);
  await expect(
    member.call(contracts.publishMeeting, ids),
  ).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(admin.call(contracts.startMeeting, ids)).rejects.toThrow(
    'still a draft',
  );

  await admin.call(contracts.publishMeeting, ids);
  expect(await member.statusOf(`meetings/${meeting.id}`)).toBe(200);
  expect(await noticesOf(member)).toEqual(['Invitation: Board meeting']);
  await expect(admin.call(contracts.endMeeting, ids)).rejects.toThrow(
    'has not started',
  );

  await admin.call(contracts.startMeeting, ids);
  await expect(admin.call(contracts.cancelMeeting, ids)).rejects.toThrow(
    'already started',
  );
  await expect(
    edit(board, meeting, movedBy(meeting, DAY)),
  ).rejects.toMatchObject({ field: 'start' });

  await admin.call(contracts.endMeeting, ids);
  await expect(edit(board, meeting, { title: 'Another' })).rejects.toThrow(
    'has ended',
  );

  const dropped = await cancelMeeting(
    board,
    await scheduleMeeting(board, { draft: true }),
  );
  expect(await member.statusOf(`meetings/${dropped.id}`)).toBe(403);
  expect(await noticesOf(member)).toHaveLength(1);
});

test('answers survive a move unless asked for again, and an administrator changes one after the deadline', async () => {
  const board = await newBoard();
  const { admin, member, auditor } = board;
  const meeting = await scheduleMeeting(board, { attendeeIds: [member.id] });
  await setRsvp(board, meeting, member, 'yes');
  await edit(board, meeting, movedBy(meeting, HOUR));
  expect(await rsvpOf(meeting, member)).toBe('yes');
  await edit(board, meeting, { ...movedBy(meeting, DAY), askAgain: true });
  expect(await rsvpOf(meeting, member)).toBe('pending');
  expect(await noticesOf(member)).toEqual([
    'Please answer again: Board meeting',
  ]);

  await ageMeeting(meeting, { rsvpDeadline: Date.now() - HOUR });
  const answer = { meetingId: meeting.id, userId: member.id, rsvp: 'no' };
  await expect(member.call(contracts.setRsvp, answer)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(
    admin.call(contracts.setRsvp, { ...answer, userId: auditor.id }),
  ).rejects.toMatchObject({ code: 'not-found' });
  await admin.call(contracts.setRsvp, answer);
  await expect(edit(board, meeting, { askAgain: true })).rejects.toMatchObject({
    field: 'rsvpDeadline',
  });
  await expect(admin.call(contracts.remindAttendees, answer)).rejects.toThrow(
    'closed',
  );
  expect(await rsvpOf(meeting, member)).toBe('no');
});

test('the clock reminds those who have not answered, once, and later starts the meeting', async () => {
  const board = await newBoard();
  const { member, auditor } = board;
  const meeting = await scheduleMeeting(board, {
    attendeeIds: [member.id, auditor.id],
    rsvpDeadline: Date.now() + 3 * DAY,
  });
  expect(meeting.remindAt).toBe(meeting.rsvpDeadline - DAY);
  await setRsvp(board, meeting, auditor, 'maybe');

  await ageMeeting(meeting, { remindAt: Date.now() });
  await sendDueReminders(Date.now());
  await edit(board, meeting, {});
  expect((await stored(meeting)).remindAt).toBeNull();
  expect(
    (await waitForMail(member.email, 2)).map(({ subject }) => subject).sort(),
  ).toEqual(['Invitation: Board meeting', 'Will you attend? Board meeting']);
  expect(await noticesOf(auditor)).toEqual(['Invitation: Board meeting']);

  await ageMeeting(meeting, { startAt: Date.now() });
  await expect(cancelMeeting(board, meeting)).rejects.toThrow(
    'already started',
  );
  await startDueMeetings(Date.now());
  expect((await stored(meeting)).status).toBe('in_progress');
});

test('making it a committee’s meeting hides it from all but its members and guests, and clears their calendars', async () => {
  const board = await newBoard();
  const { member, auditor, leader, auditId } = board;
  const inUse = () =>
    transact(work => meetingsLifecycle.usesCommittee(work, auditId));
  const meeting = await scheduleMeeting(board);
  await waitForMail(member.email);
  expect(await inUse()).toBe(false);
  await expect(
    edit(board, meeting, { committeeId: 'unknown' }),
  ).rejects.toMatchObject({ code: 'not-found' });
  await edit(board, meeting, {
    title: 'Whistleblower report',
    committeeId: auditId,
    guestUserIds: [leader.id],
  });

  expect((await stored(meeting)).attendeeIds.sort()).toEqual(
    [auditor.id, leader.id].sort(),
  );
  expect(
    await Promise.all(
      [member, auditor, leader].map(person =>
        person.statusOf(`meetings/${meeting.id}`),
      ),
    ),
  ).toEqual([403, 200, 200]);
  expect(await noticesOf(member)).toEqual([]);
  expect(await inUse()).toBe(true);
  const [invitation, withdrawal] = await calendarMail(member, 2);
  expect([withdrawal.method, withdrawal.event.uid]).toEqual([
    'CANCEL',
    invitation.event.uid,
  ]);
  expect(
    withdrawal.mail.subject + withdrawal.mail.text + withdrawal.source,
  ).not.toContain('Whistleblower');
});

test('meetings not yet held follow people as they join and leave', async () => {
  const board = await newBoard();
  const { member, auditor } = board;
  const ofEveryone = await scheduleMeeting(board);
  const ofSome = await scheduleMeeting(board, {
    attendeeIds: [member.id, auditor.id],
  });
  const ofAudit = await scheduleMeeting(board, {
    committeeId: board.auditId,
    draft: true,
  });
  const held = await endMeeting(
    board,
    await scheduleMeeting(board, { startAt: Date.now() - DAY }),
  );
  const items = [
    await addAgendaItem(board, ofEveryone, { presenterUserId: member.id }),
    await addAgendaItem(board, ofAudit, { presenterUserId: auditor.id }),
    await addAgendaItem(board, ofEveryone, { presenterUserId: auditor.id }),
    await addAgendaItem(board, held, { presenterUserId: member.id }),
  ];

  const joiner = await board.seat(await newPerson('Nina New'));
  expect(
    await Promise.all(
      [ofEveryone, ofSome, held].map(meeting => rsvpOf(meeting, joiner)),
    ),
  ).toEqual(['pending', undefined, undefined]);
  expect(await noticesOf(joiner)).toEqual(['Invitation: Board meeting']);

  await board.seat(member, { status: 'removed' });
  await transact(async work =>
    work.set('committees', {
      ...(await work.require('committees', board.auditId)),
      seats: [],
    }),
  );
  await board.seat(auditor);
  expect((await stored(ofSome)).attendeeIds).toEqual([auditor.id]);
  expect((await stored(ofAudit)).attendeeIds).toEqual([]);
  expect([
    await rsvpOf(ofEveryone, member),
    await rsvpOf(held, member),
  ]).toEqual([undefined, 'pending']);
  const presenters = items.map(
    async ({ id }) =>
      (await database.require('agendaItems', id)).presenterUserId,
  );
  expect(await Promise.all(presenters)).toEqual([
    null,
    null,
    auditor.id,
    member.id,
  ]);

  await meetingsLifecycle.eraseUser(member.id);
  expect(await rsvpOf(held, member)).toBeUndefined();
});
