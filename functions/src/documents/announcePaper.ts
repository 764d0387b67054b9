import { canOpen, canSee } from '@domain/access';
import { LATE_WITHIN } from '@domain/documents/limits';
import type { Paper } from '@domain/documents/records';
import type { Meeting } from '@domain/meetings/records';
import type { Membership } from '@domain/people/records';
import type { Instant } from '@domain/time';
import { activeMembers } from '../access/members';
import { notify, type Notice } from '../core/notify';
import type { Work } from '../core/Work';
import { batchNotice, lateNotice, type PaperChange } from './paperNotices';

const changeOf = (uploaded: Paper): PaperChange =>
  uploaded.versionCount > 1 ? 'replaced' : 'added';

/** A replacement is always late. */
const isLateFor = (
  { status, startAt, endAt }: Meeting,
  change: PaperChange,
  now: Instant,
): boolean =>
  (status === 'scheduled' || status === 'in_progress') &&
  now < endAt &&
  (change === 'replaced' || startAt - now <= LATE_WITHIN);

/** For a paper that was just uploaded. The soonest comes first. */
async function meetingsItIsLateFor(
  work: Work,
  paper: Paper,
): Promise<Meeting[]> {
  const items = await work.list('agendaItems', {
    where: [['documentIds', 'array-contains', paper.id]],
  });
  const meetings = await Promise.all(
    [paper, ...items].map(({ meetingId }) =>
      meetingId ? work.get('meetings', meetingId) : null,
    ),
  );
  return meetings
    .filter(meeting => meeting !== null)
    .filter(meeting => isLateFor(meeting, changeOf(paper), work.now))
    .sort((a, b) => a.startAt - b.startAt);
}

/** A reader gets at most one notice, so that a large board's fit one commit. */
async function tellReaders(
  work: Work,
  actor: Membership,
  noticeFor: (reader: Membership) => Notice | null,
): Promise<void> {
  const people = await activeMembers(work, actor.boardId);
  await Promise.all(
    people.map(reader => {
      const notice = reader.userId !== actor.userId && noticeFor(reader);
      return notice && notify(work, [reader.userId], notice);
    }),
  );
}

/** `sentWith` are the papers of the same form that were published before it. Its late papers share one mail. */
export async function announceUpload(
  work: Work,
  actor: Membership,
  paper: Paper,
  sentWith: Paper[],
): Promise<void> {
  const batch = [...sentWith, paper];
  const lateFor = await Promise.all(
    batch.map(each => meetingsItIsLateFor(work, each)),
  );
  await tellReaders(work, actor, reader => {
    if (!canOpen(reader, paper)) return null;
    const meetingOf = (each: Paper): Meeting | undefined =>
      lateFor[batch.indexOf(each)].find(meeting => canSee(reader, meeting));
    const told = sentWith.filter(each => canOpen(reader, each));
    const meeting = meetingOf(paper);
    if (!meeting)
      return batchNotice([...told.filter(each => !meetingOf(each)), paper]);
    const notice = lateNotice([paper], changeOf(paper), meeting);
    return told.some(meetingOf) ? { ...notice, mail: false } : notice;
  });
}

/** For papers that a draft held back. They come with its invitation, so none is late. */
export async function announceReleased(
  work: Work,
  actor: Membership,
  papers: Paper[],
): Promise<void> {
  if (papers.length === 0) return;
  await tellReaders(work, actor, reader => {
    const theirs = papers.filter(paper => canOpen(reader, paper));
    return theirs.length > 0 ? batchNotice(theirs) : null;
  });
}

/** Call it before linking papers to a meeting or its agenda. Those new to its book are announced, if late. */
export async function announceLinked(
  work: Work,
  actor: Membership,
  meeting: Meeting,
  papers: Paper[],
): Promise<void> {
  if (papers.length === 0 || !isLateFor(meeting, 'added', work.now)) return;
  const agenda = await work.list('agendaItems', {
    where: [['meetingId', '==', meeting.id]],
  });
  const added = papers.filter(
    ({ id, meetingId }) =>
      meetingId !== meeting.id &&
      !agenda.some(({ documentIds }) => documentIds.includes(id)),
  );
  await tellReaders(work, actor, reader => {
    const theirs = added.filter(paper => canOpen(reader, paper));
    return theirs.length > 0 && canSee(reader, meeting)
      ? lateNotice(theirs, 'added', meeting)
      : null;
  });
}
