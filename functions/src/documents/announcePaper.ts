import { canOpen, canSee } from '@domain/access';
import { LATE_WITHIN } from '@domain/documents/limits';
import type { Paper } from '@domain/documents/records';
import type { Meeting } from '@domain/meetings/records';
import type { Membership } from '@domain/people/records';
import { t } from '@domain/text';
import { formatInstant } from '@domain/time';
import { membersWhoCanOpen } from '../access/members';
import { notify, type Notice } from '../core/notify';
import type { Work } from '../core/Work';

type Change = 'added' | 'replaced';
type Wording = Pick<Notice, 'key' | 'title' | 'body' | 'mail'>;

/** The meetings for which the paper comes late, soonest first. A replacement is always late. */
async function meetingsItIsLateFor(
  work: Work,
  paper: Paper,
  change: Change,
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
    .filter(
      ({ status, startAt, endAt }) =>
        (status === 'scheduled' || status === 'in_progress') &&
        work.now < endAt &&
        (change === 'replaced' || startAt - work.now <= LATE_WITHIN),
    )
    .sort((a, b) => a.startAt - b.startAt);
}

/** Each late paper has its own line in the inbox, and a batch has one mail. */
function lateWording(
  paper: Paper,
  change: Change,
  meeting: Meeting,
  told: Paper[],
): Wording {
  const body = t(`documents.notices.${change}Body`, {
    version: paper.currentVersion,
    date: formatInstant(meeting.startAt, 'longDate', meeting.timeZone),
  });
  const isMailed = told.some(({ meetingId }) => meetingId === paper.meetingId);
  return {
    key: `late-${paper.id}`,
    title: t(`documents.notices.${change}`, { title: paper.title }),
    body,
    mail: isMailed
      ? false
      : () => ({ text: `${body}\n\n${t('documents.notices.openTheApp')}` }),
  };
}

/** Other papers of one batch share a line, and send no mail. */
function ordinaryWording(paper: Paper, told: Paper[]): Wording {
  const alone = paper.versionCount > 1 ? 'newVersion' : 'newPaper';
  return {
    key: `new-${(told[0] ?? paper).id}`,
    title: t(`documents.notices.${told.length > 0 ? 'several' : alone}`, {
      title: paper.title,
    }),
    body: t('documents.notices.ready'),
    mail: false,
  };
}

/** For a paper that people already have, and that was just linked to a meeting. */
export async function announceIfLate(
  work: Work,
  paper: Paper,
  actorId: string,
): Promise<void> {
  const meetings = await meetingsItIsLateFor(work, paper, 'added');
  if (meetings.some(({ id }) => id === paper.meetingId))
    await announcePaper(work, paper, {
      actorId,
      change: 'added',
      sentWith: [],
    });
}

/** `sentWith` are the papers of the same batch that were announced before it. */
export async function announcePaper(
  work: Work,
  paper: Paper,
  {
    actorId,
    change,
    sentWith,
  }: { actorId: string; change: Change; sentWith: Paper[] },
): Promise<void> {
  const [readers, meetings] = await Promise.all([
    membersWhoCanOpen(work, paper),
    meetingsItIsLateFor(work, paper, change),
  ]);

  function tell(reader: Membership): Promise<void> {
    const meeting = meetings.find(each => canSee(reader, each));
    const told = sentWith.filter(other => canOpen(reader, other));
    return notify(work, [reader.userId], {
      boardId: paper.boardId,
      topic: 'documents',
      link: { type: 'document', id: paper.id },
      ...(meeting
        ? lateWording(paper, change, meeting, told)
        : ordinaryWording(paper, told)),
    });
  }

  await Promise.all(
    readers.filter(({ userId }) => userId !== actorId).map(tell),
  );
}
