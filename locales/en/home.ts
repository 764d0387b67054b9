export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  greetingNamed: '{{greeting}}, {{name}}',
  figures: {
    daysToMeeting_one: 'Day to meeting',
    daysToMeeting_other: 'Days to meeting',
    nextMeeting: 'Next meeting',
    today: 'Today',
    open: 'Open actions',
    overdue: 'Overdue',
    unknown: '–',
  },
  rsvp: {
    title: 'Will you attend?',
    open: '{{title}}, {{date}}',
    closes: '{{title}}. Please answer by {{date}}.',
  },
  next: {
    title: 'Next meeting',
    underWay: 'In progress',
    today: 'Today',
    inDays_one: 'Tomorrow',
    inDays_other: 'In {{count}} days',
    none: 'No meeting is coming up',
    noneHint: 'The next one appears here once it is published.',
  },
  due: {
    title: 'Due within {{count}} days',
    none: 'No action items are due',
  },
  shortcuts: {
    title: 'Shortcuts',
    meeting: 'Plan a meeting',
    upload: 'Add papers',
    actionItem: 'Assign action',
    invite: 'Invite people',
    surveys: 'Run a survey',
    engagement: 'Engagement',
  },
  setUp: {
    title: 'Get your board ready',
    progress: '{{done}} of {{all}} steps done',
    people: {
      title: 'Invite your directors',
      detail: 'Each gets an email with a code to join.',
    },
    meeting: {
      title: 'Schedule the first meeting',
      detail: 'Set the date, then build its agenda.',
    },
    papers: {
      title: 'Add the first papers',
      detail: 'Directors can read and annotate them offline.',
    },
  },
  allBoards: {
    title: 'All my boards',
    subtitle: 'Meetings and action items',
    private:
      'Only you see this list: no board learns of your others. Times are in your local time.',
    clashes: '{{count}} of your meetings clash.',
    clash: 'Clash',
    clashesWith: 'Overlaps {{title}} ({{board}})',
    declined: 'Declined',
    overdue: 'Overdue',
    actionItem: 'Action item',
    empty: 'Nothing is coming up',
    emptyHint:
      'Meetings and your open action items from every board appear here.',
  },
};
