import { BoardBookScreen } from '@screens/reader/BoardBookScreen';
import { EngagementOverviewScreen } from '@screens/reader/EngagementOverviewScreen';
import { EngagementScreen } from '@screens/reader/EngagementScreen';
import { PreparationScreen } from '@screens/reader/PreparationScreen';
import { StorageScreen } from '@screens/reader/StorageScreen';
import { ViewerScreen } from '@screens/reader/ViewerScreen';
import type { ReaderRoutes } from '@typings/routes/reader';
import type { ScreenTable } from '../screenTable';

export const readerScreens: ScreenTable<ReaderRoutes> = {
  Viewer: { component: ViewerScreen },
  BoardBook: { component: BoardBookScreen },
  EngagementOverview: { component: EngagementOverviewScreen },
  Engagement: { component: EngagementScreen },
  Preparation: { component: PreparationScreen },
  Storage: { component: StorageScreen, withoutBoard: true },
};
