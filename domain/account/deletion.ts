import type { DirectoryCard } from '../people/records';

export const DELETION_DAYS = 30;
/** How long a request waits for a successor, leaving days to spare for retries. */
export const SUCCESSOR_WAIT_DAYS = 25;

/**
 * Those from whom a board's last administrator must choose the next. Empty when the
 * board has another administrator, or nobody else. A card without a name is leaving too.
 */
export function successorsFor(
  userId: string,
  cards: DirectoryCard[],
): DirectoryCard[] {
  const active = cards.filter(({ status }) => status === 'active');
  const others = active.filter(
    card => card.userId !== userId && card.fullName !== null,
  );
  const isLast =
    active.some(card => card.userId === userId && card.role === 'admin') &&
    others.every(({ role }) => role !== 'admin');
  return isLast ? others : [];
}
