import type { ActionItemsRoutes } from '@typings/routes/actionItems';
import type { ScreenTable } from '../screenTable';

export const actionItemsScreens: ScreenTable<ActionItemsRoutes> = {};
