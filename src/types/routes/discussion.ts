import type { Thread } from '@domain/discussion/records';

export type DiscussionRoutes = {
  Thread: Thread;
  Announcements: undefined;
  AnnouncementEditor: undefined;
};
