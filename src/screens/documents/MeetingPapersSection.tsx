import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';

export type MeetingPapersSectionProps = { meeting: Meeting };

// SEAM
export function MeetingPapersSection(
  _props: MeetingPapersSectionProps,
): ReactNode {
  return null;
}
