import { inviteesOf, willSeeMeeting } from '@domain/meetings/invitees';
import type { Meeting } from '@domain/meetings/records';
import { OPEN_STATUSES } from '@domain/meetings/status';
import { activeMembers } from '../access/members';
import { refreshPapers } from '../access/papers';
import type { Lifecycle, MembershipChange } from '../core/area';
import { eraseAll, type Work } from '../core/Work';
import { agendaOf } from './agenda';
import { storeMeeting } from './storeMeeting';

async function vacatePresenterSlots(
  work: Work,
  meeting: Meeting,
  changes: MembershipChange[],
): Promise<void> {
  const leavers = changes.filter(
    ({ before, after }) =>
      after.status === 'removed' ||
      (before &&
        willSeeMeeting(before, meeting) &&
        !willSeeMeeting(after, meeting)),
  );
  if (leavers.length === 0) return;
  const vacated = (await agendaOf(work, meeting.id)).filter(item =>
    leavers.some(({ after }) => after.userId === item.presenterUserId),
  );
  for (const item of vacated)
    work.set('agendaItems', { ...item, presenterUserId: null });
  await refreshPapers(
    work,
    vacated.flatMap(item => item.documentIds),
  );
}

async function meetingsNotYetHeld(
  work: Work,
  boardId: string,
): Promise<Meeting[]> {
  const open = await work.list('meetings', {
    where: [
      ['boardId', '==', boardId],
      ['status', 'in', OPEN_STATUSES],
    ],
  });
  return open.filter(
    meeting => meeting.status === 'draft' || meeting.endAt > work.now,
  );
}

export const meetingsLifecycle: Lifecycle = {
  async membershipsChanged(work, boardId, changes) {
    const meetings = await meetingsNotYetHeld(work, boardId);
    if (meetings.length === 0) return;
    const people = await activeMembers(work, boardId);
    for (const before of meetings) {
      await storeMeeting(work, {
        before,
        after: { ...before, ...inviteesOf(before, people) },
      });
      await vacatePresenterSlots(work, before, changes);
    }
  },

  usesCommittee: (work, id) => work.has('meetings', ['committeeId', '==', id]),

  eraseUser: userId =>
    eraseAll('attendance', { where: [['userId', '==', userId]] }),
};
