import type { SignInLimit } from '../account/records';
import type { Instant } from '../time';

export const ROLES = ['admin', 'member', 'leader'] as const;
export type Role = (typeof ROLES)[number];

export interface Board {
  id: string;
  name: string;
  companyName: string;
  timeZone: string;
  watermark: boolean;
  /** Voters needed; null means a majority. */
  quorum: number | null;
}

export interface Membership extends SignInLimit {
  id: string;
  boardId: string;
  userId: string;
  role: Role;
  title: string;
  status: 'invited' | 'active' | 'removed';
  votes: boolean;
  committeeIds: string[];
  grants: string[];
}

export interface CommitteeSeat {
  userId: string;
  seatRole: 'chair' | 'member';
}

export interface Committee {
  id: string;
  boardId: string;
  name: string;
  chairUserId: string | null;
  seats: CommitteeSeat[];
  /** Voters needed; null means a majority. */
  quorum: number | null;
}

/** What colleagues may know of a person. It outlives a removal, so old records keep their names. */
export interface DirectoryCard extends Omit<Membership, keyof SignInLimit> {
  /** Null once the person has asked for deletion. */
  fullName: string | null;
  photoKey: string | null;
  email: string | null;
  phone: string | null;
}

/** Stands for the membership of someone who has not joined yet, and may have no account. */
export interface Invitation {
  id: string;
  boardId: string;
  email: string;
  /** As the administrator pasted it; the person confirms it on joining. */
  fullName: string | null;
  role: Role;
  title: string;
  sentAt: Instant;
  expiresAt: Instant;
}

export const CODE_PURPOSES = ['join', 'reset'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

/** A joining code has the id of its invitation. */
export interface MailedCode {
  id: string;
  purpose: CodePurpose;
  addressKey: string;
  /** Names the latest request, so that the mail of an earlier one is not sent. */
  issueId: string;
  /** Null until the job that mails the code has made it. */
  hash: string | null;
  wrongTries: number;
  expiresAt: Instant;
}

/** What an address has used of its day's allowance, across all of its codes. Its id is the address key. */
export interface CodeAllowance {
  id: string;
  wrongTries: number;
  requests: number;
  expiresAt: Instant;
}

export interface PeopleCollections {
  boards: Board;
  memberships: Membership;
  committees: Committee;
  directory: DirectoryCard;
  invitations: Invitation;
  codes: MailedCode;
  codeAllowances: CodeAllowance;
}
