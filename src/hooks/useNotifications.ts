import type { TabRoutes } from '@typings/routes';

export function useTabBadges(): Partial<Record<keyof TabRoutes, number>> {
  return {};
}

export function useUnreadCount(_boardId: string): number {
  return 0;
}
