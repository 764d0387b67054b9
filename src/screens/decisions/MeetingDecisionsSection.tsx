import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';

export type MeetingDecisionsSectionProps = { meeting: Meeting };

// SEAM
export function MeetingDecisionsSection(
  _props: MeetingDecisionsSectionProps,
): ReactNode {
  return null;
}
