import { useMemo } from 'react';
import { pageSizesOf } from '@domain/documents/pageSizes';
import type { PageSize } from '@domain/documents/pageText';
import type { Leaf } from '@hooks/useReadingPlace';
import { fitted, type StageSize } from './framing';

export function useFittedPage(
  { version, page }: Leaf,
  stage: StageSize,
): PageSize {
  return useMemo(
    () => fitted(pageSizesOf(version)[page - 1], stage),
    [version, page, stage],
  );
}
