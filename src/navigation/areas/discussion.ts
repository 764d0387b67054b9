import { AnnouncementEditorScreen } from '@screens/discussion/AnnouncementEditorScreen';
import { AnnouncementsScreen } from '@screens/discussion/AnnouncementsScreen';
import { ThreadScreen } from '@screens/discussion/ThreadScreen';
import type { DiscussionRoutes } from '@typings/routes/discussion';
import type { ScreenTable } from '../screenTable';

export const discussionScreens: ScreenTable<DiscussionRoutes> = {
  Thread: { component: ThreadScreen },
  Announcements: { component: AnnouncementsScreen },
  AnnouncementEditor: { component: AnnouncementEditorScreen, rises: true },
};
