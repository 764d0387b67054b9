import { ActionItemEditorScreen } from '@screens/actionItems/ActionItemEditorScreen';
import { ActionItemScreen } from '@screens/actionItems/ActionItemScreen';
import type { ActionItemsRoutes } from '@typings/routes/actionItems';
import type { ScreenTable } from '../screenTable';

export const actionItemsScreens: ScreenTable<ActionItemsRoutes> = {
  ActionItem: { component: ActionItemScreen },
  ActionItemEditor: { component: ActionItemEditorScreen, rises: true },
};
