import type { Resolution } from '@domain/decisions/records';
import type { FieldOf, Filter } from '@domain/selection';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { useList, usePages, useRecord, type Paged } from './useLive';
import { useMembership } from './useSession';

function useSource(
  filter: Filter<FieldOf<Resolution>>,
): ListSource<'resolutions'> {
  const { boardId } = useMembership();
  return {
    boardId,
    collection: 'resolutions',
    where: [['boardId', '==', boardId], filter],
    byAudience: true,
  };
}

export function useResolution(id: string | null): Live<Resolution | null> {
  const { boardId } = useMembership();
  return useRecord(id ? { boardId, collection: 'resolutions', id } : null);
}

export function useMeetingResolutions(meetingId: string): Live<Resolution[]> {
  return useList({
    ...useSource(['meetingId', '==', meetingId]),
    orderBy: ['createdAt', 'asc'],
  });
}

/** Open votes and, for administrators, drafts. */
export function usePendingResolutions(): Live<Resolution[]> {
  return useList({
    ...useSource(['status', 'in', ['open', 'draft']]),
    orderBy: ['createdAt', 'desc'],
  });
}

/** Decided and withdrawn resolutions, newest first: a page at a time, or all of them for a search. */
export function useRegister(whole: boolean): Paged<Resolution> {
  const source: ListSource<'resolutions'> = {
    ...useSource(['status', 'in', ['decided', 'withdrawn']]),
    orderBy: ['closedAt', 'desc'],
  };
  const paged = usePages({ ...source, savedAs: 'register' });
  const list = useList(whole ? source : null);
  return whole && paged.loadMore ? { list, loadMore: undefined } : paged;
}

/** The resolution that took the place of a withdrawn one. */
export function useReissue(withdrawnId: string): Resolution | undefined {
  return useList(useSource(['replacesId', '==', withdrawnId])).data?.[0];
}
