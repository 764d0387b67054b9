import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { ActionItemsRoutes } from './actionItems';
import type { CompareRoutes } from './compare';
import type { DecisionsRoutes } from './decisions';
import type { DiscussionRoutes } from './discussion';
import type { DocumentsRoutes } from './documents';
import type { HomeRoutes } from './home';
import type { MeetingsRoutes } from './meetings';
import type { MinutesRoutes } from './minutes';
import type { PeopleRoutes } from './people';
import type { ReaderRoutes } from './reader';
import type { SurveysRoutes } from './surveys';
import type { TravelRoutes } from './travel';

export type TabRoutes = {
  Home: undefined;
  Meetings: undefined;
  Documents: undefined;
  ActionItems: { filter?: 'mine' | 'all' | 'overdue' } | undefined;
  More: undefined;
};

type DetailRoutes = AccountRoutes &
  ActionItemsRoutes &
  CompareRoutes &
  DecisionsRoutes &
  DiscussionRoutes &
  DocumentsRoutes &
  HomeRoutes &
  MeetingsRoutes &
  MinutesRoutes &
  PeopleRoutes &
  ReaderRoutes &
  SurveysRoutes &
  TravelRoutes;

export type Routes = DetailRoutes & {
  SignInFlow: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** A screen with its parameters. */
export type Destination = {
  [Name in keyof DetailRoutes]: { name: Name; params: DetailRoutes[Name] };
}[keyof DetailRoutes];
