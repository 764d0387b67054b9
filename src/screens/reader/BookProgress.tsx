import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';

export type BookProgressProps = { meeting: Meeting };

// SEAM
export function BookProgress(_props: BookProgressProps): ReactNode {
  return null;
}
