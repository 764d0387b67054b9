export const decisions = {
  resolution: 'Resolution',
  written: 'Written resolution',
  number: 'Resolution {{number}}',
  closes: 'Closes {{time}}',
  closed: 'Closed {{time}}',
  recused: 'Recused',
  reissue: 'Reissue',
  seeReissue: 'See the reissued resolution',
  tally_one: '{{for}} for, {{against}} against, {{count}} abstention',
  tally_other: '{{for}} for, {{against}} against, {{count}} abstentions',
  share: '{{percent}}% of votes cast are in favour',
  noVotesCast: 'No votes cast for or against',
  withdrawnNote:
    'This resolution was withdrawn. Nothing was decided, and its votes do not count.',
  voterLeftNote:
    'Someone who could vote when this opened no longer can. Withdraw and reissue it to put it to today’s voters.',
  presence: {
    present: 'Present',
    remote: 'Remote',
    apologies: 'Apologies',
    absent: 'Absent',
    unmarked: 'Not marked',
  },
  choices: { for: 'For', against: 'Against', abstain: 'Abstain' },
  cast: { for: 'For', against: 'Against', abstain: 'Abstained' },
  thresholds: {
    majority: 'Simple majority',
    twoThirds: 'Two thirds',
    unanimous: 'Unanimous',
  },
  rules: {
    majority:
      'Needs more votes for than against. Abstentions are not votes cast.',
    twoThirds:
      'Needs at least two thirds of the votes cast. Abstentions are not votes cast.',
    unanimous:
      'Needs every vote cast to be in favour. Abstentions are not votes cast.',
    unanimousInWriting:
      'Needs every voter to vote for it. An abstention or a missing answer defeats it.',
  },
  outcomes: {
    carried: 'Carried',
    notCarried: 'Not carried',
    tied: 'Tied, not carried',
    noQuorum: 'No quorum',
  },
  bars: {
    recused: 'You are recused from this business, so you cannot vote on it.',
    notVoter: 'You are not one of the voters on this resolution.',
    notPresent:
      'Only those at the meeting can vote. Ask the secretary to mark you present.',
  },
  statuses: {
    draft: 'Draft',
    open: 'Open',
    counting: 'Being counted',
    withdrawn: 'Withdrawn',
  },
  quorum: {
    title: 'Quorum',
    turnout_one:
      'Taking part: {{counted}} of {{count}} voter. The quorum is {{quorum}}.',
    turnout_other:
      'Taking part: {{counted}} of {{count}} voters. The quorum is {{quorum}}.',
    byRsvp: {
      title: 'By RSVP',
      count_one: '{{count}} voter said yes, {{needed}} needed',
      count_other: '{{count}} voters said yes, {{needed}} needed',
      met: 'Expected',
      short: 'Not yet',
    },
    inRoom: {
      title: 'In the room',
      count_one: '{{count}} voter present, {{needed}} needed',
      count_other: '{{count}} voters present, {{needed}} needed',
      met: 'Quorate',
      short: 'No quorum',
    },
    forItem: {
      title: 'Quorum for this item',
      count_one: '{{count}} voter present and not recused, {{needed}} needed',
      count_other:
        '{{count}} voters present and not recused, {{needed}} needed',
      met: 'Quorate',
      short: 'No quorum',
    },
  },
  rollCall: {
    title: 'Roll call',
    take: 'Take the roll call',
    save: 'Save roll call',
    notTaken: 'Not taken yet',
    empty: 'Nobody is invited to this meeting',
    fromRsvps: 'Fill in from RSVPs',
    restPresent: 'Mark the rest present',
    voter: 'Voting',
    nonVoter: 'Not voting',
    rsvp: {
      yes: 'Said yes',
      no: 'Said no',
      maybe: 'Said maybe',
      pending: 'No RSVP',
      uninvited: 'Not invited',
    },
  },
  list: {
    title: 'Resolutions',
    search: 'Search by words or number',
    filter: 'Show',
    issued: 'Put to a vote',
    drafts: 'Drafts',
    open: 'Open for voting',
    register: 'Register',
    empty: { issued: 'No resolutions yet', drafts: 'No drafts' },
    emptyHint:
      'An administrator puts a resolution on an agenda item, or in writing between meetings.',
  },
  onItem: {
    title: 'Resolutions',
    add: 'Add resolution',
    empty: 'No resolution',
    emptyHint: 'Add one if this item needs a vote.',
  },
  editor: {
    create: 'New resolution',
    edit: 'Edit resolution',
    title: 'Title',
    text: 'Wording',
    textStart: 'That the board…',
    papers: 'Papers',
    vote: 'The vote',
    threshold: 'Majority',
    body: 'Decided by',
    deadline: 'Deadline',
    deadlineHint: 'In {{zone}} time. Voting closes by itself then.',
  },
  draft: {
    note: 'Only administrators see a draft.',
    open: 'Open the vote',
    openQuestion: 'Open the vote?',
    openMessage:
      'This fixes the wording, the versions of its papers and who may vote, and tells the voters.',
    deleteQuestion: 'Delete this draft?',
    deleteMessage: 'Its wording cannot be brought back.',
    short_one:
      '{{count}} voter can take part and the quorum is {{needed}}, so this cannot be carried.',
    short_other:
      '{{count}} voters can take part and the quorum is {{needed}}, so this cannot be carried.',
    unreadable: 'Some of the voters cannot open “{{title}}”.',
  },
  open: {
    awaited_zero: 'Everyone who can vote has voted.',
    awaited_one: '{{count}} person has not voted yet.',
    awaited_other: '{{count}} people have not voted yet.',
    close: 'Close the vote',
    closeQuestion: 'Close the vote?',
    closeMessage:
      '{{progress}} The outcome is final. As the votes stand, it will be:\n\n{{result}}',
    remind: 'Remind',
    remindMessage: 'It goes to those who have not voted.',
    withdraw: 'Withdraw',
    withdrawQuestion: 'Withdraw this resolution?',
    withdrawMessage:
      'Nothing is decided, and the votes cast so far do not count. You can then reissue it for a new vote.',
  },
  myVote: {
    label: 'Your vote',
    waiting:
      'Votes are recorded by name. You can change yours until the close.',
    sending: 'Sending your vote. It counts once it is ticked.',
    counted: 'Your vote is recorded. You can change it until the close.',
    byHand: 'Recorded from a show of hands. Tap to cast your own vote instead.',
    offline: 'Voting needs a connection.',
  },
  votes: {
    title: 'Votes',
    waiting: 'Waiting',
    none: 'No vote',
    byHand: 'By show of hands',
  },
  hands: {
    title: 'Show of hands',
    note: 'Each person is told what you record, and a vote that they cast themselves always stands. Tap a choice again to clear it.',
    restFor: 'Mark the rest in favour',
    ownVote: 'Cast their own vote',
    empty: 'Nobody can vote now',
    save: 'Record votes',
    saved_zero: 'Votes recorded',
    saved_one:
      'Recorded. {{count}} person had cast their own vote, which stands.',
    saved_other:
      'Recorded. {{count}} people had cast their own votes, which stand.',
  },
  papers: {
    superseded: 'This is the version put to the vote. There is a newer one.',
    closed: 'Closed to you by a recusal',
  },
  waiting: {
    title: 'Your vote is needed',
    until: '{{title}}\nCloses {{time}}',
    more: 'More resolutions are waiting for your vote.',
  },
  declarations: {
    declare: 'Declare a conflict',
    save: 'Save declaration',
    empty: 'No interests declared',
    noted: 'Takes part',
    person: 'Person',
    fromRegister: 'From the register of interests',
    natureHint: 'Everyone who can see this business can read it.',
    stepAside: 'Recuse from this business',
    stepAsideHint:
      'No vote, papers or discussion, and not counted in its quorum. Turn off to note the interest only.',
    recuse: 'Recuse',
    recuseSelf: 'Recuse yourself?',
    recuseOther: 'Recuse {{name}}?',
    recuseMessage:
      'A vote already cast on an open resolution is discarded, and the papers and discussion close, except to administrators. Only an administrator can undo this.',
    youAreRecused: 'You are recused',
    asMember:
      'You cannot vote on this business or open its papers and discussion, and you do not count towards its quorum.',
    asAdmin:
      'You cannot vote on this business, and you do not count towards its quorum. As an administrator, you can still open every document.',
    adminNote: 'As an administrator, they can still open every document.',
    remove: 'Remove',
    removeOf: 'Remove the declaration of {{name}}',
    removeQuestion: 'Remove this declaration?',
    removeMessage:
      'Do this only if it was made in error. {{name}} can then open this business and vote on it like anyone else.',
  },
  interests: {
    title: 'Interests',
    whose: 'Whose interests',
    mine: 'Mine',
    everyone: 'Whole board',
    search: 'Search interests',
    note: 'You and this board’s administrators see your register. When an interest touches an agenda item or a resolution, declare it there.',
    empty: 'No interests registered',
    emptyHint:
      'Directorships, shareholdings, employment and close family ties belong here.',
    add: 'Add an interest',
    edit: 'Edit interest',
    organisation: 'Organisation',
    nature: 'Nature of the interest',
    natureHint: 'Such as non-executive director, or holds 2% of the shares.',
    since: 'From (optional)',
    until: 'Until (optional)',
    sinceDay: 'From {{day}}',
    untilDay: 'Until {{day}}',
    deleteQuestion: 'Delete this interest?',
    deleteMessage:
      'It leaves your register for good. If it has ended, you can give it an end date instead.',
  },
  export: {
    action: 'Share or print the register',
    title: 'Register of decisions',
    subtitle_one: '{{board}}: {{count}} decision, as of {{day}}',
    subtitle_other: '{{board}}: {{count}} decisions, as of {{day}}',
    unprintable:
      'Characters that this typeface lacks are printed as their Unicode numbers in square brackets. The spreadsheet export keeps them.',
    pdf: 'PDF, to print or send',
    csv: 'Spreadsheet (CSV)',
    number: 'Number',
    date: 'Date',
    occasion: 'Occasion',
    outcome: 'Outcome',
  },
  notices: {
    opened: 'Your vote is needed: {{title}}',
    reminder: 'Reminder to vote: {{title}}',
    voteBy: 'Read the written resolution and vote by {{time}}.',
    voteNow: 'Voting is open in the meeting.',
    withdrawn: 'Withdrawn: {{title}}',
    voterLeft: 'A voter has left: {{title}}',
    hand: 'Show of hands: {{title}}',
    hands: {
      for: 'The secretary recorded you as voting for. If that is wrong, cast your own vote before the close.',
      against:
        'The secretary recorded you as voting against. If that is wrong, cast your own vote before the close.',
      abstain:
        'The secretary recorded you as abstaining. If that is wrong, cast your own vote before the close.',
      cleared: 'The secretary cleared the vote that was recorded for you.',
    },
    declared: 'Interest declared: {{title}}',
    recused: '{{name}} is recused from this business.',
    noted: '{{name}} has an interest in this business, and still takes part.',
  },
  errors: {
    choice: 'Choose for, against or abstain.',
    presence: 'Choose present, remote, apologies or absent.',
    threshold: 'Choose a simple majority, two thirds or unanimous.',
    fixed: 'Voting has opened, so this resolution can no longer be changed.',
    notOpen: {
      draft: 'Voting has not opened yet.',
      open: 'The deadline has passed, so voting is closed.',
      decided: 'Voting has closed, and the outcome is final.',
      withdrawn: 'This resolution was withdrawn.',
    },
    noDeadline: 'A written resolution needs a deadline.',
    deadlinePassed: 'The deadline has passed. Choose one in the future.',
    meetingOver:
      'This meeting is over. Use a written resolution, or the next meeting.',
    meetingNotRunning:
      'The vote can open only while the meeting is in progress.',
    rollCallFirst: 'Take the roll call before opening a vote.',
    nobodyMarked: 'Mark at least one person first.',
    noRollCall: 'A draft or cancelled meeting has no roll call.',
    noVoters:
      'Nobody can vote on this: there are no voters, or all are recused.',
    paperHidden:
      'Voters cannot read “{{title}}”: it is withdrawn, or belongs to a draft meeting. Remove it from the resolution first.',
    handsInWriting: 'A show of hands can be recorded only in a meeting.',
    handNotInRoom:
      'A show of hands counts only voters who are present and not recused.',
    withdrawFirst: 'Only a withdrawn resolution can be reissued.',
    voteStillOpen: 'Close or withdraw the vote on “{{title}}” first.',
    itemHasVotes: 'This item was put to a vote, so it stays on the agenda.',
    minutesApproved:
      'The minutes are approved, so this meeting’s record can no longer change.',
    recusalStands:
      'This recusal stands until an administrator removes the declaration.',
    recusalInUse:
      'A vote that is open or decided rests on this recusal, so it cannot be removed.',
    endsBeforeStart: 'The end cannot be before the start.',
    tooManyInterests: 'A register holds at most {{max}} interests.',
  },
  audit: {
    takeRollCall: 'Took a roll call',
    saveResolution: 'Saved a draft resolution',
    deleteResolution: 'Deleted a draft resolution',
    openVote: 'Opened a vote',
    castVote: 'Voted on a resolution',
    recordHands: 'Recorded a show of hands',
    remindVoters: 'Reminded voters',
    closeVote: 'Closed a vote',
    withdrawResolution: 'Withdrew a resolution',
    reissueResolution: 'Reissued a resolution',
    exportRegister: 'Exported the register of decisions',
    declareConflict: 'Recorded a declaration of interest',
    removeDeclaration: 'Removed a declaration of interest',
    saveInterest: 'Updated their register of interests',
    deleteInterest: 'Deleted an entry from their register of interests',
  },
};
