import type { Notification, NotificationLink } from '@domain/account/records';
import { threadIdOf, threadOf } from '@domain/discussion/threads';
import type { Destination } from '@typings/routes';

type Target = Pick<Notification, 'linkType' | 'linkId' | 'threadId'>;

/** The fields that all notices about one subject share. */
export type NoticeSubject = Partial<Target>;

export const targetOf = ({ type, id, threadId }: NotificationLink): Target => ({
  linkType: type,
  linkId: id,
  threadId: threadId ?? null,
});

export function isAbout(notice: Target, subject: NoticeSubject): boolean {
  return Object.entries(subject).every(
    ([field, value]) => notice[field as keyof Target] === value,
  );
}

export function destinationOf({
  linkType,
  linkId,
  threadId,
}: Target): Destination {
  switch (linkType) {
    case 'meeting':
      return { name: 'Meeting', params: { meetingId: linkId } };
    case 'document':
      return { name: 'Paper', params: { documentId: linkId } };
    case 'actionItem':
      return { name: 'ActionItem', params: { actionItemId: linkId } };
    case 'survey':
      return { name: 'Survey', params: { surveyId: linkId } };
    case 'resolution':
      return { name: 'Resolution', params: { resolutionId: linkId } };
    case 'minutes':
      return { name: 'Minutes', params: { meetingId: linkId } };
    case 'thread':
      return { name: 'Thread', params: threadOf(threadId as string) };
    case 'announcement':
      return { name: 'Announcements', params: undefined };
    case 'person':
      return { name: 'Person', params: { userId: linkId } };
  }
}

/** The subject whose notices count as read once a screen is open. */
export function subjectShownBy({
  name,
  params,
}: Destination): NoticeSubject | null {
  switch (name) {
    case 'Meeting':
      return { linkType: 'meeting', linkId: params.meetingId };
    case 'Paper':
    case 'Viewer':
      return { linkType: 'document', linkId: params.documentId };
    case 'ActionItem':
      return { linkType: 'actionItem', linkId: params.actionItemId };
    case 'Survey':
      return { linkType: 'survey', linkId: params.surveyId };
    case 'Resolution':
      return { linkType: 'resolution', linkId: params.resolutionId };
    case 'Minutes':
      return { linkType: 'minutes', linkId: params.meetingId };
    case 'Thread':
      return { threadId: threadIdOf(params) };
    case 'Announcements':
      return { linkType: 'announcement' };
    case 'Person':
      return { linkType: 'person', linkId: params.userId };
    default:
      return null;
  }
}
