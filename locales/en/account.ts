export const account = {
  audit: {},
  mailFooter:
    '{{board}}, {{company}}\nOpen Gavelbook for the details, or to choose which mail you get.',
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
