import type { EarlierVersions } from '@domain/documents/contracts';
import type { Paper, Version } from '@domain/documents/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { retractNotice } from '../access/inbox';
import { storePaper } from '../access/papers';
import type { Reader } from '../core/Reader';
import type { Work } from '../core/Work';
import { lateNoticeKey } from './paperNotices';

/** What a paper repeats of its current version. */
export function asCurrent(
  version: Version,
): Pick<
  Paper,
  | 'currentVersion'
  | 'currentVersionId'
  | 'sizeBytes'
  | 'pageCount'
  | 'chunkStarts'
  | 'publishedAt'
> {
  return {
    currentVersion: version.version,
    currentVersionId: version.id,
    sizeBytes: version.sizeBytes,
    pageCount: version.pageCount,
    chunkStarts: version.chunkStarts,
    publishedAt: version.uploadedAt,
  };
}

/** Those not withdrawn, newest first. */
export function standingVersions(
  work: Work,
  documentId: string,
): Promise<Version[]> {
  return work.list('versions', {
    where: [
      ['documentId', '==', documentId],
      ['withdrawn', '==', false],
    ],
    orderBy: ['version', 'desc'],
  });
}

/** Carries out the administrator's choice for the versions that wider access would expose. */
export function settleExposed(
  work: Work,
  exposed: Version[],
  choice: EarlierVersions,
): void {
  if (exposed.length === 0 || choice === 'keep') return;
  if (!choice) {
    const versions = exposed.map(({ version }) => version).reverse();
    throw new Refusal(
      t('documents.exposure.message', {
        count: versions.length,
        versions: versions.join(', '),
      }),
      { field: 'earlierVersions' },
    );
  }
  for (const version of exposed)
    work.set('versions', { ...version, withdrawn: true });
}

export interface VersionTarget {
  boardId: string;
  paper: Paper;
  version: Version;
}

export async function namedVersion(
  reader: Reader,
  { versionId }: { versionId: string },
): Promise<VersionTarget> {
  const version = await reader.require('versions', versionId);
  const paper = await reader.require('documents', version.documentId);
  return { boardId: paper.boardId, paper, version };
}

export const versionTitle = ({ paper, version }: VersionTarget): string =>
  t('documents.versionOf', { title: paper.title, version: version.version });

/** The newest version left standing becomes current. With none left, the paper is withdrawn. */
export async function setVersionWithdrawn(
  work: Work,
  { paper, version }: VersionTarget,
  withdrawn: boolean,
): Promise<void> {
  work.set('versions', { ...version, withdrawn });
  const [newest] = await standingVersions(work, paper.id);
  // It names the version to read.
  if (newest?.id !== paper.currentVersionId)
    await retractNotice(work, paper.id, lateNoticeKey(paper));
  await storePaper(work, {
    ...paper,
    ...(newest ? asCurrent(newest) : { withdrawn: true }),
  });
}
