import type { ReactNode } from 'react';

// SEAM
export function NewPapersSection(): ReactNode {
  return null;
}
