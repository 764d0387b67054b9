export const decisions = {
  number: 'Resolution {{number}}',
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
  },
  choices: { for: 'For', against: 'Against', abstain: 'Abstain' },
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
  quorum: {
    inRoom_one: '{{count}} voter present, {{needed}} needed',
    inRoom_other: '{{count}} voters present, {{needed}} needed',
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
    deadlinePassed: 'The deadline has passed. Choose one in the future.',
    meetingOver:
      'This meeting is over. Use a written resolution, or the next meeting.',
    meetingNotRunning:
      'The vote can open only while the meeting is in progress.',
    rollCallFirst: 'Take the roll call before opening a vote.',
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
    declareConflict: 'Recorded a declaration of interest',
    removeDeclaration: 'Removed a declaration of interest',
    saveInterest: 'Updated their register of interests',
    deleteInterest: 'Deleted an entry from their register of interests',
  },
};
