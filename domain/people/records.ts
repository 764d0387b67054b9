import type { SignInLimit } from '../account/records';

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

export interface PeopleCollections {
  boards: Board;
  memberships: Membership;
  committees: Committee;
  directory: DirectoryCard;
}
