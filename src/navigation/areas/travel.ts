import type { TravelRoutes } from '@typings/routes/travel';
import type { ScreenTable } from '../screenTable';

export const travelScreens: ScreenTable<TravelRoutes> = {};
