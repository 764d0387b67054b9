import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';
import type { AgendaItem } from '@domain/meetings/records';

export type MeetingActionsSectionProps = {
  meeting: Meeting;
  item?: AgendaItem;
};

// SEAM
export function MeetingActionsSection(
  _props: MeetingActionsSectionProps,
): ReactNode {
  return null;
}
