import type { ThreadSubject } from '@domain/discussion/records';

export type DiscussionRoutes = {
  Thread: { subjectType: ThreadSubject; subjectId: string };
  Announcements: undefined;
};
