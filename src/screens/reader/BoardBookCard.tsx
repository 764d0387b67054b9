import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';

export type BoardBookCardProps = { meeting: Meeting };

// SEAM
export function BoardBookCard(_props: BoardBookCardProps): ReactNode {
  return null;
}
