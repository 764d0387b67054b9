/**
 * Everything on the device is kept under its owner and board, in the cache, the
 * outbox and the downloads alike, so that one prefix purges it.
 */
export function scopeOf(userId: string, boardId: string | null): string {
  return `${userId}/${boardId ?? 'account'}`;
}
