import type { Version } from '@domain/documents/records';
import { FileStoreError } from '@domain/FileStoreError';
import type { TransferOptions } from '@typings/files';
import { bytesOf } from '@utils/bytesOf';
import { findPaperFile, openPaperFile } from './paperFiles.service';
import { isTextSaved, savedTextIds, saveText } from './paperText.service';
import type { Services } from './services';

/** The rest of a paper's share of the progress bar is its text. */
const FILE_SHARE = 0.9;

/** The ids of the versions whose file or text the device lacks. */
export async function findUnsaved(
  services: Services,
  versions: Version[],
): Promise<string[]> {
  if (versions.length === 0) return [];
  const withText = await savedTextIds(services, versions[0].boardId, versions);
  const saved = await Promise.all(
    versions.map(
      version => withText.has(version.id) && findPaperFile(services, version),
    ),
  );
  return versions.filter((_, index) => !saved[index]).map(({ id }) => id);
}

/** What has arrived stays, so trying again after a failure goes on from there. */
export async function downloadVersions(
  services: Services,
  versions: Version[],
  { signal, onProgress }: Required<TransferOptions>,
): Promise<void> {
  for (const [index, version] of versions.entries()) {
    if (signal.aborted) return;
    const tell = (share: number): void =>
      onProgress(
        (bytesOf(versions.slice(0, index)) + share * version.sizeBytes) /
          bytesOf(versions),
      );
    await openPaperFile(services, version, {
      signal,
      onProgress: fraction => tell(fraction * FILE_SHARE),
    });
    await saveText(services, version, fraction =>
      tell(FILE_SHARE + fraction * (1 - FILE_SHARE)),
    );
    if (!(await isTextSaved(services, version)))
      throw new FileStoreError('full');
  }
}
