import { MinutesScreen } from '@screens/minutes/MinutesScreen';
import { MinutesTextScreen } from '@screens/minutes/MinutesTextScreen';
import type { MinutesRoutes } from '@typings/routes/minutes';
import type { ScreenTable } from '../screenTable';

export const minutesScreens: ScreenTable<MinutesRoutes> = {
  Minutes: { component: MinutesScreen },
  MinutesText: { component: MinutesTextScreen, rises: true },
};
