import type { MinutesRoutes } from '@typings/routes/minutes';
import type { ScreenTable } from '../screenTable';

export const minutesScreens: ScreenTable<MinutesRoutes> = {};
