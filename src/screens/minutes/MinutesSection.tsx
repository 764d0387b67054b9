import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';

export type MinutesSectionProps = { meeting: Meeting };

// SEAM
export function MinutesSection(_props: MinutesSectionProps): ReactNode {
  return null;
}
