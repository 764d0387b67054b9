export const discussion = {
  audit: {
    postAnnouncement: 'Posted an announcement',
    deleteAnnouncement: 'Deleted an announcement',
  },
  title: 'Discussion',
  minutesOf: 'Minutes: {{title}}',
  start: 'Ask a question or leave a comment',
  empty: 'No comments yet',
  seenBy: {
    document: 'Everyone who can open this paper can read the discussion.',
    agendaItem:
      'Everyone who can see this item can read the discussion, unless they are recused.',
    resolution:
      'Everyone who can see this resolution can read the discussion, unless they are recused.',
    minutes:
      'Everyone who can see the meeting can read the discussion once the minutes are circulated.',
  },
  recused: {
    title: 'This discussion is closed to you',
    hint: 'You are recused from this business.',
  },
  showEarlier: 'Show earlier comments',
  newFromHere: 'New comments',
  edited: '{{time}} · edited',
  commentActions: 'Edit or delete your comment of {{time}}',
  yourComment: 'Your comment',
  placeholder: 'Comment, or @ to mention',
  send: 'Send',
  mention: 'Mention {{name}}',
  notTold: '{{names}} cannot open this discussion, and will not be told.',
  editing: 'Editing your comment',
  stopEditing: 'Stop editing',
  tooManyMentions: 'Use at most {{max}} mentions in one comment.',
  remove: {
    title: 'Delete this comment?',
    message: 'It is removed for everyone. This cannot be undone.',
  },
  notices: {
    mentioned: '{{name}} mentioned you',
    commented: '{{name}} commented',
    body: 'In the discussion of “{{title}}”.',
  },
  announcements: {
    title: 'Announcements',
    empty: 'No announcements yet',
    emptyHint: 'Messages to the board and its committees appear here.',
    add: 'New announcement',
    new: 'New',
    to: 'To',
    toHint:
      'They are told in the app and by email. Administrators see every announcement.',
    subject: 'Subject',
    message: 'Message',
    post: 'Post announcement',
    posted: 'Announcement posted',
    toBoard: 'An announcement to the whole board.',
    toCommittee: 'An announcement to {{name}}.',
    removeLabel: 'Delete “{{title}}”',
    remove: {
      title: 'Delete this announcement?',
      message:
        'It is removed for everyone. Email that was already sent cannot be called back.',
    },
  },
};
