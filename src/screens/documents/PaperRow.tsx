import type { ReactNode } from 'react';
import type { Paper } from '@domain/documents/records';

export type PaperRowProps = { paper: Paper };

// SEAM
export function PaperRow(_props: PaperRowProps): ReactNode {
  return null;
}
