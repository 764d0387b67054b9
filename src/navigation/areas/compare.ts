import { CompareScreen } from '@screens/compare/CompareScreen';
import { SearchScreen } from '@screens/compare/SearchScreen';
import type { CompareRoutes } from '@typings/routes/compare';
import type { ScreenTable } from '../screenTable';

export const compareScreens: ScreenTable<CompareRoutes> = {
  Compare: { component: CompareScreen },
  Search: { component: SearchScreen },
};
