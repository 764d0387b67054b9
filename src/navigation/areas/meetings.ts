import type { MeetingsRoutes } from '@typings/routes/meetings';
import type { ScreenTable } from '../screenTable';

export const meetingsScreens: ScreenTable<MeetingsRoutes> = {};
