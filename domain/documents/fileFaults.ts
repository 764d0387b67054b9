import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../fileKeys';
import { t } from '../text';
import { MAX_PAGES } from './limits';

/** Why a file cannot become a paper. */
export type FileFault =
  | 'empty'
  | 'tooLarge'
  | 'office'
  | 'notPdf'
  | 'cutShort'
  | 'damaged'
  | 'needsPassword'
  | 'tooManyPages'
  | 'tooMuchText'
  | 'tooComplex';

export function sizeFault(sizeBytes: number): FileFault | null {
  if (sizeBytes === 0) return 'empty';
  return sizeBytes > MAX_FILE_BYTES ? 'tooLarge' : null;
}

export function describeFault(fault: FileFault): string {
  return t(`documents.faults.${fault}`, {
    pages: MAX_PAGES,
    megabytes: MAX_FILE_MEGABYTES,
  });
}
