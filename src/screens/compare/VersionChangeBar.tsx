import type { ReactElement, ReactNode } from 'react';
import type { Paper, Version } from '@domain/documents/records';
import { useVersions } from '@hooks/usePapers';
import { VersionNotice } from './VersionNotice';

export type VersionChangeBarProps = {
  paper: Paper;
  version: Version;
  lastReadVersionId: string | null;
};

function LaterVersionBar({
  paper,
  version,
  lastReadVersionId,
}: VersionChangeBarProps): ReactElement | null {
  const { data: versions } = useVersions(paper.id);
  if (!versions) return null;
  const lastRead = versions.find(
    other => other.id === lastReadVersionId && other.version < version.version,
  );
  return (
    <VersionNotice
      key={version.id}
      version={version}
      versions={versions}
      lastRead={lastRead}
    />
  );
}

/** Above a paper that was replaced: offers what changed, and brings the reader's notes along. */
export function VersionChangeBar(props: VersionChangeBarProps): ReactNode {
  return props.version.version > 1 && <LaterVersionBar {...props} />;
}
