import type { ReactNode } from 'react';
import type { Meeting } from '@domain/meetings/records';
import type { AgendaItem } from '@domain/meetings/records';

export type ItemDecisionsSectionProps = { meeting: Meeting; item: AgendaItem };

// SEAM
export function ItemDecisionsSection(
  _props: ItemDecisionsSectionProps,
): ReactNode {
  return null;
}
