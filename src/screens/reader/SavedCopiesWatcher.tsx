import type { ReactNode } from 'react';

// SEAM
export function SavedCopiesWatcher(): ReactNode {
  return null;
}
