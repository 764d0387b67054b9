import type { ReactNode } from 'react';
import type { Paper } from '@domain/documents/records';
import type { Version } from '@domain/documents/records';

export type VersionChangeBarProps = {
  paper: Paper;
  version: Version;
  lastReadVersionId: string | null;
};

// SEAM
export function VersionChangeBar(_props: VersionChangeBarProps): ReactNode {
  return null;
}
