import { BoardEditorScreen } from '@screens/people/BoardEditorScreen';
import { BoardSwitcherScreen } from '@screens/people/BoardSwitcherScreen';
import { CommitteeEditorScreen } from '@screens/people/CommitteeEditorScreen';
import { CommitteeScreen } from '@screens/people/CommitteeScreen';
import { CommitteesScreen } from '@screens/people/CommitteesScreen';
import { DirectoryScreen } from '@screens/people/DirectoryScreen';
import { InviteScreen } from '@screens/people/InviteScreen';
import { MembersScreen } from '@screens/people/MembersScreen';
import { PersonScreen } from '@screens/people/PersonScreen';
import { JoinBoardScreen } from '@screens/signIn/JoinBoardScreen';
import type { PeopleRoutes } from '@typings/routes/people';
import type { ScreenTable } from '../screenTable';

export const peopleScreens: ScreenTable<PeopleRoutes> = {
  BoardSwitcher: { component: BoardSwitcherScreen, withoutBoard: true },
  JoinBoard: { component: JoinBoardScreen, withoutBoard: true, rises: true },
  BoardEditor: { component: BoardEditorScreen, rises: true },
  Directory: { component: DirectoryScreen },
  Person: { component: PersonScreen },
  Members: { component: MembersScreen },
  Invite: { component: InviteScreen, rises: true },
  Committees: { component: CommitteesScreen },
  Committee: { component: CommitteeScreen },
  CommitteeEditor: { component: CommitteeEditorScreen, rises: true },
};
