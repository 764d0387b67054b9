import type { ReactNode } from 'react';
import type { ThreadSubject } from '@domain/discussion/records';

export type ThreadRowProps = { subjectType: ThreadSubject; subjectId: string };

// SEAM
export function ThreadRow(_props: ThreadRowProps): ReactNode {
  return null;
}
