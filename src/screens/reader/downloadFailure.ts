import { FileStoreError } from '@domain/FileStoreError';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';

/** Why a paper did not download, and what to do about it. */
export function downloadFailure(error: unknown): string {
  if (error instanceof FileStoreError && error.reason === 'full')
    return t('reader.viewer.fullHint');
  return error instanceof Refusal ? error.message : t('errors.unexpected');
}
