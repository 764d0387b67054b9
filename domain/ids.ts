import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

export function newId(): string {
  return bytesToHex(randomBytes(12));
}

/** Short, so that MAX_BOARDS_PER_PERSON of them fit a token's 1,000 bytes of claims. */
export function newBoardId(): string {
  return bytesToHex(randomBytes(5));
}

export const MAX_BOARDS_PER_PERSON = 70;

/** The id of a person's membership and directory card on a board. */
export function membershipId(boardId: string, userId: string): string {
  return `${boardId}_${userId}`;
}
