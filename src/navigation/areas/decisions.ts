import type { DecisionsRoutes } from '@typings/routes/decisions';
import type { ScreenTable } from '../screenTable';

export const decisionsScreens: ScreenTable<DecisionsRoutes> = {};
