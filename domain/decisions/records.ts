import type { Day, Instant } from '../time';

export const PRESENCES = ['present', 'remote', 'apologies', 'absent'] as const;
export type Presence = (typeof PRESENCES)[number];

export const THRESHOLDS = ['majority', 'twoThirds', 'unanimous'] as const;
export type Threshold = (typeof THRESHOLDS)[number];

export const CHOICES = ['for', 'against', 'abstain'] as const;
export type Choice = (typeof CHOICES)[number];
export type Tally = Record<Choice, number>;

export type Outcome = 'carried' | 'notCarried' | 'tied' | 'noQuorum';

/** The voters of a board or committee at one moment, and how many of them make a quorum. */
export interface Electorate {
  voterIds: string[];
  quorum: number;
}

/** Its id is the meeting's. It keeps the voters of its day, whoever joins or leaves later. */
export interface RollCall extends Electorate {
  id: string;
  boardId: string;
  presence: Record<string, Presence>;
}

export interface Count {
  tally: Tally;
  /** Voters who are not recused. */
  eligible: number;
  /** Those of them who count towards the quorum. */
  counted: number;
  outcome: Outcome;
}

export interface Result extends Count {
  /** Voters who stood recused at the close. */
  recusedIds: string[];
}

export interface AttachedVersion {
  documentId: string;
  versionId: string;
  version: number;
}

/** Its electorate and `versions` are empty in a draft, and fixed when the vote opens. */
export interface Resolution extends Electorate {
  id: string;
  boardId: string;
  /** Null when the whole board decides. */
  committeeId: string | null;
  /** Both null for a written resolution between meetings. */
  meetingId: string | null;
  agendaItemId: string | null;
  title: string;
  text: string;
  documentIds: string[];
  versions: AttachedVersion[];
  threshold: Threshold;
  /** Only a written resolution has one. */
  deadline: Instant | null;
  status: 'draft' | 'open' | 'decided' | 'withdrawn';
  /** Its place in the board's register. Like `result`, it is set once, when decided. */
  number: number | null;
  result: Result | null;
  /** The withdrawn resolution that it reissues. */
  replacesId: string | null;
  audience: string[];
  recusedUserIds: string[];
  createdAt: Instant;
  openedAt: Instant | null;
  /** When it was decided or withdrawn. */
  closedAt: Instant | null;
}

export type Decision = Resolution & {
  number: number;
  result: Result;
  closedAt: Instant;
};

/** Its id is `<resolutionId>_<userId>`. Each has a record of its own, so voters never wait for each other. */
export interface Vote {
  id: string;
  boardId: string;
  resolutionId: string;
  userId: string;
  /** Null while an open vote waits for this person. */
  choice: Choice | null;
  /** The administrator who recorded it from a show of hands. */
  recordedBy: string | null;
  castAt: Instant | null;
}

export interface DeclarationSubject {
  subjectType: 'agendaItem' | 'resolution';
  subjectId: string;
}

/** An interest in one piece of business. Its id is `<agendaItemId or resolutionId>_<userId>`. */
export interface Declaration {
  id: string;
  boardId: string;
  userId: string;
  meetingId: string | null;
  agendaItemId: string | null;
  /** Set only for a written resolution. */
  resolutionId: string | null;
  nature: string;
  /** False when the interest is noted and the person still takes part. */
  recused: boolean;
  recordedBy: string;
  declaredAt: Instant;
}

/** One entry in a person's standing register of interests. */
export interface Interest {
  id: string;
  boardId: string;
  userId: string;
  organisation: string;
  nature: string;
  since: Day | null;
  until: Day | null;
  updatedAt: Instant;
}

/** Its id is the board's. */
export interface RegisterCounter {
  id: string;
  lastNumber: number;
}

export interface DecisionCollections {
  rollCalls: RollCall;
  resolutions: Resolution;
  votes: Vote;
  declarations: Declaration;
  interests: Interest;
  registerCounters: RegisterCounter;
}
