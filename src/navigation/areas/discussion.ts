import type { DiscussionRoutes } from '@typings/routes/discussion';
import type { ScreenTable } from '../screenTable';

export const discussionScreens: ScreenTable<DiscussionRoutes> = {};
