import type { CompareRoutes } from '@typings/routes/compare';
import type { ScreenTable } from '../screenTable';

export const compareScreens: ScreenTable<CompareRoutes> = {};
