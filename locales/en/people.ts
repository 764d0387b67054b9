import { signInText } from './signIn';

export const people = {
  ...signInText,
  audit: {
    createBoard: 'Created the board',
    updateBoard: 'Changed the board’s details',
    invite: 'Sent invitations',
    resendInvitation: 'Resent an invitation',
    revokeInvitation: 'Revoked an invitation',
    joinBoard: 'Joined the board',
    updateMember: 'Changed a membership',
    removeMember: 'Removed a person from the board',
    endMemberSignIns: 'Ended a person’s sign-ins',
    leaveBoard: 'Left the board',
    saveCommittee: 'Saved a committee',
    deleteCommittee: 'Deleted a committee',
  },
  asRole: {
    admin: 'an administrator',
    member: 'a member',
    leader: 'a company leader',
  },
  roleHints: {
    admin: 'Runs the board, and sees every paper.',
    member: 'Reads the papers of the board and of their own committees.',
    leader:
      'An executive who does not vote. Reads only what they present, their committees’ papers and those marked for leaders.',
  },
  fields: {
    role: 'Role',
    title: 'Title',
    titleExample: 'Such as Non-executive Director',
    quorum: 'Quorum',
    quorumHint:
      'How many voters must take part. Leave it empty for a majority.',
    majority: 'Majority',
  },
  switcher: {
    title: 'Your boards',
    empty: 'You are not on any board yet. Ask your secretary for an invite.',
    current: 'Current',
    allBoards: 'All my boards',
    allBoardsHint: 'Meetings and action items in one list',
    join: 'Join a board',
    joinHint: 'Enter the code from your invitation',
    createHint: 'For a subsidiary or a trust',
    locked_one: 'A board is locked on this device',
    locked_other: '{{count}} boards are locked on this device',
    lockedHint:
      'An administrator ended your sign-ins, as is done for a lost phone. You are still a member.',
    signInAgain: 'Sign in again',
  },
  board: {
    edit: 'Board details',
    create: 'New board',
    createAction: 'Create board',
    createHint:
      'You become its administrator. It shares no people or papers with your other boards.',
    created: 'Board created',
    name: 'Board name',
    company: 'Company',
    timeZone: 'Time zone',
    rules: 'Meetings and papers',
    watermark: 'Watermark papers',
    watermarkHint: 'Shows the reader’s name and the date across each page.',
  },
  directory: {
    title: 'Directory',
    search: 'Search by name',
    count_one: '{{count}} person',
    count_other: '{{count}} people',
    seats: 'Sits on {{names}}',
    noMatchHint: 'Check the spelling, or try part of the name.',
  },
  members: {
    title: 'Members',
    filter: 'Show',
    onBoard: 'On the board',
    invited: 'Invited',
  },
  invitations: {
    empty: 'No invitations are waiting',
    emptyHint: 'People you invite stay here until they join.',
    sent: '{{role}} · sent {{date}}',
    expired: 'Expired',
    resend: 'Resend invitation',
    resent: 'A new code is on its way',
    revoke: 'Revoke invitation',
    revokeQuestion: 'Revoke this invitation?',
    revokeMessage: 'The code sent to {{email}} stops working.',
    revokeAction: 'Revoke',
    revoked: 'Invitation revoked',
  },
  invite: {
    title: 'Invite people',
    list: 'Email addresses',
    listExample: 'Ann Lee <ann@company.com>, raj@company.com',
    listHint: 'Type them, or paste from an email or a spreadsheet.',
    understood_one: '{{count}} person to invite',
    understood_other: '{{count}} people to invite',
    again: 'Already invited; this replaces that invitation',
    repeats_one: '{{count}} repeated address is invited once.',
    repeats_other: '{{count}} repeated addresses are invited once.',
    malformed: 'Correct before sending',
    leftOut: 'Left out, as there is no address',
    andMore: 'and {{count}} more',
    send_zero: 'Send invitations',
    send_one: 'Send invitation',
    send_other: 'Send {{count}} invitations',
    sent_one: 'Invitation sent.',
    sent_other: '{{count}} invitations sent.',
    alreadyOnBoard: '{{sent}} Already on the board:\n{{addresses}}',
  },
  person: {
    voting: '{{role}}, votes',
    notVoting: '{{role}}, does not vote',
    votes: 'Has a vote',
    noVote: 'Does not vote',
    votesHint: 'Counts towards the quorum, and votes on resolutions.',
    contact: 'Contact',
    mail: 'Send an email',
    call: 'Call',
    private: 'Contact details are private',
    privateHint: 'Each person chooses in Settings whether to show them.',
    noApp: 'No app on this device can do that.',
    noSeats: 'No committee seats',
    membership: 'Membership',
    edit: 'Change role or title',
  },
  endSignIns: {
    action: 'End sign-ins',
    hint: 'For a lost or stolen device',
    question: 'End the sign-ins of {{name}}?',
    message:
      'Their devices lose this board at once, and erase its papers when next online. They stay on the board and can sign in again.',
    confirm: 'End sign-ins',
    done: 'The sign-ins of {{name}} have ended',
  },
  remove: {
    action: 'Remove from board',
    question: 'Remove {{name}}?',
    message:
      'They lose this board and their committee seats at once, and their devices erase its papers when next online. Coming back takes a new invitation.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  leave: {
    action: 'Leave this board',
    question: 'Leave this board?',
    message:
      'You lose its papers, your notes on them and your committee seats. Coming back takes a new invitation.',
    confirm: 'Leave',
    done: 'You have left the board',
  },
  committees: {
    title: 'Committees',
    one: 'Committee',
    empty: 'No committees yet',
    emptyHint:
      'A committee has its own meetings and papers. Administrators set them up.',
    create: 'New committee',
    edit: 'Edit committee',
    name: 'Name',
    seats: 'Seats',
    members: 'Members',
    membersHint:
      'A seat opens the committee’s papers at once, and losing it closes them.',
    voters: 'Voters',
    chair: 'Chair',
    noChair: 'No chair',
    chairedBy: 'Chaired by {{name}}',
    yours: 'Your seat',
    noMembers: 'Nobody has a seat yet',
    delete: 'Delete committee',
    deleteQuestion: 'Delete {{name}}?',
    deleteMessage: 'Its members lose their seats and stay on the board.',
    deleted: 'Committee deleted',
  },
  notices: {
    joined: '{{name}} joined the board',
    signInsEnded: 'An administrator ended your sign-ins',
    signInAgain:
      'Devices that were signed in have lost this board. Sign out and in again on each one that you still have.',
  },
  errors: {
    lastAdministrator:
      '{{board}} needs an administrator. Name another one first.',
    shortPassword: 'Use at least {{min}} characters.',
    codeLength: 'Enter the {{digits}} digits from the email.',
    wrongCode:
      'That code is wrong, used, expired or was tried too often. Check the latest email, or ask for a new code.',
    tooManyTries:
      'Too many wrong codes were tried for this address. Try again in a day.',
    tooManyCodes:
      'Too many codes were asked for. Use the latest email, or try again in a day.',
    hasAccount:
      'This address already has an account. Sign in, and enter the code under “Join a board”.',
    beingDeleted:
      'This account is being deleted. Ask for a new invitation once that is done.',
    tooManyBoards:
      'A person can be on at most {{max}} boards. Leave one first.',
    allOnBoard_one: 'This person is already on the board.',
    allOnBoard_other: 'These people are all on the board already.',
    noAddress: 'There is no email address in this text.',
    malformedAddress:
      '“{{text}}” is not an email address. Correct or remove it.',
    tooManyInvitees: 'Invite at most {{max}} people at a time.',
    chairWithoutSeat:
      'The chair needs a seat. Choose one of the members, or no chair.',
    quorumAboveSeats: 'The quorum cannot be more than the number of members.',
    committeeExists: 'The board already has a committee of this name.',
    tooManyCommittees: 'A board can have at most {{max}} committees.',
    tooManySeats:
      '{{name}} already sits on {{max}} committees, which is the most.',
    committeeInUse:
      '{{name}} cannot be deleted while papers, meetings or other business are restricted to it.',
  },
  command: {
    usage: `Creates a board and mails an invitation to its first administrator.
For a board that has lost all of its administrators, it invites a new one.

  npm run board:create -- --board "Main Board" --company "Acme plc" \\
    --time-zone Europe/London --admin secretary@acme.example

GCLOUD_PROJECT names the Firebase project, whose functions must be running.`,
    timeZone: 'Give a time zone such as Europe/London or America/New_York.',
    exists:
      '{{companyName}} already has the board {{name}}. Its administrators invite people in the app.',
    created:
      '{{board}} is ready in the project {{project}}. An invitation is on its way to {{admin}}.',
    recovered:
      '{{board}} exists in the project {{project}}, but has no administrator. An invitation to all of its records is on its way to {{admin}}.',
  },
};
