import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CodeAttempt, Welcome } from '@domain/people/contracts';

export type PeopleRoutes = {
  BoardSwitcher: undefined;
  JoinBoard: undefined;
  Directory: undefined;
  Person: { userId: string };
  Members: { show: 'onBoard' | 'invited' } | undefined;
  Invite: undefined;
  Committees: undefined;
  Committee: { committeeId: string };
  CommitteeEditor: { committeeId: string | null };
  BoardEditor: { creating: boolean };
};

export type SignInRoutes = {
  SignIn: { email: string; joinedBoard: string } | undefined;
  Join: { email: string };
  NewAccount: { attempt: CodeAttempt; welcome: Welcome };
  ForgotPassword: { email: string };
  NewPassword: { email: string };
};

export type SignInProps<Name extends keyof SignInRoutes> =
  NativeStackScreenProps<SignInRoutes, Name>;
