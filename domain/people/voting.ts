import type { Role } from './records';

/** Members vote unless marked otherwise, administrators only if marked, and leaders never. */
export const votesAs = (role: Role, marked = role === 'member'): boolean =>
  role !== 'leader' && marked;
