import { InterestsScreen } from '@screens/decisions/InterestsScreen';
import { ResolutionEditorScreen } from '@screens/decisions/ResolutionEditorScreen';
import { ResolutionScreen } from '@screens/decisions/ResolutionScreen';
import { ResolutionsScreen } from '@screens/decisions/ResolutionsScreen';
import { RollCallScreen } from '@screens/decisions/RollCallScreen';
import { ShowOfHandsScreen } from '@screens/decisions/ShowOfHandsScreen';
import type { DecisionsRoutes } from '@typings/routes/decisions';
import type { ScreenTable } from '../screenTable';

export const decisionsScreens: ScreenTable<DecisionsRoutes> = {
  Resolutions: { component: ResolutionsScreen },
  Resolution: { component: ResolutionScreen },
  ResolutionEditor: { component: ResolutionEditorScreen, rises: true },
  ShowOfHands: { component: ShowOfHandsScreen, rises: true },
  RollCall: { component: RollCallScreen },
  Interests: { component: InterestsScreen },
};
