import type { ReactNode } from 'react';

// SEAM
export function PendingSurveysSection(): ReactNode {
  return null;
}
