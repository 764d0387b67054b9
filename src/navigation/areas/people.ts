import { BoardSwitcherScreen } from '@screens/people/BoardSwitcherScreen';
import type { PeopleRoutes } from '@typings/routes/people';
import type { ScreenTable } from '../screenTable';

export const peopleScreens: ScreenTable<PeopleRoutes> = {
  BoardSwitcher: { component: BoardSwitcherScreen, withoutBoard: true },
};
