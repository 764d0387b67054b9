import { useCount } from './useCount';
import { useMembership } from './useSession';

function useHasAtLeast(
  limit: number,
  collection: 'directory' | 'meetings' | 'documents',
): boolean | null {
  const { boardId } = useMembership();
  const count = useCount({
    boardId,
    collection,
    where: [['boardId', '==', boardId]],
    limit,
    savedAs: 'setUp',
  });
  return count === null ? null : count >= limit;
}

/** Which of a new board's first steps are taken; null until that is known. For administrators. */
export function useSetUpProgress(): Record<
  'people' | 'meeting' | 'papers',
  boolean
> | null {
  const people = useHasAtLeast(2, 'directory');
  const meeting = useHasAtLeast(1, 'meetings');
  const papers = useHasAtLeast(1, 'documents');
  return people === null || meeting === null || papers === null
    ? null
    : { people, meeting, papers };
}
