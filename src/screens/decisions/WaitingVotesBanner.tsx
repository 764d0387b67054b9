import type { ReactNode } from 'react';

// SEAM
export function WaitingVotesBanner(): ReactNode {
  return null;
}
