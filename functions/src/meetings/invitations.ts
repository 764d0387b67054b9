import { formatMeetingTime } from '@domain/meetings/meetingTime';
import type { Meeting } from '@domain/meetings/records';
import { isRsvpOpen, rsvpClosesAt } from '@domain/meetings/rsvp';
import { t } from '@domain/text';
import { formatInstant, type Instant } from '@domain/time';
import { notify } from '../core/notify';
import type { Work } from '../core/Work';
import { calendarFile } from './calendarFile';

export type News =
  | 'invited'
  | 'moved'
  | 'askedAgain'
  | 'updated'
  | 'cancelled'
  | 'uninvited'
  | 'reminder';

const ASKS_FOR_AN_ANSWER: News[] = ['invited', 'askedAgain', 'reminder'];

function answerLine(meeting: Meeting, news: News, now: Instant): string | null {
  if (!ASKS_FOR_AN_ANSWER.includes(news) || !isRsvpOpen(meeting, now))
    return null;
  return t('meetings.mail.answerBy', {
    deadline: formatInstant(
      rsvpClosesAt(meeting),
      'dateTimeWithZone',
      meeting.timeZone,
    ),
  });
}

const linesOf = (...lines: (string | null)[]): string =>
  lines.filter(Boolean).join('\n');

/** Each notice replaces the person's last one about the meeting, so none shows an old time. */
export function sendNews(
  work: Work,
  meeting: Meeting,
  news: News,
  userIds: string[],
): Promise<void> {
  const { id, boardId, title, timeZone, location, videoUrl } = meeting;
  const when = formatMeetingTime(meeting, timeZone, timeZone);
  const answer = answerLine(meeting, news, work.now);
  const text = linesOf(
    `${t(`meetings.news.${news}.opening`, { title })}\n`,
    t('meetings.mail.when', { when }),
    location && t('meetings.mail.where', { location }),
    videoUrl && t('meetings.mail.video', { link: videoUrl }),
    answer && `\n${answer}`,
  );
  return notify(work, userIds, {
    boardId,
    topic: 'meetings',
    key: `meeting-${id}`,
    link: { type: 'meeting', id },
    title: t(`meetings.news.${news}.subject`, { title }),
    body: linesOf(when, answer),
    mail: address =>
      news === 'reminder'
        ? { text }
        : { text, icalEvent: calendarFile(meeting, address) },
  });
}

export async function remindUnanswered(
  work: Work,
  meeting: Meeting,
): Promise<void> {
  const unanswered = await work.list('attendance', {
    parentId: meeting.id,
    where: [['rsvp', '==', 'pending']],
  });
  await sendNews(
    work,
    meeting,
    'reminder',
    unanswered.map(({ userId }) => userId),
  );
}

/** Clears a meeting from calendars without naming it, since these people may no longer see it. */
export function withdrawInvitations(
  work: Work,
  meeting: Meeting,
  userIds: string[],
): Promise<void> {
  return sendNews(
    work,
    {
      ...meeting,
      status: 'cancelled',
      title: t('meetings.meeting'),
      location: null,
      videoUrl: null,
    },
    'uninvited',
    userIds,
  );
}
