import type { NotificationLink, Topic } from '@domain/account/records';
import { newId } from '@domain/ids';
import { t } from '@domain/text';
import { mailJob, type Mail } from './mail';
import type { Work } from './Work';

export interface Notice {
  boardId: string;
  topic: Topic;
  title: string;
  body: string;
  link: NotificationLink;
  /** Set it whenever the text names a person or quotes them. */
  aboutUserId?: string;
  /** A notice replaces the person's earlier one with the same key. */
  key?: string;
  /** False sends none; a function gives each address its own text or calendar file. */
  mail?: false | ((address: string) => Partial<Mail>);
}

export const keyedNoticeId = (key: string, userId: string): string =>
  `${key}_${userId}`;

/** Tells people in their inbox and by mail, as each has chosen. Name only those who may see the subject. */
export async function notify(
  work: Work,
  userIds: string[],
  notice: Notice,
): Promise<void> {
  const {
    boardId,
    topic,
    title,
    body,
    link,
    key,
    mail,
    aboutUserId = null,
  } = notice;
  if (userIds.length === 0) return;
  const board = await work.require('boards', boardId);

  async function tell(userId: string): Promise<void> {
    const [user, settings] = await Promise.all([
      work.get('users', userId),
      work.get('settings', userId),
    ]);
    if (!user) return;
    const { id } = work.set('notifications', {
      id: key ? keyedNoticeId(key, userId) : newId(),
      boardId,
      userId,
      topic,
      title,
      body,
      linkType: link.type,
      linkId: link.id,
      threadId: link.threadId ?? null,
      aboutUserId,
      read: settings?.mutedAlerts.includes(topic) ?? false,
      createdAt: work.now,
    });
    if (mail === false || settings?.mutedMail.includes(topic)) return;
    const message = {
      to: user.email,
      subject: title,
      text: body,
      ...mail?.(user.email),
    };
    const footer = t('account.mailFooter', {
      board: board.name,
      company: board.companyName,
    });
    // A calendar is cleared even of a meeting that its owner can no longer see.
    const noticeId = message.icalEvent?.method === 'CANCEL' ? undefined : id;
    mailJob.enqueue(
      work,
      { ...message, noticeId, text: `${message.text}\n\n${footer}` },
      aboutUserId ? [userId, aboutUserId] : [userId],
    );
  }

  await Promise.all([...new Set(userIds)].map(tell));
}
