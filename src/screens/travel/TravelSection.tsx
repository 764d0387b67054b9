import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';

export type TravelSectionProps = { meeting: Meeting };

// SEAM
export function TravelSection(_props: TravelSectionProps): ReactNode {
  return null;
}
