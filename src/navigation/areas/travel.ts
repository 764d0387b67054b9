import { TravelRosterScreen } from '@screens/travel/TravelRosterScreen';
import { TravelScreen } from '@screens/travel/TravelScreen';
import type { TravelRoutes } from '@typings/routes/travel';
import type { ScreenTable } from '../screenTable';

export const travelScreens: ScreenTable<TravelRoutes> = {
  Travel: { component: TravelScreen, rises: true },
  TravelRoster: { component: TravelRosterScreen },
};
