export const account = {
  audit: {},
  mailFooter:
    '{{board}}, {{company}}\nOpen Gavelbook for the details, or to choose which mail you get.',
  unreadTag: '{{shown}} new',
  more: {
    board: 'This board',
    directory: 'Directory',
    resolutions: 'Resolutions',
    surveys: 'Surveys',
    announcements: 'Announcements',
    interests: 'Interests',
    administration: 'Administration',
    members: 'Members',
    committees: 'Committees',
    engagement: 'Engagement',
    boardDetails: 'Board details',
    you: 'Your account',
    boards: 'Your boards',
    version: 'Gavelbook {{version}}',
  },
  inbox: { title: 'Notifications' },
  settings: { title: 'Settings' },
  auditLog: { title: 'Audit log' },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message: 'Your saved papers will be removed from this device.',
    unsent_one:
      'One change has not been sent yet. Signing out now discards it.',
    unsent_other:
      '{{count}} changes have not been sent yet. Signing out now discards them.',
  },
};
