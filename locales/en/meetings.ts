export const meetings = {
  meeting: 'Meeting',
  status: {
    draft: 'Draft',
    scheduled: 'Scheduled',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  time: {
    hours: '{{start}}–{{end}}',
    days: '{{start}} until {{end}}',
    oneZone: '{{hours}} {{place}} time',
    twoZones: '{{hours}} ({{there}} {{place}})',
    whole: '{{day}}, {{hours}}',
  },
  news: {
    invited: {
      subject: 'Invitation: {{title}}',
      opening: 'You are invited to “{{title}}”.',
    },
    moved: {
      subject: 'New time: {{title}}',
      opening:
        '“{{title}}” has a new time. Any answer that you gave still stands.',
    },
    askedAgain: {
      subject: 'Please answer again: {{title}}',
      opening: '“{{title}}” has moved, so earlier answers no longer count.',
    },
    updated: {
      subject: 'Updated: {{title}}',
      opening: 'The details of “{{title}}” have changed.',
    },
    cancelled: {
      subject: 'Cancelled: {{title}}',
      opening: '“{{title}}” is cancelled.',
    },
    uninvited: {
      subject: 'An invitation was withdrawn',
      opening: 'You are no longer expected at this meeting.',
    },
    reminder: {
      subject: 'Will you attend? {{title}}',
      opening: 'You have not yet said whether you will attend “{{title}}”.',
    },
  },
  mail: {
    when: 'When: {{when}}',
    where: 'Where: {{location}}',
    video: 'Video link: {{link}}',
    answerBy: 'Please answer in Gavelbook by {{deadline}}.',
  },
  errors: {
    endsFirst: 'The end must be after the start.',
    tooLong: 'A meeting lasts at most {{max}} days.',
    deadlineAfterStart: 'The RSVP deadline cannot be after the start.',
    deadlinePassed:
      'The RSVP deadline has passed, so nobody could answer. Choose a later one.',
    videoUrl: 'Enter a web link such as https://meet.example.com/board.',
    nobodyInvited: 'Invite at least one person.',
    fixedOnceStarted:
      'The meeting has started, so its start and its committee cannot change.',
    rsvpClosed: 'RSVPs for this meeting are closed.',
    minutesApproved:
      'The minutes are approved, so the agenda can no longer change.',
    agendaFull: 'An agenda has at most {{max}} items.',
    notDeferred: 'That item is no longer waiting for a meeting.',
    state: {
      draft: 'This meeting is still a draft. Publish it first.',
      scheduled: 'This meeting is published and has not started yet.',
      in_progress: 'This meeting has already started.',
      completed: 'This meeting has ended.',
      cancelled: 'This meeting was cancelled.',
    },
  },
  audit: {
    createMeeting: 'Created a meeting',
    editMeeting: 'Edited a meeting',
    publishMeeting: 'Published a meeting',
    startMeeting: 'Started a meeting',
    endMeeting: 'Ended a meeting',
    cancelMeeting: 'Cancelled a meeting',
    setRsvp: 'Changed an RSVP',
    remindAttendees: 'Sent an RSVP reminder',
    addAgendaItem: 'Added an agenda item',
    editAgendaItem: 'Edited an agenda item',
    deleteAgendaItem: 'Deleted an agenda item',
    moveAgendaItem: 'Moved an agenda item',
    setAgendaStatus: 'Changed an agenda item’s status',
    carryAgendaItem: 'Brought a deferred item to a meeting',
  },
};
