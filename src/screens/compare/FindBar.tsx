import type { ReactNode } from 'react';
import type { Version } from '@domain/documents/records';
import type { Box } from '@domain/documents/pageText';

export type FindBarProps = {
  version: Version;
  initialQuery?: string;
  page: number;
  onGoToPage(page: number): void;
  onMarks(marks: { page: number; boxes: Box[]; current: boolean }[]): void;
  onClose(): void;
};

// SEAM
export function FindBar(_props: FindBarProps): ReactNode {
  return null;
}
