import type { ReactNode } from 'react';

// SEAM
export function NotificationWatcher(): ReactNode {
  return null;
}
