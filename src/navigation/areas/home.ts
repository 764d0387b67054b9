import type { HomeRoutes } from '@typings/routes/home';
import type { ScreenTable } from '../screenTable';

export const homeScreens: ScreenTable<HomeRoutes> = {};
