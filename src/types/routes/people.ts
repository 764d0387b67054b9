export type PeopleRoutes = {
  BoardSwitcher: undefined;
  Directory: undefined;
  Person: { userId: string };
  Members: undefined;
  Invite: undefined;
  Committees: undefined;
  BoardEditor: { creating: boolean };
};

export type SignInRoutes = { SignIn: undefined };
