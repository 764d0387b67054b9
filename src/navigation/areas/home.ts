import { AllBoardsScreen } from '@screens/home/AllBoardsScreen';
import type { HomeRoutes } from '@typings/routes/home';
import type { ScreenTable } from '../screenTable';

export const homeScreens: ScreenTable<HomeRoutes> = {
  AllBoards: { component: AllBoardsScreen, withoutBoard: true },
};
